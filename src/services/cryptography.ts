import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography, FrameDecryptor } from '@/domain/services';

import { toPlainBytes } from './plainBytes';

/** expo-crypto's types omit this method of its native objects. */
interface Releasable {
  release(): void;
}

async function createFrameDecryptor(keyBytes: Uint8Array): Promise<FrameDecryptor> {
  const key = await AESEncryptionKey.import(toPlainBytes(keyBytes));
  return {
    async decrypt({ nonce, associatedData, ciphertext }) {
      const sealedData = AESSealedData.fromParts(toPlainBytes(nonce), toPlainBytes(ciphertext));
      try {
        return await aesDecryptAsync(sealedData, key, { additionalData: associatedData });
      } finally {
        // Otherwise the native copy of each frame stays until the next garbage collection.
        (sealedData as AESSealedData & Releasable).release();
      }
    },
  };
}

export const cryptography: Cryptography = {
  // expo-crypto's getRandomBytes uses Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, toPlainBytes(bytes))),
  createUuid: randomUUID,
  createFrameDecryptor,
};
