import { isLocalAddress } from '@outboard/protocol';

import { IdleTimer } from '../IdleTimer';
import type {
  AppState,
  ControlChannelHandler,
  Listener,
  NetworkInterface,
  TabletServices,
  Unsubscribe,
} from '../services';
import { DiscoveryRun, type TabletDescription } from './DiscoveryRun';
import { INITIAL_PRESENCE, type Presence, type PresenceStatus } from './presence';

/** The system reports changes of the default route only, which miss a Wi-Fi without internet. */
export const NETWORK_POLL_INTERVAL_MS = 5_000;
/** The name is saved on every keystroke, and advertised once the typing pauses. */
const ADVERTISE_DEBOUNCE_MS = 500;

export interface PresenceControllerOptions {
  services: TabletServices;
  handler: Omit<ControlChannelHandler, 'isAddressAllowed'>;
  getDescription(): TabletDescription;
  onChange(presence: Presence): void;
}

/** Listens and runs discovery while the app is in the foreground, online and permitted to. */
export class PresenceController {
  private presence = INITIAL_PRESENCE;
  private readonly advertiseTimer = new IdleTimer(
    ADVERTISE_DEBOUNCE_MS,
    () => void this.run?.advertise(),
  );
  private readonly subscriptions: Unsubscribe[];
  private readonly pollTimer = setInterval(
    () => void this.updatePresence(),
    NETWORK_POLL_INTERVAL_MS,
  );
  /** Null in the background. */
  private launchId: string | null = null;
  private listener: Listener | null = null;
  private run: DiscoveryRun | null = null;
  private isPermissionDenied = false;
  private permissionCheck: Promise<void> | null = null;
  private previousUpdate = Promise.resolve();

  constructor(private readonly options: PresenceControllerOptions) {
    const { lifecycle, localNetwork } = options.services;
    this.subscriptions = [
      lifecycle.subscribe((state) => this.handleAppState(state)),
      localNetwork.subscribe(() => void this.updatePresence()),
    ];
    this.handleAppState(lifecycle.getState());
  }

  isAddressAllowed(address: string): boolean {
    return isLocalAddress(address, this.presence.interfaces);
  }

  /** Call when the tablet's name or screen size changes. */
  updateAdvertisement(): void {
    this.advertiseTimer.restart();
  }

  async refreshPresence(): Promise<void> {
    await Promise.all([
      this.run?.refreshComputers(),
      this.updatePresence(),
      this.checkPermission(),
    ]);
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    clearInterval(this.pollTimer);
    this.advertiseTimer.cancel();
    this.handleAppState('background');
  }

  private handleAppState(state: AppState): void {
    if (state === 'background') {
      this.launchId = null;
      this.closeListener();
    } else if (this.launchId === null || (state === 'active' && this.isPermissionDenied)) {
      this.launchId ??= this.options.services.crypto.createUuid();
      // A denial takes iOS seconds to report, so discovery does not wait for the check.
      void this.updatePresence();
      void this.checkPermission();
    }
  }

  /** Checks never overlap: Android's prompt backgrounds the app, which would start another. */
  private checkPermission(): Promise<void> {
    this.permissionCheck ??= this.options.services.discovery
      .checkPermission()
      .then((permission) => {
        this.permissionCheck = null;
        this.isPermissionDenied = permission === 'denied';
        return this.updatePresence();
      });
    return this.permissionCheck;
  }

  /** Brings the listener and discovery in line with the current conditions, one call at a time. */
  private updatePresence(): Promise<void> {
    this.previousUpdate = this.previousUpdate
      .then(() => this.applyConditions())
      .catch(() => this.stopDiscovery('failed'));
    return this.previousUpdate;
  }

  private async applyConditions(): Promise<void> {
    if (this.launchId === null) return;
    const { controlChannel, localNetwork } = this.options.services;
    const interfaces = await localNetwork.listInterfaces();
    this.listener ??= await controlChannel.listen({
      ...this.options.handler,
      isAddressAllowed: (address) => this.isAddressAllowed(address),
    });

    if (this.launchId === null) {
      this.closeListener();
      return;
    }
    const hasNetworkChanged = this.setInterfaces(interfaces);
    if (interfaces.length === 0) this.stopDiscovery('offline');
    else if (this.isPermissionDenied) this.stopDiscovery('permission-denied');
    else if (hasNetworkChanged || !this.run) this.startDiscovery(this.listener.port, this.launchId);
  }

  /** Returns whether they differ from the previous ones. */
  private setInterfaces(interfaces: NetworkInterface[]): boolean {
    const hasChanged = JSON.stringify(interfaces) !== JSON.stringify(this.presence.interfaces);
    if (hasChanged) this.publishPresence({ interfaces });
    return hasChanged;
  }

  private startDiscovery(port: number, launchId: string): void {
    this.run?.stop();
    this.publishPresence({ status: 'advertising', port, computers: [] });
    this.run = new DiscoveryRun({
      services: this.options.services,
      getDescription: this.options.getDescription,
      port,
      launchId,
      isAddressAllowed: (address) => this.isAddressAllowed(address),
      onComputers: (computers) => this.publishPresence({ computers }),
      onError: (error) => {
        this.isPermissionDenied = error === 'permission-denied';
        this.stopDiscovery(error);
      },
    });
    this.run.start();
  }

  private stopDiscovery(status: Exclude<PresenceStatus, 'advertising'>): void {
    this.run?.stop();
    this.run = null;
    const port = this.listener?.port ?? null;
    if (status === this.presence.status && port === this.presence.port) return;
    this.publishPresence({ status, port, computers: [] });
  }

  /** iOS invalidates the listening socket of a suspended app, so each launch opens its own. */
  private closeListener(): void {
    this.listener?.close();
    this.listener = null;
    this.stopDiscovery('starting');
  }

  private publishPresence(changes: Partial<Presence>): void {
    this.presence = { ...this.presence, ...changes };
    this.options.onChange(this.presence);
  }
}
