import type { LocalNetwork, TabletServices, TcpSockets, VideoDecoder } from '@/domain/services';
import { createControlChannel } from '@/domain/session/createControlChannel';

import type { Mdns } from '../../desktop/src/network/mdns';
import { listSubnets } from '../../desktop/src/network/subnets';
import { connectTcp, listenTcp } from '../../desktop/src/network/tcp';
import { FileStore } from '../../desktop/src/storage/FileStore';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeLocalNetwork, LOOPBACK_INTERFACE } from '../fakes/FakeLocalNetwork';
import { MemoryStore } from '../fakes/MemoryStore';
import { createMdnsDiscovery } from './mdnsDiscovery';
import { nodeCryptography } from './nodeCryptography';
import { createUdpSockets } from './udpSockets';

export interface NodeServicesOptions {
  host: string;
  port: number;
  mdns: Mdns;
  videoDecoder: VideoDecoder;
  /** Without one, the tablet is a fresh install and stores nothing. */
  dataDirectory?: string;
}

export interface NodeServices extends TabletServices {
  lifecycle: FakeLifecycle;
}

/** Node has no event for a network change; the tablet's own polling finds one. */
const hostNetwork: LocalNetwork = {
  listInterfaces: async () => listSubnets().map((subnet) => ({ ...subnet, type: 'wired' })),
  subscribe: () => () => undefined,
};

/** The tablet's services on real sockets. */
export function createNodeServices({
  host,
  port,
  mdns,
  videoDecoder,
  dataDirectory,
}: NodeServicesOptions): NodeServices {
  const tcpSockets: TcpSockets = {
    listen: (listenPort, onConnection) => listenTcp(host, listenPort, onConnection),
    connect: connectTcp,
  };
  const storage = dataDirectory === undefined ? new MemoryStore() : new FileStore(dataDirectory);
  return {
    discovery: createMdnsDiscovery(mdns),
    controlChannel: createControlChannel(tcpSockets, nodeCryptography, [port]),
    udpSockets: createUdpSockets(host),
    videoDecoder,
    crypto: nodeCryptography,
    storage,
    secureStorage: storage,
    localNetwork:
      host === LOOPBACK_INTERFACE.address
        ? new FakeLocalNetwork([LOOPBACK_INTERFACE])
        : hostNetwork,
    lifecycle: new FakeLifecycle(),
    modelName: 'Headless tablet',
  };
}
