import { HANDSHAKE_TIMEOUT_MS, PEER_EXPIRY_MS } from '@outboard/protocol';
import { onTestFinished } from 'vitest';

import { DIAL_TIMEOUT_MS } from '../network/LocalNetwork';
import { listenTcp } from '../network/tcp';
import { NATIVE_SIZE } from '../testing/ScriptedTablet';
import { startPairedPeers, startPeers, TestCompanion } from '../testing/TestCompanion';
import { advanceTime, waitUntil } from '../testing/time';
import { MAX_ACTIVE_SESSION_COUNT } from './SessionList';
import { SYSTEM_POLL_INTERVAL_MS } from './SystemMonitor';

/** FakeNetworkSystem has the subnet 192.0.2.0/24, and dials neither of these. */
const SILENT_ADDRESS = '192.0.2.7';
const FOREIGN_ADDRESS = '198.51.100.7';

function connectTablet(computer, tablet) {
  return computer.execute({ type: 'connectTablet', tabletId: tablet.identity.id, mode: 'extend' });
}

function connectAddress(computer, address) {
  return computer.execute({ type: 'connectAddress', address, mode: 'extend' });
}

describe('the advertisement', () => {
  it('names the computer, its system and its codecs', async () => {
    const { mdns } = await TestCompanion.start();

    expect(mdns.advertisements).toMatchObject([
      { serviceType: 'outboard-host', txt: { name: 'Desk', os: 'linux', codecs: 'h264' } },
    ]);
  });

  it('is replaced after an address change', async () => {
    const computer = await TestCompanion.start();

    computer.networkSystem.subnets = [{ address: '192.0.2.9', prefixLength: 24 }];
    await advanceTime(SYSTEM_POLL_INTERVAL_MS);

    expect(computer.mdns.advertiseCount).toBe(2);
    expect(computer.mdns.advertisements).toHaveLength(1);
  });
});

describe('nearby tablets', () => {
  it('lists a paired tablet as trusted', async () => {
    const { computer, tablet } = await startPairedPeers();

    expect(computer.state.nearbyTablets).toEqual([
      {
        id: tablet.identity.id,
        name: 'Studio iPad',
        screenSize: NATIVE_SIZE,
        address: '127.0.0.1',
        isTrusted: true,
        isCompatible: true,
      },
    ]);
  });

  it('drops a tablet that stops answering', async () => {
    const { computer, tablet } = await startPeers();
    computer.mdns.resolve(tablet.getService());

    tablet.kill();
    await advanceTime(PEER_EXPIRY_MS);

    expect(computer.state.nearbyTablets).toEqual([]);
    expect(await connectTablet(computer, tablet)).toEqual({ error: 'tablet-not-found' });
  });

  it('neither lists nor probes a record that names an address outside the subnet', async () => {
    const { computer, tablet } = await startPeers();

    computer.mdns.resolve(tablet.getService({ addresses: [FOREIGN_ADDRESS] }));
    await advanceTime(10_000);

    expect(computer.state.nearbyTablets).toEqual([]);
    expect(computer.networkSystem.dialledAddresses).toEqual([]);
  });

  it('starts one session for a double click', async () => {
    const { computer, tablet } = await startPeers();

    await Promise.all([computer.connect(tablet), computer.connect(tablet)]);

    expect(computer.state.sessions).toHaveLength(1);
  });
});

describe('dialling', () => {
  it('does not wait for a dead address among several', async () => {
    const { computer, tablet } = await startPeers();
    computer.mdns.resolve(tablet.getService({ addresses: [SILENT_ADDRESS, '127.0.0.1'] }));

    await connectTablet(computer, tablet);

    await computer.waitForPhase('pairing');
    expect(computer.networkSystem.dialledAddresses).toEqual([SILENT_ADDRESS, '127.0.0.1']);
  });

  it('times out on a listed tablet that does not answer', async () => {
    const { computer, tablet } = await startPeers();
    computer.mdns.resolve(tablet.getService({ addresses: [SILENT_ADDRESS] }));

    await connectTablet(computer, tablet);
    await advanceTime(DIAL_TIMEOUT_MS);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'unreachable' });
  });

  it('times out on a port that accepts and stays silent', async () => {
    const computer = await TestCompanion.start();
    let hasReceivedData = false;
    const listener = await listenTcp('127.0.0.1', 0, (stream) =>
      stream.setListener({ onData: () => (hasReceivedData = true), onClose() {} }),
    );
    onTestFinished(() => void listener.close());

    await connectAddress(computer, `127.0.0.1:${listener.port}`);
    await waitUntil(() => hasReceivedData);
    await advanceTime(HANDSHAKE_TIMEOUT_MS);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'handshake-timeout' });
  });

  it('does not dial a typed address outside the subnet', async () => {
    const computer = await TestCompanion.start();

    await connectAddress(computer, FOREIGN_ADDRESS);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'outside-subnet' });
    expect(computer.networkSystem.dialledAddresses).toEqual([]);
  });

  it('refuses text that is no address, without a session', async () => {
    const computer = await TestCompanion.start();

    expect(await connectAddress(computer, 'my ipad')).toEqual({ error: 'invalid-address' });
    expect(computer.state.sessions).toEqual([]);
  });

  it('refuses a session past the limit', async () => {
    const computer = await TestCompanion.start();
    for (let count = 0; count < MAX_ACTIVE_SESSION_COUNT; count++) {
      await connectAddress(computer, SILENT_ADDRESS);
    }

    expect(await connectAddress(computer, SILENT_ADDRESS)).toEqual({ error: 'too-many-sessions' });
  });
});

it('notices when the user grants or withdraws a permission', async () => {
  const computer = await TestCompanion.start();

  computer.platform.problems = ['accessibility-denied'];
  await advanceTime(SYSTEM_POLL_INTERVAL_MS);

  expect(computer.state.platformProblems).toEqual(['accessibility-denied']);
});
