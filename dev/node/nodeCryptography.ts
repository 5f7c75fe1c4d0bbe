import { createDecipheriv, randomUUID } from 'node:crypto';

import { FRAME_TAG_BYTES } from '@outboard/protocol';

import type { Cryptography } from '@/domain/services';

import { nodeCrypto } from '../../desktop/src/nodeCrypto';

export const nodeCryptography: Cryptography = {
  ...nodeCrypto,
  createUuid: randomUUID,
  createFrameDecryptor: async (key) => ({
    async decrypt({ nonce, associatedData, ciphertext }) {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
        authTagLength: FRAME_TAG_BYTES,
      });
      decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-FRAME_TAG_BYTES));
      const plaintext = decipher.update(ciphertext.subarray(0, -FRAME_TAG_BYTES));
      decipher.final();
      return plaintext;
    },
  }),
};
