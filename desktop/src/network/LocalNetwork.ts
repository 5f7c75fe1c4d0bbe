import { isLocalAddress, SessionError, type Subnet } from '@outboard/protocol';

import type { Endpoint } from './address';
import { listSubnets } from './subnets';
import { connectTcp, type TcpStream } from './tcp';

/** Covers TCP's retransmissions at 1 s and 3 s, which a tablet waking its Wi-Fi can need. */
export const DIAL_TIMEOUT_MS = 5_000;
/** Leaves time to probe a second address within PROBE_INTERVAL_MS. */
const PROBE_TIMEOUT_MS = 2_000;

export interface NetworkSystem {
  listSubnets(): Subnet[];
  connectTcp: typeof connectTcp;
}

/** Every outgoing TCP connection passes through this class, which applies the subnet rule. */
export class LocalNetwork {
  constructor(private readonly system: NetworkSystem = { listSubnets, connectTcp }) {}

  listAddresses(): string[] {
    return this.system.listSubnets().map((subnet) => subnet.address);
  }

  isAddressAllowed(address: string): boolean {
    return isLocalAddress(address, this.system.listSubnets());
  }

  /** Dials all endpoints at once, so that a dead one costs no time. Rejects with a SessionError. */
  async dial(
    endpoints: Endpoint[],
    { timeoutMs = DIAL_TIMEOUT_MS, signal }: { timeoutMs?: number; signal?: AbortSignal } = {},
  ): Promise<TcpStream> {
    const description = endpoints.map(({ address, port }) => `${address}:${port}`).join(', ');
    const allowedEndpoints = endpoints.filter(({ address }) => this.isAddressAllowed(address));
    if (allowedEndpoints.length === 0) {
      throw new SessionError('outside-subnet', `No local subnet contains ${description}`);
    }

    const dialController = new AbortController();
    const cancelDials = (): void => dialController.abort();
    signal?.addEventListener('abort', cancelDials);
    const dials = allowedEndpoints.map(async ({ address, port }) => {
      const stream = await this.system.connectTcp(address, port, timeoutMs, dialController.signal);
      if (dialController.signal.aborted) {
        stream.close();
        throw new Error(`Connection to ${address}:${port} is no longer needed`);
      }
      cancelDials();
      return stream;
    });
    try {
      return await Promise.any(dials);
    } catch (error) {
      throw new SessionError('unreachable', `No connection to ${description}`, { cause: error });
    } finally {
      signal?.removeEventListener('abort', cancelDials);
    }
  }

  /** Connects and closes. Resolves to whether the connection opened. */
  async probe(endpoint: Endpoint): Promise<boolean> {
    try {
      const stream = await this.dial([endpoint], { timeoutMs: PROBE_TIMEOUT_MS });
      stream.close();
      return true;
    } catch {
      return false;
    }
  }
}
