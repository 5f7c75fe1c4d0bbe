import { createDecipheriv, createHash, randomFillSync, randomUUID } from 'node:crypto';

const TAG_BYTES = 16;

/** Expo modules identify a typed array by its constructor's name, and so reject a Buffer. */
export function assertPlainBytes(bytes: Uint8Array) {
  if (bytes.constructor.name !== 'Uint8Array') {
    throw new TypeError(`Cannot convert ${bytes.constructor.name} to a typed array`);
  }
}

/** The native module behind expo-crypto's digests and random values. */
export const nativeCrypto = {
  getRandomValues: (bytes: Uint8Array) => void randomFillSync(bytes),
  randomUUID,
  digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
    assertPlainBytes(data);
    output.set(createHash(algorithm).update(data).digest());
  },
};

class EncryptionKey {
  constructor(readonly bytes: Uint8Array) {}

  static async import(bytes: Uint8Array) {
    assertPlainBytes(bytes);
    return new EncryptionKey(bytes.slice());
  }
}

class SealedData {
  constructor(
    readonly nonce: Uint8Array,
    readonly ciphertext: Uint8Array,
  ) {
    nativeAes.retainedSealedData.add(this);
  }

  static fromParts(nonce: Uint8Array, ciphertext: Uint8Array) {
    assertPlainBytes(nonce);
    assertPlainBytes(ciphertext);
    return new SealedData(nonce.slice(), ciphertext.slice());
  }

  release() {
    nativeAes.retainedSealedData.delete(this);
  }
}

/** The native module behind expo-crypto's AES-GCM. */
export const nativeAes = {
  EncryptionKey,
  SealedData,
  retainedSealedData: new Set<SealedData>(),
  async decryptAsync(data: SealedData, key: EncryptionKey, options: { additionalData: string }) {
    // The native function runs on another thread, after the call returns.
    await Promise.resolve();
    if (!nativeAes.retainedSealedData.has(data)) throw new Error('SealedData was released');
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, data.nonce);
    decipher.setAAD(Buffer.from(options.additionalData, 'base64'));
    decipher.setAuthTag(data.ciphertext.subarray(-TAG_BYTES));
    const plaintext = decipher.update(data.ciphertext.subarray(0, -TAG_BYTES));
    decipher.final();
    return Uint8Array.from(plaintext);
  },
};
