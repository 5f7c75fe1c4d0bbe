import {
  createLenientArraySchema,
  hex32Schema,
  operatingSystemSchema,
  peerNameSchema,
} from '@outboard/protocol';
import { z } from 'zod';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Only the fingerprint is essential; any other invalid field takes a default. */
const trustedComputerSchema = z.object({
  publicKeyFingerprint: hex32Schema,
  id: z.guid().catch(NIL_UUID),
  name: peerNameSchema.catch('?'),
  os: operatingSystemSchema.catch('mac'),
  pairedAt: z.iso.datetime().catch(() => new Date().toISOString()),
  lastConnectedAt: z.iso.datetime().nullable().catch(null),
});

export const trustedComputersSchema = createLenientArraySchema(trustedComputerSchema);

export type TrustedComputer = z.infer<typeof trustedComputerSchema>;
