import { createDecipheriv, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/domain/services';

import { nodeCrypto } from '../../desktop/src/nodeCrypto';

const TAG_BYTES = 16;

export const nodeCryptography: Cryptography = {
  ...nodeCrypto,
  createUuid: randomUUID,
  createFrameDecryptor: async (key) => ({
    async decrypt({ nonce, associatedData, ciphertext }) {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
      decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-TAG_BYTES));
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
      decipher.final();
      return plaintext;
    },
  }),
};
