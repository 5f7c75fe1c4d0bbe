import { DEFAULT_TABLET_PORT } from '@outboard/protocol';

import { NETWORK_POLL_INTERVAL_MS } from '@/domain/discovery/PresenceController';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeComputer } from '../../dev/fakes/FakeComputer';
import { WIFI_INTERFACE } from '../../dev/fakes/FakeLocalNetwork';
import { advanceTime, installFakeTimers, startTablet } from './testing/startTablet';

installFakeTimers();

async function startWithComputers(...computerOptions) {
  const tablet = await startTablet();
  const computers = computerOptions.map((options) => new FakeComputer(tablet.services, options));
  await Promise.all(computers.map((computer) => computer.startAdvertising()));
  await advanceTime(1_000);
  return { ...tablet, computers };
}

function startWithPermission(permission) {
  const services = createFakeServices();
  services.discovery.permission = permission;
  return startTablet({ services });
}

describe('the advertisement', () => {
  it('carries the identity, codecs and screen size on the default port', async () => {
    const { services, stores } = await startTablet();
    const { id, name } = stores.identity.getState().identity;
    expect(services.discovery.advertisement).toMatchObject({
      port: DEFAULT_TABLET_PORT,
      txt: { id, name, proto: '1', codecs: 'h265,h264', screenSize: '2360x1640' },
    });
  });

  it('names another port when the default is in use', async () => {
    const services = createFakeServices();
    await services.network
      .createSockets(WIFI_INTERFACE.address)
      .listen(DEFAULT_TABLET_PORT, () => undefined);
    await startTablet({ services });
    expect(services.discovery.advertisement.port).toBe(50_000);
  });

  it('follows a rename', async () => {
    const { services, stores } = await startTablet();
    stores.identity.getState().renameTablet('Küche 🍳');
    await advanceTime(500);
    expect(services.discovery.advertisement.txt.name).toBe('Küche 🍳');
  });

  it('is repeated after an address change', async () => {
    const { services } = await startTablet();
    const advertise = vi.spyOn(services.discovery, 'advertise');
    services.localNetwork.setInterfaces([{ ...WIFI_INTERFACE, address: '192.168.1.25' }]);
    await advanceTime();
    expect(advertise).toHaveBeenCalledOnce();
  });

  it('is not repeated while the network stays the same', async () => {
    const { services } = await startTablet();
    const advertise = vi.spyOn(services.discovery, 'advertise');
    await advanceTime(3 * NETWORK_POLL_INTERVAL_MS);
    expect(advertise).not.toHaveBeenCalled();
  });

  it('is withdrawn in the background, with the port closed', async () => {
    const { services } = await startTablet();
    services.lifecycle.setState('background');
    expect([services.discovery.advertisement, services.network.boundPortCount]).toEqual([null, 0]);
  });

  it('has a new launchId after each return to the foreground', async () => {
    const { services } = await startTablet();
    const { launchId } = services.discovery.advertisement.txt;
    services.lifecycle.setState('background');
    services.lifecycle.setState('active');
    await advanceTime();
    expect(services.discovery.advertisement.txt.launchId).not.toBe(launchId);
  });
});

describe('the nearby list', () => {
  it('is sorted by name', async () => {
    const { getPresence } = await startWithComputers({ name: 'Office PC' }, { name: 'mac mini' });
    expect(getPresence().computers.map(({ name }) => name)).toEqual(['mac mini', 'Office PC']);
  });

  it('keeps a running computer', async () => {
    const { getPresence } = await startWithComputers({});
    await advanceTime(60_000);
    expect(getPresence().computers).toHaveLength(1);
  });

  it('drops a crashed computer within 15 s', async () => {
    const { getPresence, computers } = await startWithComputers({});
    computers[0].stopAdvertising();
    await advanceTime(15_000);
    expect(getPresence().computers).toEqual([]);
  });

  it('neither lists nor dials a computer outside the subnet', async () => {
    const { getPresence, services } = await startWithComputers({ address: '203.0.113.5' });
    await advanceTime(10_000);
    expect([getPresence().computers, services.network.dialedEndpoints]).toEqual([[], []]);
  });

  it('keeps its entries during a refresh', async () => {
    const { getPresence } = await startWithComputers({});
    await getPresence().refreshPresence();
    expect(getPresence().computers).toHaveLength(1);
  });
});

describe('without a network', () => {
  it('discovery pauses', async () => {
    const { getPresence, services } = await startWithComputers({});
    services.localNetwork.setInterfaces([]);
    await advanceTime();
    expect([getPresence(), services.discovery.isBrowsing]).toMatchObject([
      { status: 'offline', computers: [] },
      false,
    ]);
  });

  it('discovery resumes on a network that sent no event', async () => {
    const { getPresence, services } = await startTablet();
    services.localNetwork.setInterfaces([]);
    await advanceTime();
    services.localNetwork.interfaces = [WIFI_INTERFACE];
    await advanceTime(NETWORK_POLL_INTERVAL_MS);
    expect(getPresence().status).toBe('advertising');
  });
});

describe('the local-network permission', () => {
  it('pauses discovery when denied', async () => {
    const { getPresence, services } = await startWithPermission('denied');
    expect([getPresence().status, services.discovery.isBrowsing]).toEqual([
      'permission-denied',
      false,
    ]);
  });

  it('does not pause discovery when unknown', async () => {
    expect((await startWithPermission('unknown')).getPresence().status).toBe('advertising');
  });

  it('is checked again when the app becomes active', async () => {
    const { getPresence, services } = await startWithPermission('denied');
    services.lifecycle.setState('inactive');
    services.discovery.permission = 'granted';
    services.lifecycle.setState('active');
    await advanceTime();
    expect(getPresence().status).toBe('advertising');
  });

  it('is requested once although its prompt backgrounds the app, as on Android', async () => {
    const services = createFakeServices();
    const checkPermission = vi
      .spyOn(services.discovery, 'checkPermission')
      .mockImplementation(async () => {
        await Promise.resolve();
        services.lifecycle.setState('background');
        services.lifecycle.setState('active');
        return 'denied';
      });
    await startTablet({ services });
    expect(checkPermission).toHaveBeenCalledOnce();
  });
});

describe('an mDNS error', () => {
  it('is reported', async () => {
    const { getPresence, services } = await startTablet();
    services.discovery.emitError('failed');
    expect(getPresence().status).toBe('failed');
  });

  it('is followed by another attempt', async () => {
    const { getPresence, services } = await startTablet();
    services.discovery.emitError('failed');
    await advanceTime(NETWORK_POLL_INTERVAL_MS);
    expect(getPresence().status).toBe('advertising');
  });
});
