import {
  parseTabletTxt,
  type Peer,
  PeerDirectory,
  TABLET_SERVICE_TYPE,
  type TabletAdvertisement,
} from '@outboard/protocol';

import type { LocalNetwork } from '../network/LocalNetwork';
import type { Mdns } from '../network/mdns';

export type TabletPeer = Peer<TabletAdvertisement>;

/** Reports the nearby tablets, sorted by name, after each sighting. Returns a function that stops. */
export function browseTablets(
  mdns: Mdns,
  network: LocalNetwork,
  onChange: (tablets: TabletPeer[]) => void,
): () => void {
  const directory = new PeerDirectory({
    parseTxt: parseTabletTxt,
    isAddressAllowed: (address) => network.isAddressAllowed(address),
    probeAddress: (address, port) => network.probe({ address, port }),
    onChange: (tablets) =>
      onChange(
        tablets.toSorted((a, b) => a.advertisement.name.localeCompare(b.advertisement.name)),
      ),
  });
  const stopBrowsing = mdns.browse(TABLET_SERVICE_TYPE, {
    onResolve: (service) => directory.addService(service),
    onRemove: (instanceName) => directory.removeService(instanceName),
  });
  return () => {
    stopBrowsing();
    directory.close();
  };
}
