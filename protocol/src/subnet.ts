import ipaddr from 'ipaddr.js';

/** An IPv4 address of this device, with the prefix length of its subnet. */
export interface Subnet {
  address: string;
  prefixLength: number;
}

/** Returns an IPv4-mapped IPv6 address in dotted form, and any other address unchanged. */
export function normalizeAddress(address: string): string {
  return ipaddr.IPv6.isValid(address) ? ipaddr.process(address).toString() : address;
}

/** The subnet rule: a peer's address is loopback, or IPv4 inside one of `subnets`. */
export function isLocalAddress(address: string, subnets: readonly Subnet[]): boolean {
  const normalizedAddress = normalizeAddress(address);
  if (!ipaddr.IPv4.isValidFourPartDecimal(normalizedAddress)) return false;
  const peer = ipaddr.IPv4.parse(normalizedAddress);
  return (
    peer.range() === 'loopback' ||
    subnets.some((subnet) => peer.match(ipaddr.IPv4.parse(subnet.address), subnet.prefixLength))
  );
}
