import { X264 } from '../media/encoderCandidates';
import { PlatformError } from '../platforms/platform';
import { MAX_CAPTURE_RETRY_COUNT } from '../session/StreamController';
import { createDisplay } from '../testing/FakePlatform';
import { startTablet } from '../testing/fixtures';
import { startPairedPeers, startPeers, startStreamingPeers } from '../testing/TestCompanion';
import { advanceTime, waitUntil } from '../testing/time';

const WITH_TIME = { stepMs: 50 };
const PRESS = { type: 'pointerButton', button: 'left', isPressed: true };

function listOpenSockets() {
  return process.getActiveResourcesInfo().filter((name) => /TCP|UDP/.test(name));
}

describe('capture', () => {
  it('restarts after an error', async () => {
    const { platform, tablet } = await startStreamingPeers();

    platform.openCaptures[0].fail(new Error('Access lost'));

    await tablet.connection.waitForAnswer(1, WITH_TIME);
    expect(platform.openCaptures).toHaveLength(1);
  });

  it('restarts at the new size after a display change', async () => {
    const { platform, tablet } = await startStreamingPeers({ mode: 'mirror' });

    platform.replaceDisplay(createDisplay('primary', { x: 0, y: 0, width: 400, height: 400 }));

    const answer = await tablet.connection.waitForAnswer(1, WITH_TIME);
    expect(answer).toMatchObject({ width: 240, height: 240 });
  });

  it('ends with the cause when it keeps failing', async () => {
    const { computer, platform, tablet } = await startPeers();
    platform.captureError = new Error('Device is busy');
    await computer.connect(tablet);
    await computer.acceptPrompt();
    await computer.waitForPhase('negotiating');

    const end = await computer.waitForEnd({ stepMs: 10 });

    expect(end).toEqual({ reason: 'capture-failed', problem: null, detail: 'Device is busy' });
    expect(platform.captureCount).toBe(1 + MAX_CAPTURE_RETRY_COUNT);
  });

  it('ends at once, with its guidance, when the system denies it', async () => {
    const { computer, platform, tablet } = await startPairedPeers();
    platform.captureError = new PlatformError('screen-recording-denied', 'Denied');

    await computer.connect(tablet);

    expect(await computer.waitForEnd()).toMatchObject({
      reason: 'capture-denied',
      problem: 'screen-recording-denied',
    });
  });
});

it('ends, and shows no other display, when the mirrored one is unplugged', async () => {
  const { computer, platform, tablet } = await startStreamingPeers({ mode: 'mirror' });

  platform.removeDisplay('primary');

  expect(await computer.waitForEnd(WITH_TIME)).toMatchObject({ reason: 'display-removed' });
  expect(tablet.connection.answers).toHaveLength(1);
});

it('ends when the user switches the virtual display off', async () => {
  const { computer, platform } = await startStreamingPeers({ mode: 'extend' });

  platform.removeDisplay('virtual-1');

  expect(await computer.waitForEnd(WITH_TIME)).toMatchObject({ reason: 'display-removed' });
});

it('never mirrors in place of a virtual display that cannot be made', async () => {
  const { computer, platform, tablet } = await startPairedPeers();
  platform.virtualDisplayError = new PlatformError('display-driver-missing', 'No driver');

  await computer.connect(tablet, { mode: 'extend' });

  expect(await computer.waitForEnd()).toMatchObject({ problem: 'display-driver-missing' });
  expect(await tablet.connection.waitForEnd()).toBe('virtual-display-failed');
  expect(tablet.connection.answers).toEqual([]);
});

it('ends, and removes the virtual display, when no encoder opens', async () => {
  const { computer, platform, tablet } = await startPeers({
    encoders: [{ ...X264, name: 'absent' }],
  });

  await computer.connect(tablet, { mode: 'extend' });
  await computer.acceptPrompt();

  expect(await computer.waitForEnd()).toMatchObject({ reason: 'encoder-failed' });
  expect(platform.virtualDisplays).toEqual([]);
});

it('ends on an invalid message, and the next connection works', async () => {
  const { computer, tablet } = await startStreamingPeers();

  tablet.connection.send({ type: 'pointerMove', x: 2, y: 0 });
  expect(await computer.waitForEnd()).toMatchObject({ reason: 'protocol-error' });
  await computer.executeOnSession('retrySession');

  await computer.waitForPhase('streaming');
  expect(computer.state.sessions).toHaveLength(1);
});

describe('a pressed button', () => {
  async function pressButton() {
    const peers = await startStreamingPeers({ mode: 'mirror' });
    peers.tablet.connection.send(PRESS);
    await peers.tablet.connection.flush();
    return peers;
  }

  it('is released when the tablet is killed', async () => {
    const { computer, platform, tablet } = await pressButton();

    tablet.kill();

    await computer.waitForPhase('reconnecting');
    expect(platform.input.events.at(-1)).toEqual(['button', 'left', false]);
  });

  it('is released after 2 s of silence', async () => {
    const { platform, tablet } = await pressButton();

    tablet.connection.stopPinging();
    await advanceTime(2_000);

    expect(platform.input.events.at(-1)).toEqual(['button', 'left', false]);
  });

  it('stays pressed while pings arrive', async () => {
    const { platform, tablet } = await pressButton();

    for (let second = 0; second < 5; second++) {
      await advanceTime(1_000);
      await tablet.connection.flush();
    }

    expect(platform.input.events.at(-1)).toEqual(['button', 'left', true]);
  });
});

const PHASE_SETUPS = {
  connecting: ({ computer }) =>
    computer.execute({ type: 'connectAddress', address: '192.0.2.7', mode: 'extend' }),
  pairing: ({ computer, tablet }) => computer.connect(tablet),
  negotiating: async ({ computer, tablet }) => {
    tablet.offer = null;
    await computer.connect(tablet);
    await computer.acceptPrompt();
  },
  streaming: ({ computer, tablet }) => computer.stream(tablet),
  reconnecting: async ({ computer, tablet }) => {
    await computer.stream(tablet);
    tablet.connection.drop();
  },
};

describe.each(['pairing', 'negotiating', 'streaming'])(
  'after the tablet is killed while %s',
  (phase) => {
    async function killTablet() {
      const peers = await startPeers();
      const idleTimerCount = vi.getTimerCount();
      await PHASE_SETUPS[phase](peers);
      await peers.computer.waitForPhase(phase);
      peers.tablet.kill();
      peers.computer.mdns.remove(peers.tablet.getService());
      const end = await peers.computer.waitForEnd({ stepMs: 250 });
      return { ...peers, idleTimerCount, end };
    }

    it('the session ends with "connection-lost"', async () => {
      expect((await killTablet()).end.reason).toBe('connection-lost');
    });

    it('no timer, capture or virtual display remains', async () => {
      const { platform, idleTimerCount } = await killTablet();

      await waitUntil(() => vi.getTimerCount() === idleTimerCount);
      expect([platform.openCaptures, platform.virtualDisplays]).toEqual([[], []]);
    });

    it('the next connection streams', async () => {
      const { computer } = await killTablet();

      await computer.stream(await startTablet());

      expect(computer.session.status.phase).toBe('streaming');
    });
  },
);

describe('quitting', () => {
  it.each(Object.keys(PHASE_SETUPS))('while %s leaves nothing behind', async (phase) => {
    const peers = await startPeers();
    const { computer, platform, tablet } = peers;
    await PHASE_SETUPS[phase](peers);
    await computer.waitForPhase(phase);

    await computer.execute({ type: 'quit' });
    await computer.companion.closed;
    tablet.kill();

    await waitUntil(() => listOpenSockets().length === 0);
    await waitUntil(() => vi.getTimerCount() === 0);
    expect(platform.openCaptures).toEqual([]);
    expect(platform.virtualDisplays).toEqual([]);
    expect(computer.mdns.advertisements).toEqual([]);
  });

  it('tells the tablet', async () => {
    const { computer, tablet } = await startStreamingPeers();

    await computer.companion.close();

    expect(await tablet.connection.waitForEnd()).toBe('quit');
  });
});
