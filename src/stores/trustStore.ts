import { type KeyValueStore, openStoredDocument } from '@outboard/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  addTrustedComputer,
  TRUST_FORMAT,
  type TrustedComputer,
  updateTrustedComputer,
} from '@/domain/trust';

import { saveDocument } from './saveDocument';
import type { TrustState } from './types';

export async function createTrustStore(storage: KeyValueStore): Promise<StoreApi<TrustState>> {
  const document = await openStoredDocument(storage, TRUST_FORMAT);
  return createStore<TrustState>((set, get) => {
    function setComputers(computers: TrustedComputer[]): void {
      set({ computers });
      void saveDocument(document, computers).then((problem) => set({ problem }));
    }

    return {
      computers: document.value ?? [],
      problem: document.problem,
      recordConnection: (computer, shouldTrust) => {
        const { computers } = get();
        setComputers(
          shouldTrust
            ? addTrustedComputer(computers, computer)
            : updateTrustedComputer(computers, computer),
        );
      },
      forgetComputer: (fingerprint) =>
        setComputers(
          get().computers.filter((computer) => computer.publicKeyFingerprint !== fingerprint),
        ),
      forgetAllComputers: () => setComputers([]),
    };
  });
}
