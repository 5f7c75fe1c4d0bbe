import { isLocalAddress } from './subnet';

const SUBNETS = [
  { address: '192.168.1.24', prefixLength: 24 },
  { address: '10.4.0.9', prefixLength: 22 },
];

describe('isLocalAddress', () => {
  it.each(['192.168.1.200', '10.4.3.255', '127.0.0.1', '::ffff:192.168.1.7'])(
    'allows %s',
    (address) => {
      expect(isLocalAddress(address, SUBNETS)).toBe(true);
    },
  );

  it.each(['192.168.2.1', '10.4.4.0', '203.0.113.5', 'fe80::1', 'example.local', '0x7f.1', ''])(
    'refuses "%s"',
    (address) => {
      expect(isLocalAddress(address, SUBNETS)).toBe(false);
    },
  );
});
