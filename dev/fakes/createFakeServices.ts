import type { TabletServices } from '@/domain/services';
import { createControlChannel } from '@/domain/session/createControlChannel';

import { FakeDiscovery } from './FakeDiscovery';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLocalNetwork, WIFI_INTERFACE } from './FakeLocalNetwork';
import { FakeVideoDecoder } from './FakeVideoDecoder';
import { MemoryNetwork } from './MemoryNetwork';
import { MemoryStore } from './MemoryStore';
import { portableCrypto } from './portableCrypto';

export interface FakeServices extends TabletServices {
  /** Carries the control channel. A FakeComputer scripts its other end. */
  network: MemoryNetwork;
  discovery: FakeDiscovery;
  videoDecoder: FakeVideoDecoder;
  storage: MemoryStore;
  secureStorage: MemoryStore;
  localNetwork: FakeLocalNetwork;
  lifecycle: FakeLifecycle;
}

/** A fresh install on Wi-Fi, with the permission granted and no computer nearby. */
export function createFakeServices(): FakeServices {
  const network = new MemoryNetwork();
  const sockets = network.createSockets(WIFI_INTERFACE.address);
  return {
    network,
    discovery: new FakeDiscovery(),
    controlChannel: createControlChannel(sockets, portableCrypto),
    udpSockets: sockets,
    videoDecoder: new FakeVideoDecoder(),
    crypto: portableCrypto,
    storage: new MemoryStore(),
    secureStorage: new MemoryStore(),
    localNetwork: new FakeLocalNetwork(),
    lifecycle: new FakeLifecycle(),
    modelName: 'iPad Air',
  };
}
