import { useEffect, useState } from 'react';

import type { PresenceStatus } from '@/domain/discovery/presence';

import { useIdentityStore, usePresenceStore, useStores } from './appContext';

export type TabletStatus = PresenceStatus | 'identity-unavailable';

/** mDNS usually answers within a second. Until then, an empty list means nothing. */
export const INITIAL_SEARCH_DURATION_MS = 1_500;

interface HomeState {
  status: TabletStatus;
  /** Too early to say that no computer is nearby. */
  isInitialSearch: boolean;
  isRefreshing: boolean;
  /** Retries whatever failed, and searches again. */
  refresh(): Promise<void>;
}

export function useHomeState(): HomeState {
  const stores = useStores();
  const hasIdentity = useIdentityStore((state) => state.status === 'ready');
  const presenceStatus = usePresenceStore((state) => state.status);
  const [hasSearched, setHasSearched] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (presenceStatus !== 'advertising') return;
    const timeout = setTimeout(() => setHasSearched(true), INITIAL_SEARCH_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      setHasSearched(false);
    };
  }, [presenceStatus]);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    if (hasIdentity) await stores.presence.getState().refreshPresence();
    else await stores.identity.getState().reloadIdentity();
    setIsRefreshing(false);
  }

  return {
    status: hasIdentity ? presenceStatus : 'identity-unavailable',
    isInitialSearch: !hasSearched,
    isRefreshing,
    refresh,
  };
}
