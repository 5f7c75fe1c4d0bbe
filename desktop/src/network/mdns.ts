import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { ResolvedService, TxtRecord } from '@outboard/protocol';
import Bonjour from 'bonjour-service';

import { listSubnets } from './subnets';

/**
 * A bonjour-service browser queries once, and reports neither a new address nor a TXT record that
 * arrives alone. A new browser at this interval finds both.
 */
const BROWSE_INTERVAL_MS = 5_000;
const MDNS_PORT = 5_353;

export interface MdnsAdvertisement {
  instanceName: string;
  port: number;
  txt: TxtRecord;
}

export interface MdnsBrowseListener {
  /** Called for a new service and for a changed one. It may repeat an unchanged one. */
  onResolve(service: ResolvedService): void;
  onRemove(instanceName: string): void;
}

/** DNS-SD. `serviceType` has no leading underscore and no `._tcp`. */
export interface Mdns {
  /** Announces this host's current addresses. Returns a function that withdraws the service. */
  advertise(serviceType: string, advertisement: MdnsAdvertisement): () => void;
  /** Returns a function that stops browsing. */
  browse(serviceType: string, listener: MdnsBrowseListener): () => void;
  /** Withdraws every service and releases the sockets. Stop each browse first. */
  close(): Promise<void>;
}

function toResolvedService(service: Bonjour.Service): ResolvedService {
  const { name, port, txt, addresses = [], referer } = service;
  // A response may omit its address records; its source is then the only known address.
  const sourceAddresses = referer ? [referer.address] : [];
  return {
    instanceName: name,
    addresses: [...new Set([...addresses, ...sourceAddresses])],
    port,
    txt,
  };
}

/** Rejects if another program holds the port exclusively. bonjour-service would crash on that. */
export async function checkMdnsPort(): Promise<void> {
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  try {
    await once(socket.bind(MDNS_PORT), 'listening');
  } finally {
    socket.close();
  }
}

/** A point-to-point interface, such as a VPN's, has no neighbours. */
function listInterfaceAddresses(): string[] {
  return listSubnets()
    .filter(({ prefixLength }) => prefixLength < 32)
    .map(({ address }) => address);
}

function openBonjour(address: string): Bonjour {
  // The options go to multicast-dns. Only a socket on the wildcard address receives multicast.
  const options = { interface: address, bind: '0.0.0.0' } as Partial<Bonjour.ServiceConfig>;
  // A response fails to send while the network is down. The peer's next query repeats it.
  return new Bonjour(options, () => undefined);
}

async function closeBonjour(bonjour: Bonjour): Promise<void> {
  await new Promise((resolve) => bonjour.unpublishAll(resolve));
  await new Promise((resolve) => bonjour.destroy(resolve));
}

/**
 * Opens one Bonjour for each interface, because each sends on only one. The system's default is
 * often not the tablet's network: on Windows it is the virtual switch of WSL or Hyper-V.
 */
export function createBonjourMdns(): Mdns {
  const bonjoursByAddress = new Map<string, Bonjour>();
  const servicesByConfig = new Map<Bonjour.ServiceConfig, Bonjour.Service[]>();

  /** Opens and closes instances to match the current interfaces, and returns the open ones. */
  function updateBonjours(): Bonjour[] {
    const addresses = listInterfaceAddresses();
    for (const [address, bonjour] of bonjoursByAddress) {
      if (addresses.includes(address)) continue;
      bonjoursByAddress.delete(address);
      void closeBonjour(bonjour);
    }
    for (const address of addresses) {
      if (bonjoursByAddress.has(address)) continue;
      const bonjour = openBonjour(address);
      bonjoursByAddress.set(address, bonjour);
      for (const [config, services] of servicesByConfig) services.push(bonjour.publish(config));
    }
    return [...bonjoursByAddress.values()];
  }

  return {
    advertise(type, { instanceName, port, txt }) {
      const config = {
        type,
        name: instanceName,
        host: `${instanceName}.local`,
        port,
        txt,
        disableIPv6: true,
        // Instance names contain a UUID, so probing for a conflict would only add a second.
        probe: false,
      };
      const services = updateBonjours().map((bonjour) => bonjour.publish(config));
      servicesByConfig.set(config, services);
      return () => {
        servicesByConfig.delete(config);
        for (const service of services) service.stop();
      };
    },

    browse(type, listener) {
      const reportService = (service: Bonjour.Service): void =>
        listener.onResolve(toResolvedService(service));
      const startBrowsers = (): Bonjour.Browser[] =>
        updateBonjours().map((bonjour) =>
          bonjour
            .find({ type }, reportService)
            .on('txt-update', reportService)
            .on('srv-update', reportService)
            .on('down', (service) => listener.onRemove(service.name)),
        );

      let browsers = startBrowsers();
      const stopBrowsers = (): void => browsers.forEach((browser) => browser.stop());
      const timer = setInterval(() => {
        stopBrowsers();
        browsers = startBrowsers();
      }, BROWSE_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        stopBrowsers();
      };
    },

    async close() {
      await Promise.all([...bonjoursByAddress.values()].map(closeBonjour));
    },
  };
}
