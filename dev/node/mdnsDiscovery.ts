import { COMPUTER_SERVICE_TYPE, TABLET_SERVICE_TYPE } from '@outboard/protocol';

import type { Discovery } from '@/domain/services';

import type { Mdns } from '../../desktop/src/network/mdns';

/** The tablet's Discovery over the companion's Mdns interface. */
export function createMdnsDiscovery(mdns: Mdns): Discovery {
  let stopBrowsing: (() => void) | undefined;
  let withdrawService: (() => void) | undefined;
  return {
    checkPermission: async () => 'granted',
    startBrowsing(listener) {
      stopBrowsing?.();
      stopBrowsing = mdns.browse(COMPUTER_SERVICE_TYPE, listener);
    },
    advertise(advertisement) {
      withdrawService?.();
      withdrawService = mdns.advertise(TABLET_SERVICE_TYPE, advertisement);
    },
    stop() {
      stopBrowsing?.();
      withdrawService?.();
      stopBrowsing = undefined;
      withdrawService = undefined;
    },
  };
}
