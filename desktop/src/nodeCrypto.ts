import { createHash, randomBytes } from 'node:crypto';

import type { HandshakeCrypto } from '@outboard/protocol';

export const nodeCrypto: HandshakeCrypto = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest(),
};
