import { createCipheriv, randomBytes } from 'node:crypto';

import type { FrameCrypto } from '@outboard/protocol';

export const nodeFrameCrypto: FrameCrypto = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  encryptAesGcm({ key, nonce, associatedData, plaintext }) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
};
