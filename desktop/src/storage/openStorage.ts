import { randomUUID } from 'node:crypto';

import { bytesToHex, KEY_BYTES } from '@outboard/protocol';

import { nodeCrypto } from '../nodeCrypto';
import { FileStore } from './FileStore';
import {
  DEFAULT_PREFERENCES,
  IDENTITY_FORMAT,
  type Preferences,
  PREFERENCES_FORMAT,
  type StorageProblem,
  type StoredIdentity,
  TRUSTED_TABLETS_FORMAT,
} from './formats';
import { StoredValue } from './StoredValue';
import { TrustedTablets } from './TrustedTablets';

export interface Storage {
  /** Temporary if the stored identity has a problem. */
  identity: StoredIdentity;
  trustedTablets: TrustedTablets;
  preferences: StoredValue<Preferences>;
  listProblems(): StorageProblem[];
  /** Waits for pending writes, then reads every file. */
  reload(): Promise<void>;
}

/** Reads the companion's files, and creates its identity on the first run. */
export async function openStorage(
  dataDirectory: string,
  onChange: () => void = () => undefined,
): Promise<Storage> {
  const store = new FileStore(dataDirectory);
  const newIdentity = {
    id: randomUUID(),
    privateKey: bytesToHex(nodeCrypto.getRandomBytes(KEY_BYTES)),
  };
  const identity = new StoredValue(store, IDENTITY_FORMAT, newIdentity, () => undefined);
  const trustedTablets = new TrustedTablets(store, TRUSTED_TABLETS_FORMAT, [], onChange);
  const preferences = new StoredValue(store, PREFERENCES_FORMAT, DEFAULT_PREFERENCES, onChange);

  async function reload(): Promise<void> {
    await Promise.all([trustedTablets.reload(), preferences.reload()]);
  }

  const isIdentityStored = await identity.reload();
  if (!isIdentityStored) await identity.update((value) => value);
  await reload();

  return {
    identity: identity.value,
    trustedTablets,
    preferences,
    listProblems: () =>
      [identity, trustedTablets, preferences].flatMap(({ problem }) => problem ?? []),
    reload,
  };
}
