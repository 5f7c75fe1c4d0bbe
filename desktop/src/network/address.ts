import { lookup } from 'node:dns/promises';
import { isIPv4 } from 'node:net';

import { DEFAULT_TABLET_PORT } from '@outboard/protocol';

const ADDRESS_PATTERN = /^(?<host>[a-z\d][a-z\d.-]{0,252})(?:\s*:\s*(?<port>\d{1,5}))?$/i;
const MAX_PORT = 65_535;

export interface Endpoint {
  address: string;
  port: number;
}

export class AddressError extends Error {
  constructor(
    readonly code: 'invalid-address' | 'host-not-found',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AddressError';
  }
}

/** Parses `HOST[:PORT]` as a user types it. HOST is an IPv4 address or a name. */
export function parseAddress(text: string): { host: string; port: number } {
  const { host, port: portText } = ADDRESS_PATTERN.exec(text.trim())?.groups ?? {};
  const port = portText === undefined ? DEFAULT_TABLET_PORT : Number(portText);
  // The system resolver would read an incomplete "192.168.1" as 192.168.0.1.
  const isInvalidIpAddress = host !== undefined && /^[\d.]+$/.test(host) && !isIPv4(host);
  if (host === undefined || isInvalidIpAddress || port < 1 || port > MAX_PORT) {
    throw new AddressError('invalid-address', 'Address does not have the form HOST[:PORT]');
  }
  return { host, port };
}

/** Resolves a typed address with the system resolver, which also answers for `.local` names. */
export async function resolveAddress(text: string): Promise<Endpoint[]> {
  const { host, port } = parseAddress(text);
  try {
    const results = await lookup(host, { family: 4, all: true });
    return results.map(({ address }) => ({ address, port }));
  } catch (error) {
    throw new AddressError('host-not-found', `Host ${host} has no IPv4 address`, { cause: error });
  }
}
