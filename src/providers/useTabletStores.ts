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

function syncScreenSize(stores: TabletStores): void {
  const size = getWindowSizeInPixels();
  const { screenSize, setScreenSize } = stores.session.getState();
  if (size.width !== screenSize.width || size.height !== screenSize.height) setScreenSize(size);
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
    // The window may have changed while storage was being read.
    syncScreenSize(stores);
    const subscription = Dimensions.addEventListener('change', () => syncScreenSize(stores));
    return () => subscription.remove();
  }, [stores]);

  return stores;
}
