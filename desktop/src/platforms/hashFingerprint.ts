import { createHash } from 'node:crypto';

/** Returns a non-zero 32-bit number that identifies a tablet to the operating system. */
export function hashFingerprint(fingerprint: string): number {
  return createHash('sha256').update(fingerprint).digest().readUInt32BE() || 1;
}
