import type { Mdns } from '../network/mdns';

/** Reports the services that a test resolves, and records what the companion advertises. */
export class FakeMdns implements Mdns {
  advertisements = [];
  advertiseCount = 0;
  private services = new Map();
  private listener = null;

  resolve(service) {
    this.services.set(service.instanceName, service);
    this.listener?.onResolve(service);
  }

  remove({ instanceName }) {
    this.services.delete(instanceName);
    this.listener?.onRemove(instanceName);
  }

  advertise(serviceType, advertisement) {
    const entry = { serviceType, ...advertisement };
    this.advertiseCount += 1;
    this.advertisements.push(entry);
    return () => (this.advertisements = this.advertisements.filter((other) => other !== entry));
  }

  browse(_serviceType, listener) {
    this.listener = listener;
    for (const service of this.services.values()) listener.onResolve(service);
    return () => (this.listener = null);
  }

  async close() {}
}
