import { MAX_FRAME_BYTES, MAX_PENDING_FRAME_COUNT, type ParsedFrame } from '@outboard/protocol';

import type { FrameDecryptor } from '../services';

const MAX_PENDING_BYTES = 2 * MAX_FRAME_BYTES;

/** `plaintext` is null if authentication failed or the queue was full. */
type DecryptionCallback = (plaintext: Uint8Array | null) => void;

interface Decryption {
  byteCount: number;
  onResult: DecryptionCallback;
  /** Undefined while the decryption runs. */
  plaintext?: Uint8Array | null;
}

/** Runs a bounded number of decryptions at once, and reports their results in input order. */
export class DecryptionQueue {
  private readonly decryptions: Decryption[] = [];

  constructor(private readonly decryptor: FrameDecryptor) {}

  decryptFrame(frame: ParsedFrame, onResult: DecryptionCallback): void {
    const decryption: Decryption = { byteCount: frame.ciphertext.length, onResult };
    const pendingByteCount = this.decryptions.reduce((sum, { byteCount }) => sum + byteCount, 0);
    if (
      this.decryptions.length >= MAX_PENDING_FRAME_COUNT ||
      pendingByteCount + decryption.byteCount > MAX_PENDING_BYTES
    ) {
      onResult(null);
      return;
    }
    this.decryptions.push(decryption);
    this.decryptor.decrypt(frame).then(
      (plaintext) => this.completeDecryption(decryption, plaintext),
      () => this.completeDecryption(decryption, null),
    );
  }

  /** No pending callback is called afterwards. */
  clear(): void {
    this.decryptions.length = 0;
  }

  private completeDecryption(decryption: Decryption, result: Uint8Array | null): void {
    decryption.plaintext = result;
    while (this.decryptions[0]?.plaintext !== undefined) {
      const { onResult, plaintext } = this.decryptions[0];
      this.decryptions.shift();
      onResult(plaintext);
    }
  }
}
