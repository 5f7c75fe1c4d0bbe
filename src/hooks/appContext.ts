import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Stats } from '@/domain/stats/stats';
import type { Services } from '@/providers/services';
import type {
  IdentityState,
  PresenceState,
  SessionStoreState,
  SettingsState,
  TabletStores,
  TrustState,
} from '@/stores/types';

interface AppContextValue {
  services: Services;
  stores: TabletStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext is null: render the component inside AppProvider');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For reading or subscribing outside a render. The selector hooks below re-render on change. */
export function useStores(): TabletStores {
  return useAppContext().stores;
}

export function useIdentityStore<Value>(selector: (state: IdentityState) => Value): Value {
  return useStore(useStores().identity, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useTrustStore<Value>(selector: (state: TrustState) => Value): Value {
  return useStore(useStores().trust, selector);
}

export function usePresenceStore<Value>(selector: (state: PresenceState) => Value): Value {
  return useStore(useStores().presence, selector);
}

export function useSessionStore<Value>(selector: (state: SessionStoreState) => Value): Value {
  return useStore(useStores().session, selector);
}

export function useStatsStore<Value>(selector: (state: Stats) => Value): Value {
  return useStore(useStores().stats, selector);
}
