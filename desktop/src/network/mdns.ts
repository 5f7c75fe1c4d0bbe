import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { ResolvedService, TxtRecord } from '@outboard/protocol';
import Bonjour from 'bonjour-service';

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
  /** Withdraws every service and releases the socket. Stop each browse first. */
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

export function createBonjourMdns(): Mdns {
  // A response fails to send while the network is down. The peer's next query repeats it.
  const bonjour = new Bonjour({}, () => undefined);

  return {
    advertise(type, { instanceName, port, txt }) {
      const service = bonjour.publish({
        type,
        name: instanceName,
        host: `${instanceName}.local`,
        port,
        txt,
        disableIPv6: true,
        // Instance names contain a UUID, so probing for a conflict would only add a second.
        probe: false,
      });
      return () => service.stop();
    },

    browse(type, listener) {
      const reportService = (service: Bonjour.Service): void =>
        listener.onResolve(toResolvedService(service));
      const startBrowser = (): Bonjour.Browser =>
        bonjour
          .find({ type }, reportService)
          .on('txt-update', reportService)
          .on('srv-update', reportService)
          .on('down', (service) => listener.onRemove(service.name));

      let browser = startBrowser();
      const timer = setInterval(() => {
        browser.stop();
        browser = startBrowser();
      }, BROWSE_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        browser.stop();
      };
    },

    async close() {
      await new Promise((resolve) => bonjour.unpublishAll(resolve));
      await new Promise((resolve) => bonjour.destroy(resolve));
    },
  };
}
