import { gcm } from '@noble/ciphers/aes.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { Cryptography } from '@/domain/services';

/** Runs in Node and in a browser, and settles in microtasks, so fake timers can drive its users. */
export const portableCrypto: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  computeSha256: async (bytes) => sha256(bytes),
  createFrameDecryptor: async (key) => ({
    decrypt: async ({ nonce, associatedData, ciphertext }) =>
      gcm(key, nonce, associatedData).decrypt(ciphertext),
  }),
};
