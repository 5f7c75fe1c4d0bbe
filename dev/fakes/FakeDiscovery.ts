import type { ResolvedService } from '@outboard/protocol';

import type {
  Advertisement,
  Discovery,
  DiscoveryError,
  DiscoveryListener,
} from '@/domain/services';

/** About what mDNS takes on a quiet network. */
export const RESOLVE_DELAY_MS = 500;

/** Like the real libraries, it reports each service once per browse, and never a crashed one. */
export class FakeDiscovery implements Discovery {
  permission: 'granted' | 'denied' | 'unknown' = 'granted';
  /** What the tablet currently advertises. */
  advertisement: Advertisement | null = null;

  private readonly services = new Map<string, ResolvedService>();
  private readonly resolveTimers = new Set<ReturnType<typeof setTimeout>>();
  private listener: DiscoveryListener | null = null;

  get isBrowsing(): boolean {
    return this.listener !== null;
  }

  async checkPermission(): Promise<FakeDiscovery['permission']> {
    return this.permission;
  }

  startBrowsing(listener: DiscoveryListener): void {
    this.listener = listener;
    for (const instanceName of this.services.keys()) this.scheduleResolve(instanceName);
  }

  advertise(advertisement: Advertisement): void {
    this.advertisement = advertisement;
  }

  stop(): void {
    for (const timer of this.resolveTimers) clearTimeout(timer);
    this.resolveTimers.clear();
    this.listener = null;
    this.advertisement = null;
  }

  addService(service: ResolvedService): void {
    this.services.set(service.instanceName, service);
    if (this.listener) this.scheduleResolve(service.instanceName);
  }

  removeService(instanceName: string, { sendsGoodbye }: { sendsGoodbye: boolean }): void {
    this.services.delete(instanceName);
    if (sendsGoodbye) this.listener?.onRemove(instanceName);
  }

  emitError(error: DiscoveryError): void {
    this.listener?.onError(error);
  }

  private scheduleResolve(instanceName: string): void {
    const timer = setTimeout(() => {
      this.resolveTimers.delete(timer);
      const service = this.services.get(instanceName);
      if (service) this.listener?.onResolve(service);
    }, RESOLVE_DELAY_MS);
    this.resolveTimers.add(timer);
  }
}
