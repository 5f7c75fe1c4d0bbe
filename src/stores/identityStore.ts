import { displayNameSchema } from '@outboard/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type LoadedIdentity, loadIdentity } from '@/domain/identity';
import type { TabletServices } from '@/domain/services';

import { saveDocument } from './saveDocument';
import type { IdentityState } from './types';

type IdentityFields = Pick<IdentityState, 'status' | 'displayName' | 'identity'>;

function getFields({ profile, keyPair }: LoadedIdentity): IdentityFields {
  return {
    status: keyPair ? 'ready' : 'unavailable',
    displayName: profile.displayName,
    identity: keyPair && { id: profile.id, name: profile.displayName, keyPair },
  };
}

export async function createIdentityStore(
  services: TabletServices,
): Promise<StoreApi<IdentityState>> {
  let loaded = await loadIdentity(services);

  const store = createStore<IdentityState>(() => ({
    ...getFields(loaded),
    problem: loaded.profileDocument.problem,
    renameTablet: (name) => {
      const result = displayNameSchema.safeParse(name);
      if (result.success) {
        void setIdentity({ ...loaded, profile: { ...loaded.profile, displayName: result.data } });
      }
      return result.success;
    },
    reloadIdentity: async () => setIdentity(await loadIdentity(services)),
  }));

  async function setIdentity(next: LoadedIdentity): Promise<void> {
    loaded = next;
    store.setState(getFields(next));
    store.setState({ problem: await saveDocument(next.profileDocument, next.profile) });
  }

  await setIdentity(loaded);
  return store;
}
