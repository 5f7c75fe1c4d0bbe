import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './appContext';

export function useIsAppActive(): boolean {
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => lifecycle.subscribe(onChange),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.getState() === 'active');
}
