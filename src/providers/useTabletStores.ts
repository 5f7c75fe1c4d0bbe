import type { Size } from '@outboard/protocol';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';

import type { TabletServices } from '@/domain/services';
import { createTabletStores } from '@/stores/createTabletStores';
import type { TabletStores } from '@/stores/types';

function getWindowSizeInPixels(): Size {
  const { width, height, scale } = Dimensions.get('window');
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Owns the stores, and reports the window's size to them. Null until storage has been read. */
export function useTabletStores(services: TabletServices): TabletStores | null {
  const [stores, setStores] = useState<TabletStores | null>(null);

  useEffect(() => {
    const pendingStores = createTabletStores(services, getWindowSizeInPixels());
    void pendingStores.then(setStores);
    return () => void pendingStores.then((createdStores) => createdStores.close());
  }, [services]);

  useEffect(() => {
    if (!stores) return;
    const syncScreenSize = (): void =>
      stores.session.getState().setScreenSize(getWindowSizeInPixels());
    // The window may have changed while storage was being read.
    syncScreenSize();
    const subscription = Dimensions.addEventListener('change', syncScreenSize);
    return () => subscription.remove();
  }, [stores]);

  return stores;
}
