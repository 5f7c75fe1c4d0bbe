import {
  type ComputerAdvertisement,
  encodeTabletTxt,
  getInstanceName,
  parseComputerTxt,
  type Peer,
  PeerDirectory,
  type Size,
} from '@outboard/protocol';

import type { DiscoveryError, TabletServices } from '../services';
import type { DiscoveredComputer } from './presence';

/** The advertised codecs only label the tablet in a list, so the lower frame rate suffices. */
const PROBED_FPS = 30;

export interface TabletDescription {
  id: string;
  name: string;
  screenSize: Size;
}

export interface DiscoveryRunOptions {
  services: Pick<TabletServices, 'discovery' | 'controlChannel' | 'videoDecoder'>;
  port: number;
  launchId: string;
  getDescription(): TabletDescription;
  isAddressAllowed(address: string): boolean;
  onComputers(computers: DiscoveredComputer[]): void;
  onError(error: DiscoveryError): void;
}

function toDiscoveredComputer({
  advertisement,
  addresses,
  port,
  lastSeen,
}: Peer<ComputerAdvertisement>): DiscoveredComputer {
  const { id, name, os } = advertisement;
  return { id, name, os, host: addresses[0], controlPort: port, lastSeen };
}

/** Advertises the tablet and lists computers, for as long as the network stays the same. */
export class DiscoveryRun {
  private readonly directory: PeerDirectory<ComputerAdvertisement>;
  private isStopped = false;

  constructor(private readonly options: DiscoveryRunOptions) {
    this.directory = new PeerDirectory({
      parseTxt: parseComputerTxt,
      isAddressAllowed: options.isAddressAllowed,
      probeAddress: (address, port) => options.services.controlChannel.probeAddress(address, port),
      onChange: (peers) =>
        options.onComputers(
          peers
            .map(toDiscoveredComputer)
            .sort((first, second) => first.name.localeCompare(second.name)),
        ),
    });
  }

  start(): void {
    void this.advertise();
    this.browse();
  }

  /** Restarts the browse and probes the listed computers, which stay listed meanwhile. */
  async refreshComputers(): Promise<void> {
    this.browse();
    await this.directory.probePeers();
  }

  async advertise(): Promise<void> {
    const { services, port, launchId, getDescription } = this.options;
    const decoders = await services.videoDecoder
      .probeCodecs(getDescription().screenSize, PROBED_FPS)
      .catch(() => []);
    if (this.isStopped) return;
    const description = getDescription();
    services.discovery.advertise({
      instanceName: getInstanceName(description.id),
      port,
      txt: encodeTabletTxt({
        ...description,
        launchId,
        codecs: decoders.map(({ codec }) => codec),
      }),
    });
  }

  stop(): void {
    this.isStopped = true;
    this.options.services.discovery.stop();
    this.directory.close();
  }

  private browse(): void {
    this.options.services.discovery.startBrowsing({
      onResolve: (service) => this.directory.addService(service),
      onRemove: (instanceName) => this.directory.removeService(instanceName),
      onError: this.options.onError,
    });
  }
}
