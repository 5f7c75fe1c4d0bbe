import { networkInterfaces } from 'node:os';

import type { Subnet } from '@outboard/protocol';

/** Lists this computer's IPv4 addresses, without loopback. An empty list means offline. */
export function listSubnets(): Subnet[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal, cidr }) => family === 'IPv4' && !internal && cidr !== null)
    .map(({ address, cidr }) => ({ address, prefixLength: Number(cidr?.split('/')[1]) }));
}
