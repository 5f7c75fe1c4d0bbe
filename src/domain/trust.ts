import {
  type AuthenticatedComputer,
  createLenientArraySchema,
  type DocumentFormat,
  hex32Schema,
  operatingSystemSchema,
  peerNameSchema,
} from '@outboard/protocol';
import { z } from 'zod';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Only the fingerprint is essential. Other fields take a default until the next connection. */
const trustedComputerSchema = z.object({
  publicKeyFingerprint: hex32Schema,
  id: z.guid().catch(NIL_UUID),
  name: peerNameSchema.catch('?'),
  os: operatingSystemSchema.catch('mac'),
  pairedAt: z.iso.datetime().catch(() => new Date().toISOString()),
  lastConnectedAt: z.iso.datetime().nullable().catch(null),
});

export type TrustedComputer = z.infer<typeof trustedComputerSchema>;

export const TRUST_FORMAT: DocumentFormat<TrustedComputer[]> = {
  key: 'outboard.trustedComputers',
  version: 1,
  schema: createLenientArraySchema(trustedComputerSchema),
};

export type TrustLevel = 'trusted' | 'key-changed' | 'unknown';

/** `selectedId` is the id of the list entry that the user pressed Connect on, if any. */
export function getTrustLevel(
  trustedComputers: readonly TrustedComputer[],
  computer: AuthenticatedComputer,
  selectedId?: string,
): TrustLevel {
  const hasSameKey = (trusted: TrustedComputer): boolean =>
    trusted.publicKeyFingerprint === computer.fingerprint;
  const selectedComputer = trustedComputers.find(({ id }) => id === selectedId);
  if (selectedComputer && !hasSameKey(selectedComputer)) return 'key-changed';
  if (trustedComputers.some(hasSameKey)) return 'trusted';
  return trustedComputers.some(({ id }) => id === computer.id) ? 'key-changed' : 'unknown';
}

/** Returns the list with `computer` added, replacing any entry with its id or its key. */
export function addTrustedComputer(
  trustedComputers: readonly TrustedComputer[],
  { id, name, os, fingerprint }: AuthenticatedComputer,
): TrustedComputer[] {
  const now = new Date().toISOString();
  return [
    ...trustedComputers.filter(
      (trusted) => trusted.id !== id && trusted.publicKeyFingerprint !== fingerprint,
    ),
    { publicKeyFingerprint: fingerprint, id, name, os, pairedAt: now, lastConnectedAt: now },
  ];
}

/** Returns the list with the entry for `computer`, if it has one, brought up to date. */
export function updateTrustedComputer(
  trustedComputers: readonly TrustedComputer[],
  { id, name, os, fingerprint }: AuthenticatedComputer,
): TrustedComputer[] {
  return trustedComputers.map((trusted) =>
    trusted.publicKeyFingerprint === fingerprint
      ? { ...trusted, id, name, os, lastConnectedAt: new Date().toISOString() }
      : trusted,
  );
}
