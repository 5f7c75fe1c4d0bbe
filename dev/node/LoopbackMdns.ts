import type { ResolvedService } from '@outboard/protocol';

import type { Mdns, MdnsAdvertisement, MdnsBrowseListener } from '../../desktop/src/network/mdns';

/** DNS-SD within one process: every service is on 127.0.0.1, and no packet is sent. */
export class LoopbackMdns implements Mdns {
  private readonly services = new Map<ResolvedService, string>();
  private readonly listeners = new Map<MdnsBrowseListener, string>();

  advertise(serviceType: string, advertisement: MdnsAdvertisement): () => void {
    const service = { ...advertisement, addresses: ['127.0.0.1'] };
    this.services.set(service, serviceType);
    for (const listener of this.listListeners(serviceType)) listener.onResolve(service);
    return () => {
      this.services.delete(service);
      for (const listener of this.listListeners(serviceType))
        listener.onRemove(service.instanceName);
    };
  }

  browse(serviceType: string, listener: MdnsBrowseListener): () => void {
    this.listeners.set(listener, serviceType);
    for (const [service, type] of this.services) {
      if (type === serviceType) listener.onResolve(service);
    }
    return () => this.listeners.delete(listener);
  }

  async close(): Promise<void> {
    this.services.clear();
    this.listeners.clear();
  }

  private listListeners(serviceType: string): MdnsBrowseListener[] {
    return [...this.listeners]
      .filter(([, type]) => type === serviceType)
      .map(([listener]) => listener);
  }
}
