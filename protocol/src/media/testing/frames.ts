import { gcm } from '@noble/ciphers/aes.js';
import { randomBytes } from '@noble/hashes/utils.js';

import { type EncryptedFrame, FrameEncryptor, type PlainFrame } from '../FrameEncryptor';

export function createEncryptor() {
  return new FrameEncryptor({
    getRandomBytes: randomBytes,
    encryptAesGcm: ({ key, nonce, associatedData, plaintext }) =>
      gcm(key, nonce, associatedData).encrypt(plaintext),
  });
}

export function createPlainFrame(fields: Partial<PlainFrame> = {}): PlainFrame {
  return {
    data: Uint8Array.of(1, 2, 3),
    captureTimeMs: 0,
    captureDelayMs: 0,
    isKeyframe: false,
    isUnchanged: false,
    ...fields,
  };
}

/** Stands in for an encrypted frame where only its header and size matter. */
export function createOpaqueFrame(
  byteCount: number,
  fields: Partial<EncryptedFrame['header']> = {},
): EncryptedFrame {
  const header = { ...createPlainFrame(), ssrc: 1, frameIndex: 0, ...fields };
  // 251 is prime, so fragments in the wrong order differ from the frame.
  const bytes = new Uint8Array(byteCount).map((_, offset) => (offset + header.frameIndex) % 251);
  return { header, bytes };
}
