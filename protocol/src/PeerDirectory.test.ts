import { MAX_PEER_COUNT, PEER_EXPIRY_MS, PeerDirectory, PROBE_INTERVAL_MS } from './PeerDirectory';

const SERVICE = {
  instanceName: 'first',
  addresses: ['192.168.1.5'],
  port: 4000,
  txt: { id: 'first' },
};

let directory, peers, reachableAddresses, probeAddress;

beforeEach(() => {
  vi.useFakeTimers();
  peers = [];
  reachableAddresses = [];
  probeAddress = vi.fn(async (address) => reachableAddresses.includes(address));
  directory = new PeerDirectory({
    parseTxt: (txt) => txt,
    isAddressAllowed: (address) => address.startsWith('192.168.1.'),
    probeAddress,
    onChange: (nextPeers) => (peers = nextPeers),
  });
});
afterEach(() => vi.useRealTimers());

describe('PeerDirectory', () => {
  it('ignores a service with an invalid TXT record', () => {
    directory.addService({ ...SERVICE, txt: null });
    expect(peers).toEqual([]);
  });

  it('keeps an unreachable peer until the expiry', async () => {
    directory.addService(SERVICE);
    await vi.advanceTimersByTimeAsync(PEER_EXPIRY_MS - 1);
    expect(peers).toHaveLength(1);
  });

  it('drops a peer after 15 s without a sighting', async () => {
    directory.addService(SERVICE);
    await vi.advanceTimersByTimeAsync(15_000);
    expect(peers).toEqual([]);
  });

  it('keeps a peer that answers probes', async () => {
    reachableAddresses = SERVICE.addresses;
    directory.addService(SERVICE);
    await vi.advanceTimersByTimeAsync(4 * PEER_EXPIRY_MS);
    expect(peers).toHaveLength(1);
  });

  it('lists an expired peer again when it answers a probe', async () => {
    directory.addService(SERVICE);
    await vi.advanceTimersByTimeAsync(PEER_EXPIRY_MS);
    reachableAddresses = SERVICE.addresses;
    await vi.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
    expect(peers).toHaveLength(1);
  });

  it('drops a peer at its goodbye', () => {
    directory.addService(SERVICE);
    directory.removeService(SERVICE.instanceName);
    expect(peers).toEqual([]);
  });

  it('never probes an address outside the subnet', async () => {
    directory.addService({ ...SERVICE, addresses: ['203.0.113.5', '192.168.1.5'] });
    await directory.probePeers();
    expect(probeAddress.mock.calls).toEqual([['192.168.1.5', 4000]]);
  });

  it('puts the address that answered first', async () => {
    reachableAddresses = ['192.168.1.6'];
    directory.addService({ ...SERVICE, addresses: ['192.168.1.5', '192.168.1.6'] });
    await directory.probePeers();
    expect(peers[0].addresses).toEqual(['192.168.1.6', '192.168.1.5']);
  });

  it('does not probe a peer again while its probe is pending', async () => {
    probeAddress.mockReturnValue(new Promise(() => undefined));
    directory.addService(SERVICE);
    await vi.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);
    expect(probeAddress).toHaveBeenCalledOnce();
  });

  it('lists two instances of one id once', () => {
    directory.addService(SERVICE);
    directory.addService({ ...SERVICE, instanceName: 'first (2)' });
    expect(peers).toHaveLength(1);
  });

  it('ignores services past the limit', () => {
    for (let index = 0; index <= MAX_PEER_COUNT; index += 1) {
      directory.addService({
        ...SERVICE,
        instanceName: `peer-${index}`,
        txt: { id: `peer-${index}` },
      });
    }
    expect(peers).toHaveLength(MAX_PEER_COUNT);
  });

  it('leaves no timer after close', () => {
    directory.addService(SERVICE);
    directory.close();
    expect(vi.getTimerCount()).toBe(0);
  });
});
