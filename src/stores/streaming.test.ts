import fc from 'fast-check';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeComputer } from '../../dev/fakes/FakeComputer';
import {
  advanceTime,
  installFakeTimers,
  requestConnection,
  startSession,
  startTablet,
} from './testing/startTablet';

installFakeTimers();

const CLICK = { type: 'pointerButton', button: 'left', isPressed: true };

function getLatestSample({ stores }) {
  return stores.stats.getState().samples.at(-1);
}

describe('the start of a stream', () => {
  it('waits for the surface before it requests media', async () => {
    const services = createFakeServices();
    services.videoDecoder.setSurface(false);
    const { connection } = await startSession({ services });
    await advanceTime(1_000);
    expect(connection.stream.sentFrameCounts).toEqual({ rtp: 0, tcp: 0 });
  });

  it('ends with "no-video" after 10 s without a frame', async () => {
    const { getEndReason } = await startSession({
      settings: { preferredTransport: 'tcp' },
      script: { sendsFrames: false },
    });
    await advanceTime(10_000);
    expect(getEndReason()).toBe('no-video');
  });
});

describe.each(['rtp', 'tcp'])('a stall over %s', (preferredTransport) => {
  async function pauseStream(durationMs) {
    const session = await startSession({ settings: { preferredTransport } });
    session.connection.pauseFrames();
    await advanceTime(durationMs);
    return session;
  }

  it('stays in streaming for less than 2 s', async () => {
    expect((await pauseStream(1_999)).getSession().state).toBe('streaming');
  });

  it('becomes reconnecting at 2 s', async () => {
    expect((await pauseStream(2_000)).getSession().state).toBe('reconnecting');
  });

  it('returns to streaming on a frame', async () => {
    const { connection, getSession } = await pauseStream(11_900);
    connection.resumeFrames();
    await advanceTime(50);
    expect(getSession().state).toBe('streaming');
  });

  it('ends at 12 s', async () => {
    const { states, getEndReason } = await pauseStream(12_000);
    expect([states.slice(-3), getEndReason()]).toEqual([
      ['reconnecting', 'ended', 'idle'],
      'stalled',
    ]);
  });
});

describe('a running stream', () => {
  it('stays in streaming on a still screen', async () => {
    const { states } = await startSession({ script: { isStill: true } });
    await advanceTime(30_000);
    expect(states).toEqual(['idle', 'pairing', 'negotiating', 'streaming']);
  });

  it('recovers from a decoder error at the next keyframe', async () => {
    const { services, getSession } = await startSession();
    services.videoDecoder.emitError('kVTInvalidSessionErr');
    await advanceTime(3_000);
    expect(getSession().state).toBe('streaming');
  });

  it('survives a brief inactive state', async () => {
    const { services, getSession } = await startSession();
    services.lifecycle.setState('inactive');
    await advanceTime(3_000);
    services.lifecycle.setState('active');
    expect(getSession().state).toBe('streaming');
  });

  it.each([3_600_000, -3_600_000])(
    'is unaffected by a wall clock step of %i ms',
    async (stepMs) => {
      const session = await startSession();
      vi.setSystemTime(Date.now() + stepMs);
      await advanceTime(3_000);
      expect([session.states.at(-1), getLatestSample(session).e2eDelayMs]).toEqual([
        'streaming',
        14,
      ]);
    },
  );

  it('drops input in view only', async () => {
    const { actions, connection } = await startSession();
    connection.send({ type: 'inputState', isEnabled: false });
    await advanceTime();
    actions.sendInput(CLICK);
    await advanceTime();
    expect(connection.receivedInput).toEqual([]);
  });
});

describe('stats', () => {
  it('describe the last second, with the clock offset removed', async () => {
    const session = await startSession({
      settings: { maxFps: 30 },
      script: { frameByteCount: 4_167 },
    });
    await advanceTime(3_000);
    expect(getLatestSample(session)).toEqual({
      t: 3_000,
      fpsIn: 30,
      fpsDecoded: 30,
      captureDelayMs: 6,
      e2eDelayMs: 14,
      bitrateMbps: expect.closeTo(1, 1),
      dropped: 0,
    });
  });

  it('keep the last 30 samples', async () => {
    const { stores } = await startSession({ script: { isStill: true } });
    await advanceTime(35_000);
    expect(stores.stats.getState().samples.map(({ t }) => t)).toEqual(
      Array.from({ length: 30 }, (_, index) => (index + 6) * 1_000),
    );
  });

  it('mark a still screen as still, with no bottleneck', async () => {
    const { stores } = await startSession({ script: { isStill: true } });
    await advanceTime(5_000);
    expect(stores.stats.getState()).toMatchObject({ isStill: true, bottleneck: null });
  });
});

describe.each([
  ['Disconnect', 'disconnected', ({ actions }) => actions.disconnect()],
  ['the background', 'backgrounded', ({ services }) => services.lifecycle.setState('background')],
  [
    'an end from the computer',
    'display-removed',
    ({ connection }) => connection.end('display-removed'),
  ],
  ['a reset', 'connection-lost', ({ connection }) => connection.resetSocket()],
  [
    'a silent partition',
    'connection-lost',
    ({ services }) => (services.network.isPartitioned = true),
  ],
])('after %s', (_cause, reason, causeEnd) => {
  describe.each([
    ['pairing', { acceptsAtOnce: false }],
    ['negotiating', { sendsFrames: false }],
    ['streaming', {}],
    ['reconnecting', {}],
  ])('in %s', (state, script) => {
    async function endSession() {
      const session = await startSession();
      session.actions.disconnect();
      await advanceTime();
      const idleCounts = countResources(session);
      const connection = await requestConnection(session.computer, script);
      if (state === 'reconnecting') {
        connection.pauseFrames();
        await advanceTime(2_000);
      }
      expect(session.getSession().state).toBe(state);
      causeEnd({ ...session, connection });
      await advanceTime(12_000);
      connection.resetSocket();
      session.services.network.isPartitioned = false;
      session.services.lifecycle.setState('active');
      await advanceTime(1_000);
      return { ...session, idleCounts };
    }

    function countResources({ services: { network, videoDecoder } }) {
      return [
        vi.getTimerCount(),
        network.boundPortCount,
        network.openStreamCount,
        videoDecoder.format,
      ];
    }

    it(`the session is idle, with the reason "${reason}"`, async () => {
      const { getSession, getEndReason } = await endSession();
      expect([getSession().state, getEndReason()]).toEqual(['idle', reason]);
    });

    it('no timer, socket or decoder remains', async () => {
      const session = await endSession();
      expect(countResources(session)).toEqual(session.idleCounts);
    });

    it('the next connection streams', async () => {
      const { computer, getSession } = await endSession();
      await requestConnection(computer);
      expect(getSession().state).toBe('streaming');
    });
  });
});

describe('the state machine', () => {
  const NEXT_STATES = {
    idle: ['pairing'],
    pairing: ['negotiating', 'idle'],
    negotiating: ['streaming', 'ended'],
    streaming: ['reconnecting', 'ended'],
    reconnecting: ['streaming', 'ended'],
    ended: ['idle'],
  };
  const EVENTS = {
    request: ({ computer }) => computer.connect().catch(() => undefined),
    accept: ({ actions }) => actions.acceptPairing(true),
    decline: ({ actions }) => actions.declinePairing(),
    disconnect: ({ actions }) => actions.disconnect(),
    rotate: ({ actions, stores }) => {
      const { width, height } = stores.session.getState().screenSize;
      actions.setScreenSize({ width: height, height: width });
    },
    pause: ({ computer }) => computer.connection?.pauseFrames(),
    resume: ({ computer }) => computer.connection?.resumeFrames(),
    reset: ({ computer }) => computer.connection?.resetSocket(),
    background: ({ services }) => services.lifecycle.setState('background'),
    foreground: ({ services }) => services.lifecycle.setState('active'),
    decoderError: ({ services }) => services.videoDecoder.emitError('failure'),
  };

  it("makes only the spec's transitions, for any sequence of events", async () => {
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(EVENTS)),
      fc.constantFrom(0, 200, 2_500, 13_000),
    );
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 12, size: 'max' }),
      async (steps) => {
        const tablet = await startTablet();
        const computer = new FakeComputer(tablet.services, { isStill: true });
        for (const [event, delayMs] of [['request', 0], ['accept', 0], ...steps]) {
          await EVENTS[event]({ ...tablet, computer });
          await advanceTime(delayMs);
        }
        tablet.stores.close();
        await advanceTime();
        tablet.states
          .slice(1)
          .forEach((state, index) => expect(NEXT_STATES[tablet.states[index]]).toContain(state));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
