import { COMPUTER_SERVICE_TYPE, TABLET_SERVICE_TYPE } from '@outboard/protocol';
import Zeroconf, { type ZeroconfError } from 'react-native-zeroconf';

import type { Advertisement, Discovery, DiscoveryListener } from '@/domain/services';

/** The iOS permission check publishes a service. Under this type no computer lists it. */
const PROBE_SERVICE_TYPE = 'outboard-probe';

/** kDNSServiceErr_PolicyDenied on iOS, and NsdManager.FAILURE_PERMISSION_DENIED on Android. */
const PERMISSION_DENIED_CODES: ZeroconfError['code'][] = [-65_570, 7];

export class ZeroconfDiscovery implements Discovery {
  private readonly zeroconf = new Zeroconf();
  private listener: DiscoveryListener | null = null;
  private advertisement: Advertisement | null = null;
  /** The name under which the system published the service. A conflict changes it. */
  private publishedName: string | null = null;
  private isPublicationOutdated = false;
  private isUpdatingPublication = false;

  constructor() {
    this.zeroconf.on('resolved', ({ name, ipv4, port, txt }) =>
      this.listener?.onResolve({ instanceName: name, addresses: ipv4, port, txt }),
    );
    this.zeroconf.on('remove', (name) => this.listener?.onRemove(name));
    this.zeroconf.on('error', (error) => this.reportError(error));
    this.zeroconf.on('published', ({ name }) => {
      if (this.publishedName !== null) this.publishedName = name;
    });
  }

  checkPermission(): Promise<'granted' | 'denied' | 'unknown'> {
    return this.zeroconf
      .checkLocalNetworkAccess({ type: PROBE_SERVICE_TYPE })
      .catch(() => 'unknown' as const);
  }

  startBrowsing(listener: DiscoveryListener): void {
    this.listener = listener;
    this.zeroconf.scan({ type: COMPUTER_SERVICE_TYPE, protocol: 'tcp' });
  }

  advertise(advertisement: Advertisement): void {
    this.advertisement = advertisement;
    void this.updatePublication();
  }

  stop(): void {
    this.listener = null;
    this.advertisement = null;
    this.zeroconf.stop();
    void this.updatePublication();
  }

  /**
   * Makes the published service equal `advertisement`, one library call at a time: the library
   * cannot withdraw a pending publication, and renames one whose name is still in use.
   */
  private async updatePublication(): Promise<void> {
    this.isPublicationOutdated = true;
    if (this.isUpdatingPublication) return;
    this.isUpdatingPublication = true;
    while (this.isPublicationOutdated) {
      await this.unpublishService();
      this.isPublicationOutdated = false;
      if (this.advertisement) await this.publishService(this.advertisement);
    }
    this.isUpdatingPublication = false;
  }

  private async unpublishService(): Promise<void> {
    if (this.publishedName === null) return;
    // This rejects when the system has already dropped the service.
    await this.zeroconf.unpublishService(this.publishedName).catch(() => undefined);
    this.publishedName = null;
  }

  private async publishService({ instanceName, port, txt }: Advertisement): Promise<void> {
    // A failure is also an `error` event, which reaches the listener.
    const service = await this.zeroconf
      .publishService({ type: TABLET_SERVICE_TYPE, protocol: 'tcp', name: instanceName, port, txt })
      .catch(() => null);
    this.publishedName = service?.name ?? null;
  }

  private reportError({ code, serviceName }: ZeroconfError): void {
    // Any other name is a computer that did not resolve, such as one that just left the network.
    const isOwnService =
      this.advertisement !== null && serviceName?.startsWith(this.advertisement.instanceName);
    if (PERMISSION_DENIED_CODES.includes(code)) this.listener?.onError('permission-denied');
    else if (serviceName === undefined || isOwnService) this.listener?.onError('failed');
  }
}
