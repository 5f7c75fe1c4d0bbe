import { chacha20poly1305 } from '@noble/ciphers/chacha.js';

export const TAG_BYTES = 16;

/**
 * Noise's CipherState for ChaChaPoly. The nonce is a counter, so a replayed or reordered message
 * fails authentication.
 */
export class CipherState {
  private messageIndex = 0;

  constructor(private readonly key: Uint8Array) {}

  encrypt(plaintext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    return chacha20poly1305(this.key, this.takeNonce(), associatedData).encrypt(plaintext);
  }

  /** Throws if authentication fails. */
  decrypt(ciphertext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    return chacha20poly1305(this.key, this.takeNonce(), associatedData).decrypt(ciphertext);
  }

  /** Returns 4 zero bytes and the little-endian 64-bit counter, then increments the counter. */
  private takeNonce(): Uint8Array {
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setBigUint64(4, BigInt(this.messageIndex), true);
    this.messageIndex += 1;
    return nonce;
  }
}
