import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import {
  createFrameNonce,
  encodeFrameHeader,
  type FrameHeader,
  MAX_ACCESS_UNIT_BYTES,
} from './frame';

const KEY_BYTES = 32;
const MAX_FRAME_INDEX = 0xffff_ffff;

export interface AesGcmInput {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
  plaintext: Uint8Array;
}

export interface FrameCrypto {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the ciphertext followed by its 16-byte tag. */
  encryptAesGcm(input: AesGcmInput): Uint8Array;
}

export interface PlainFrame extends Omit<FrameHeader, 'ssrc' | 'frameIndex'> {
  /** One Annex B access unit. */
  data: Uint8Array;
}

export interface EncryptedFrame {
  header: FrameHeader;
  /** The header, ciphertext and tag, as they are sent. */
  bytes: Uint8Array;
}

/**
 * Encrypts the frames of one answer. It generates its own key and is the only source of
 * `frameIndex`, from which the nonce derives, so no nonce repeats under a key.
 */
export class FrameEncryptor {
  readonly ssrc: number;
  /** The key in hexadecimal, for the answer. */
  readonly mediaKey: string;

  private readonly key: Uint8Array;
  private nextFrameIndex = 0;

  constructor(private readonly crypto: FrameCrypto) {
    const ssrcBytes = crypto.getRandomBytes(4);
    this.ssrc = new DataView(ssrcBytes.buffer, ssrcBytes.byteOffset).getUint32(0);
    this.key = crypto.getRandomBytes(KEY_BYTES);
    this.mediaKey = bytesToHex(this.key);
  }

  /** Throws a RangeError if `data` exceeds MAX_ACCESS_UNIT_BYTES or all indices are used. */
  encryptFrame({ data, ...metadata }: PlainFrame): EncryptedFrame {
    if (this.nextFrameIndex > MAX_FRAME_INDEX) {
      throw new RangeError(`frameIndex exceeds ${MAX_FRAME_INDEX}; the stream needs a new key`);
    }
    // The index is consumed first, so that the tablet sees a refused frame as a gap.
    const header = { ...metadata, ssrc: this.ssrc, frameIndex: this.nextFrameIndex++ };
    if (data.length > MAX_ACCESS_UNIT_BYTES) {
      throw new RangeError(
        `Access unit has ${data.length} bytes; the limit is ${MAX_ACCESS_UNIT_BYTES}`,
      );
    }
    const associatedData = encodeFrameHeader(header);
    const ciphertext = this.crypto.encryptAesGcm({
      key: this.key,
      nonce: createFrameNonce(header.frameIndex),
      associatedData,
      plaintext: data,
    });
    return { header, bytes: concatBytes(associatedData, ciphertext) };
  }
}
