import { localNetworkModule } from '@modules/local-network';
import { addNetworkStateListener } from 'expo-network';

import type { LocalNetwork } from '@/domain/services';

export const localNetwork: LocalNetwork = {
  listInterfaces: () => localNetworkModule.listInterfaces(),
  subscribe(onChange) {
    // expo-network describes only the default route, so its events serve as a trigger.
    const subscription = addNetworkStateListener(() => onChange());
    return () => subscription.remove();
  },
};
