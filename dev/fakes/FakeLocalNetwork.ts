import type { LocalNetwork, NetworkInterface, Unsubscribe } from '@/domain/services';

export const WIFI_INTERFACE: NetworkInterface = {
  type: 'wifi',
  address: '192.168.1.24',
  prefixLength: 24,
};
export const LOOPBACK_INTERFACE: NetworkInterface = {
  type: 'wired',
  address: '127.0.0.1',
  prefixLength: 8,
};

export class FakeLocalNetwork implements LocalNetwork {
  private readonly listeners = new Set<() => void>();

  /** Assigning `interfaces` changes the network without an event. */
  constructor(public interfaces: NetworkInterface[] = [WIFI_INTERFACE]) {}

  async listInterfaces(): Promise<NetworkInterface[]> {
    return this.interfaces;
  }

  subscribe(onChange: () => void): Unsubscribe {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  setInterfaces(interfaces: NetworkInterface[]): void {
    this.interfaces = interfaces;
    for (const listener of this.listeners) listener();
  }
}
