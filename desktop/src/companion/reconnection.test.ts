import { SILENCE_TIMEOUT_MS } from '@outboard/protocol';

import {
  BUSY_RETRY_TIMEOUT_MS,
  RECONNECT_INTERVAL_MS,
  RECONNECT_TIMEOUT_MS,
} from '../session/ReconnectPolicy';
import { startTablet } from '../testing/fixtures';
import { startStreamingPeers } from '../testing/TestCompanion';
import { advanceTime, waitUntil } from '../testing/time';

const system = vi.hoisted(() => ({ uptimeSeconds: 0 }));
vi.mock('node:os', async (importOriginal) => ({
  ...(await importOriginal()),
  uptime: () => system.uptimeSeconds,
}));

const ONE_HOUR_MS = 3_600_000;
const WITH_TIME = { stepMs: 10 };

function sleepComputer() {
  system.uptimeSeconds += ONE_HOUR_MS / 1_000;
}

async function loseTablet(settings) {
  const peers = await startStreamingPeers(settings);
  peers.tablet.kill();
  await peers.computer.waitForPhase('reconnecting');
  return peers;
}

async function waitForSecondStream({ computer, tablet }) {
  await waitUntil(() => tablet.connections[1]?.answers.length > 0, WITH_TIME);
  await computer.waitForPhase('streaming');
}

describe('after a lost connection', () => {
  it('resumes on the same virtual display, without a prompt', async () => {
    const peers = await loseTablet({ mode: 'extend' });
    await advanceTime(30_000);

    await peers.tablet.listen(peers.tablet.port);

    await waitForSecondStream(peers);
    expect(peers.tablet.connection.handshake.isAutomatic).toBe(true);
    expect(peers.platform.createdVirtualDisplays).toHaveLength(1);
  });

  it('follows the tablet to the address that it advertises now', async () => {
    const peers = await loseTablet();

    await peers.tablet.listen(0);
    peers.computer.mdns.resolve(peers.tablet.getService());

    await waitForSecondStream(peers);
    expect(peers.computer.state.sessions).toHaveLength(1);
  });

  it('holds the virtual display for 60 s and no longer', async () => {
    const { computer, platform } = await loseTablet({ mode: 'extend' });

    await advanceTime(RECONNECT_TIMEOUT_MS - 1);
    expect(platform.virtualDisplays).toHaveLength(1);
    await advanceTime(1);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'connection-lost' });
    expect(platform.virtualDisplays).toEqual([]);
  });

  it('stops on Disconnect', async () => {
    const { computer, platform, tablet } = await loseTablet({ mode: 'extend' });

    await computer.executeOnSession('disconnect');
    await tablet.listen(tablet.port);
    await advanceTime(5_000);

    expect(platform.virtualDisplays).toEqual([]);
    expect(tablet.attemptCount).toBe(1);
  });

  it('retries a busy tablet while its stale session expires', async () => {
    const peers = await startStreamingPeers();
    peers.tablet.refusal = 'busy';
    peers.tablet.connection.drop();
    await advanceTime(SILENCE_TIMEOUT_MS);

    peers.tablet.refusal = null;

    await waitForSecondStream(peers);
    expect(peers.tablet.attemptCount).toBeGreaterThan(2);
  });

  it('ends when the tablet stays busy', async () => {
    const { computer, tablet } = await startStreamingPeers();
    tablet.refusal = 'busy';
    tablet.connection.drop();

    await advanceTime(BUSY_RETRY_TIMEOUT_MS);

    expect(await computer.waitForEnd(WITH_TIME)).toMatchObject({ reason: 'busy' });
  });

  it('gives an impostor neither a prompt nor the rest of the handshake', async () => {
    const { computer, tablet } = await loseTablet();
    const impostor = await startTablet(tablet.identity);

    computer.mdns.resolve(impostor.getService());
    await advanceTime(RECONNECT_INTERVAL_MS);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'not-trusted' });
    expect(impostor.connections).toEqual([]);
  });

  it('ends without a prompt if the tablet has forgotten the computer', async () => {
    const { computer, tablet } = await startStreamingPeers();
    tablet.trustsComputer = false;

    tablet.connection.drop();

    expect(await computer.waitForEnd(WITH_TIME)).toMatchObject({ reason: 'not-trusted' });
  });

  it('passes the virtual display to a session that the tablet starts meanwhile', async () => {
    const { computer, platform, tablet } = await loseTablet({ mode: 'extend' });

    await tablet.requestStart(computer.companion.controlPort);
    await computer.acceptPrompt();
    await computer.waitForPhase('streaming');
    await advanceTime(2_000);

    expect(computer.state.sessions).toHaveLength(1);
    expect(platform.virtualDisplays).toMatchObject([{ id: 'virtual-1' }]);
  });
});

it('counts 12 s of silence as a lost connection', async () => {
  const { computer, tablet } = await startStreamingPeers();
  tablet.connection.stopPinging();

  await advanceTime(SILENCE_TIMEOUT_MS - 1);
  expect(computer.session.status.phase).toBe('streaming');
  await advanceTime(1);

  await computer.waitForPhase('reconnecting');
});

it('reconnects after the tablet reports a stall', async () => {
  const peers = await startStreamingPeers();

  peers.tablet.connection.end('stalled');

  await waitForSecondStream(peers);
  expect(peers.tablet.attemptCount).toBe(2);
});

it.each(['disconnected', 'backgrounded', 'decoder-failed'])(
  'does not reconnect after the tablet ends with "%s"',
  async (reason) => {
    const { platform, tablet } = await startStreamingPeers({ mode: 'extend' });

    tablet.connection.end(reason);
    await waitUntil(() => platform.virtualDisplays.length === 0);
    await advanceTime(5_000);

    expect(tablet.attemptCount).toBe(1);
  },
);

describe('after sleep', () => {
  it('Extend resumes with a new capture', async () => {
    const peers = await startStreamingPeers({ mode: 'extend' });

    sleepComputer();

    await waitForSecondStream(peers);
    expect(peers.tablet.connections[0].endReason).toBe('sleep');
    expect(peers.platform.captureCount).toBe(2);
    expect(peers.platform.createdVirtualDisplays).toHaveLength(1);
  });

  it('Extend creates its display again if the system dropped it', async () => {
    const peers = await loseTablet({ mode: 'extend' });

    sleepComputer();
    peers.platform.removeDisplay('virtual-1');
    await peers.tablet.listen(peers.tablet.port);

    await waitForSecondStream(peers);
    expect(peers.platform.virtualDisplays).toMatchObject([{ id: 'virtual-2' }]);
  });

  it('Extend has a new 60 s to reconnect', async () => {
    const { computer } = await loseTablet({ mode: 'extend' });
    await advanceTime(RECONNECT_TIMEOUT_MS - 1);

    sleepComputer();
    await advanceTime(30_000);

    expect(computer.session.status.phase).toBe('reconnecting');
  });

  it('Mirror ends, even if the reset arrives before the wake is noticed', async () => {
    const { computer, tablet } = await startStreamingPeers({ mode: 'mirror' });

    sleepComputer();
    tablet.connection.drop();

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'sleep' });
    expect(tablet.attemptCount).toBe(1);
  });

  it('Mirror resumes on the same display when the user says so', async () => {
    const peers = await startStreamingPeers({ mode: 'mirror', displayId: 'second' });
    sleepComputer();
    await peers.computer.waitForEnd(WITH_TIME);

    await peers.computer.executeOnSession('retrySession');

    await waitForSecondStream(peers);
    expect(peers.platform.openCaptures).toMatchObject([{ display: { id: 'second' } }]);
  });
});

describe('when the displays of a Mac sleep', () => {
  async function sleepDisplays(mode) {
    const peers = await startStreamingPeers({ mode });
    const { platform, tablet } = peers;
    const { displays } = platform;
    Object.assign(platform, { os: 'mac', displays: [] });
    await tablet.connection.waitForEnd({ stepMs: 50 });
    return { ...peers, wakeDisplays: () => (platform.displays = displays) };
  }

  it('the tablet is told "sleep"', async () => {
    expect((await sleepDisplays('extend')).tablet.connection.endReason).toBe('sleep');
  });

  it('Extend resumes on the same virtual display, even after the 60 s', async () => {
    const peers = await sleepDisplays('extend');
    await advanceTime(2 * RECONNECT_TIMEOUT_MS);

    peers.wakeDisplays();

    await waitForSecondStream(peers);
    expect(peers.tablet.attemptCount).toBe(2);
    expect(peers.platform.createdVirtualDisplays).toHaveLength(1);
  });

  it('Mirror ends', async () => {
    const { computer } = await sleepDisplays('mirror');

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'sleep' });
  });
});

describe.each([ONE_HOUR_MS, -ONE_HOUR_MS])('a wall clock step of %i ms', (stepMs) => {
  it('does not interrupt a stream', async () => {
    const { computer, tablet } = await startStreamingPeers({ mode: 'mirror' });

    vi.setSystemTime(Date.now() + stepMs);
    await advanceTime(3_000);

    expect(computer.session.status.phase).toBe('streaming');
    expect(tablet.attemptCount).toBe(1);
  });

  it('does not move the end of the 60 s', async () => {
    const { computer } = await loseTablet();

    vi.setSystemTime(Date.now() + stepMs);
    await advanceTime(RECONNECT_TIMEOUT_MS - 1);
    expect(computer.session.status.phase).toBe('reconnecting');
    await advanceTime(1);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'connection-lost' });
  });
});
