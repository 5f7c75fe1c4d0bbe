import { type KeyValueStore, openStoredDocument } from '@outboard/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, SETTINGS_FORMAT } from '@/domain/settings';

import { saveDocument } from './saveDocument';
import type { SettingsState } from './types';

export async function createSettingsStore(
  storage: KeyValueStore,
): Promise<StoreApi<SettingsState>> {
  const document = await openStoredDocument(storage, SETTINGS_FORMAT);
  return createStore<SettingsState>((set, get) => ({
    settings: document.value ?? DEFAULT_SETTINGS,
    problem: document.problem,
    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      void saveDocument(document, settings).then((problem) => set({ problem }));
    },
  }));
}
