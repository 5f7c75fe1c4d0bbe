import {
  bytesToHex,
  deriveKeyPair,
  displayNameSchema,
  type DocumentFormat,
  generateKeyPair,
  hex32Schema,
  hexToBytes,
  type KeyPair,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_NAME_BYTES,
  openStoredDocument,
  sanitizeName,
  type StoredDocument,
  truncateName,
} from '@outboard/protocol';
import { z } from 'zod';

import type { TabletServices } from './services';

const NAME_SUFFIX_LENGTH = 4;

const PRIVATE_KEY_FORMAT: DocumentFormat<string> = {
  key: 'outboard.privateKey',
  version: 1,
  schema: hex32Schema,
};

/** An invalid field reads as undefined, and loadIdentity supplies its default. */
const profileSchema = z.object({
  id: z.guid().optional().catch(undefined),
  displayName: displayNameSchema.optional().catch(undefined),
  publicKey: hex32Schema.optional().catch(undefined),
  createdAt: z.iso.datetime().optional().catch(undefined),
});

type StoredProfile = z.infer<typeof profileSchema>;

/** The part of the identity that is not secret. */
export type Profile = Required<StoredProfile>;

const PROFILE_FORMAT: DocumentFormat<StoredProfile> = {
  key: 'outboard.identity',
  version: 1,
  schema: profileSchema,
};

export interface LoadedIdentity {
  profile: Profile;
  profileDocument: StoredDocument<StoredProfile>;
  /** Null when the secure store refused, or holds a key that cannot be read. */
  keyPair: KeyPair | null;
}

type IdentityServices = Pick<TabletServices, 'storage' | 'secureStorage' | 'crypto' | 'modelName'>;

/** The suffix tells two tablets of one model apart. */
function createDefaultName(modelName: string, id: string): string {
  const maxModelLength = MAX_DISPLAY_NAME_LENGTH - NAME_SUFFIX_LENGTH - 1;
  const model = truncateName(sanitizeName(modelName), MAX_NAME_BYTES, maxModelLength).trim();
  return `${model} ${id.slice(-NAME_SUFFIX_LENGTH).toUpperCase()}`.trim();
}

/** Generates a key only when the secure store answers that it has none. */
async function loadKeyPair({ secureStorage, crypto }: IdentityServices): Promise<KeyPair | null> {
  const document = await openStoredDocument(secureStorage, PRIVATE_KEY_FORMAT);
  if (document.problem) return null;
  if (document.value) return deriveKeyPair(hexToBytes(document.value));
  const keyPair = generateKeyPair(crypto);
  return document.save(bytesToHex(keyPair.privateKey)).then(
    () => keyPair,
    () => null,
  );
}

/** Reads the identity and fills in what is missing. The caller saves the profile. */
export async function loadIdentity(services: IdentityServices): Promise<LoadedIdentity> {
  const [profileDocument, keyPair] = await Promise.all([
    openStoredDocument(services.storage, PROFILE_FORMAT),
    loadKeyPair(services),
  ]);
  const stored = profileDocument.value ?? {};
  const publicKey = keyPair ? bytesToHex(keyPair.publicKey) : (stored.publicKey ?? '');
  // A backup restores the profile without its key. That device is a new tablet with the old name.
  const isOtherDevice = stored.publicKey !== undefined && stored.publicKey !== publicKey;
  const retained = isOtherDevice ? { displayName: stored.displayName } : stored;
  const id = retained.id ?? services.crypto.createUuid();
  const profile = {
    id,
    publicKey,
    displayName: retained.displayName ?? createDefaultName(services.modelName, id),
    createdAt: retained.createdAt ?? new Date().toISOString(),
  };
  return { profile, profileDocument, keyPair };
}
