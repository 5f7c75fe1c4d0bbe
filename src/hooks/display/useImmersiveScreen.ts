import { useEffect } from 'react';

import { useServices, useSessionStore } from '@/hooks/appContext';

/** While mounted, hides the navigation bar and, if the setting is on, keeps the screen awake. */
export function useImmersiveScreen(): void {
  const services = useServices();
  const shouldKeepAwake = useSessionStore((state) => state.sessionSettings.keepAwake);

  useEffect(() => {
    services.setImmersive(true);
    return () => services.setImmersive(false);
  }, [services]);

  useEffect(() => {
    if (!shouldKeepAwake) return;
    services.setKeepAwake(true);
    return () => services.setKeepAwake(false);
  }, [services, shouldKeepAwake]);
}
