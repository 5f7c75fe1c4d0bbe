import { lookup } from 'node:dns/promises';

import { DEFAULT_TABLET_PORT } from '@outboard/protocol';

import { parseAddress, resolveAddress } from './address';

vi.mock('node:dns/promises', () => ({ lookup: vi.fn() }));

describe('parseAddress', () => {
  it.each([
    ['192.168.1.20:4000', '192.168.1.20', 4_000],
    ['192.168.1.20', '192.168.1.20', DEFAULT_TABLET_PORT],
    ['  192.168.1.20 : 4000\n', '192.168.1.20', 4_000],
    ['Studio-iPad.local', 'Studio-iPad.local', DEFAULT_TABLET_PORT],
    ['studio-ipad.local.:65535', 'studio-ipad.local.', 65_535],
  ])('reads %j', (text, host, port) => {
    expect(parseAddress(text)).toEqual({ host, port });
  });

  it.each([
    '',
    ':4000',
    '192.168.1',
    '192.168.1.256',
    '192.168.1.20:0',
    '192.168.1.20:65536',
    '192.168.1.20:port',
    'fe80::1',
    'my ipad',
    'ipad\u001b[2J',
  ])('rejects %j', (text) => {
    expect(() => parseAddress(text)).toThrow(expect.objectContaining({ code: 'invalid-address' }));
  });
});

describe('resolveAddress', () => {
  it('returns every IPv4 address of a .local name', async () => {
    lookup.mockResolvedValue([{ address: '192.0.2.7' }, { address: '192.0.2.8' }]);

    expect(await resolveAddress(' ipad.local:4000 ')).toEqual([
      { address: '192.0.2.7', port: 4_000 },
      { address: '192.0.2.8', port: 4_000 },
    ]);
    expect(lookup).toHaveBeenLastCalledWith('ipad.local', { family: 4, all: true });
  });

  it('reports a name that nothing answers for', async () => {
    lookup.mockRejectedValue(new Error('ENOTFOUND'));

    await expect(resolveAddress('ipad.local')).rejects.toMatchObject({ code: 'host-not-found' });
  });
});
