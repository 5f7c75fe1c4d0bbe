import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime, installFakeTimers, SCREEN_SIZE, startSession } from './testing/startTablet';

installFakeTimers();

const PORTRAIT_SIZE = { width: 1640, height: 2360 };

function createServices(configure) {
  const services = createFakeServices();
  configure(services);
  return services;
}

async function getOffer(options) {
  return (await startSession(options)).connection.receivedOffers[0];
}

function listCodecs(offer) {
  return offer.codecs.map(({ codec }) => codec);
}

describe('the offer', () => {
  it('lists H.265 before H.264, RTP before TCP, both sizes and the frame rate by default', async () => {
    expect(await getOffer()).toEqual({
      type: 'offer',
      offerIndex: 0,
      codecs: [
        { codec: 'h265', maxSize: SCREEN_SIZE },
        { codec: 'h264', maxSize: SCREEN_SIZE },
      ],
      transports: ['rtp', 'tcp'],
      nativeSize: SCREEN_SIZE,
      halfSize: { width: 1180, height: 820 },
      maxFps: 60,
      rtpPort: expect.any(Number),
    });
  });

  it('omits a codec that the computer lacks', async () => {
    expect(listCodecs(await getOffer({ script: { codecs: ['h264'] } }))).toEqual(['h264']);
  });

  it('omits a codec without a hardware decoder', async () => {
    const services = createServices(({ videoDecoder }) => (videoDecoder.codecs = ['h264']));
    expect(listCodecs(await getOffer({ services }))).toEqual(['h264']);
  });

  it('lists only the preferred codec', async () => {
    expect(listCodecs(await getOffer({ settings: { preferredCodec: 'h264' } }))).toEqual(['h264']);
  });

  it('lists only the preferred transport', async () => {
    expect(await getOffer({ settings: { preferredTransport: 'tcp' } })).toMatchObject({
      transports: ['tcp'],
      rtpPort: null,
    });
  });

  it("carries a decoder's size limit", async () => {
    const services = createServices(
      ({ videoDecoder }) => (videoDecoder.maxSize = { width: 1180, height: 1180 }),
    );
    expect((await getOffer({ services })).codecs[0].maxSize).toEqual({ width: 1180, height: 820 });
  });

  it('puts TCP first when the round trip exceeds 50 ms', async () => {
    const { services, actions, computer } = await startSession();
    actions.disconnect();
    services.network.latencyMs = 30;
    void computer.connect();
    await advanceTime(1_000);
    expect(computer.connection.receivedOffers[0].transports).toEqual(['tcp', 'rtp']);
  });

  it('lists only TCP when no UDP port can be bound', async () => {
    const services = {
      ...createFakeServices(),
      udpSockets: { openSocket: () => Promise.reject(new Error('EACCES')) },
    };
    expect((await getOffer({ services })).transports).toEqual(['tcp']);
  });

  it('keeps the settings from the start of the session', async () => {
    const { stores, actions, connection } = await startSession();
    stores.settings.getState().updateSettings({ maxFps: 30 });
    actions.setScreenSize(PORTRAIT_SIZE);
    await advanceTime(200);
    expect(connection.receivedOffers[1].maxFps).toBe(60);
  });

  it('is replaced by "no-common-codec" when the intersection is empty', async () => {
    const { connection } = await startSession({
      settings: { preferredCodec: 'h265' },
      script: { codecs: ['h264'] },
    });
    expect([connection.receivedOffers, connection.endReason]).toEqual([[], 'no-common-codec']);
  });
});

describe('the answer', () => {
  it('is binding', async () => {
    const { getSession } = await startSession({
      script: { answerOverrides: { codec: 'h264', width: 1180, height: 820, fps: 30 } },
    });
    expect(getSession().stream).toEqual({
      mode: 'mirror',
      codec: 'h264',
      transport: 'rtp',
      width: 1180,
      height: 820,
      targetFps: 30,
    });
  });

  it.each([
    ['a codec', { preferredCodec: 'h264' }, { codec: 'h265' }],
    ['a transport', { preferredTransport: 'tcp' }, { transport: 'rtp' }],
    ['a size', {}, { width: 2362 }],
    ['a frame rate', { maxFps: 30 }, { fps: 60 }],
    ['an offerIndex', {}, { offerIndex: 7 }],
  ])('ends the session with %s that was not offered', async (_field, settings, answerOverrides) => {
    expect((await startSession({ settings, script: { answerOverrides } })).getEndReason()).toBe(
      'invalid-answer',
    );
  });

  it('must arrive within 10 s', async () => {
    const { getEndReason } = await startSession({ script: { answersOffers: false } });
    await advanceTime(10_000);
    expect(getEndReason()).toBe('negotiation-timeout');
  });

  it('is ignored when it is for an older offer', async () => {
    const { actions, connection, getSession } = await startSession();
    connection.script.answerOverrides = { offerIndex: 0 };
    actions.setScreenSize(PORTRAIT_SIZE);
    await advanceTime(500);
    expect(getSession()).toMatchObject({ state: 'streaming', stream: SCREEN_SIZE });
  });

  it('may be repeated to change the mode', async () => {
    const { connection, getSession } = await startSession();
    connection.script.mode = 'extend';
    connection.answerOffer();
    await advanceTime();
    expect(getSession().stream.mode).toBe('extend');
  });
});

describe('a stream that the computer stops for a slow change of mode', () => {
  it('does not make Auto fall back to TCP', async () => {
    const { connection } = await startSession();
    connection.pauseFrames();
    connection.send({ type: 'streamStop' });
    await advanceTime(3_000);
    expect(connection.receivedOffers).toHaveLength(1);
  });
});

describe('a rotation', () => {
  it('renegotiates without leaving streaming', async () => {
    const { actions, states, getSession } = await startSession();
    actions.setScreenSize(PORTRAIT_SIZE);
    await advanceTime(500);
    expect([states.at(-2), getSession()]).toMatchObject([
      'negotiating',
      { state: 'streaming', stream: PORTRAIT_SIZE },
    ]);
  });

  it("keeps the old picture's size until the new stream decodes", async () => {
    const { actions, connection, getSession } = await startSession();
    connection.pauseFrames();
    actions.setScreenSize(PORTRAIT_SIZE);
    await advanceTime(500);
    expect(getSession().stream).toMatchObject(SCREEN_SIZE);
  });

  it('offers only the last of several quick sizes', async () => {
    const { actions, connection } = await startSession();
    for (const width of [2000, 1800, 1601]) {
      actions.setScreenSize({ width, height: 1640 });
      await advanceTime(50);
    }
    await advanceTime(500);
    expect(connection.receivedOffers.map(({ nativeSize }) => nativeSize.width)).toEqual([
      2360, 1600,
    ]);
  });
});

describe('with UDP blocked', () => {
  const createBlockedServices = () =>
    createServices(({ network }) => (network.isUdpBlocked = true));

  it('Auto streams over TCP within 2 s', async () => {
    const { getSession } = await startSession({ services: createBlockedServices() });
    await advanceTime(2_000);
    expect(getSession()).toMatchObject({ state: 'streaming', stream: { transport: 'tcp' } });
  });

  it('Auto moves a running stream to TCP before it stalls', async () => {
    const { services, states, getSession } = await startSession();
    await advanceTime(3_300);
    services.network.isUdpBlocked = true;
    await advanceTime(5_000);
    expect([states.includes('reconnecting'), getSession().stream.transport]).toEqual([
      false,
      'tcp',
    ]);
  });

  it('Auto moves to TCP once pings are answered again', async () => {
    const { services, connection, getSession } = await startSession();
    services.network.isUdpBlocked = true;
    const send = vi.spyOn(connection, 'send').mockImplementation(() => undefined);
    await advanceTime(2_000);
    send.mockRestore();
    await advanceTime(3_000);
    expect(getSession()).toMatchObject({ state: 'streaming', stream: { transport: 'tcp' } });
  });

  it('the fallback lasts for the session', async () => {
    const { actions, connection } = await startSession({ services: createBlockedServices() });
    await advanceTime(2_000);
    actions.setScreenSize(PORTRAIT_SIZE);
    await advanceTime(500);
    expect(connection.receivedOffers[2].transports).toEqual(['tcp']);
  });

  it('forced RTP ends with "rtp-blocked"', async () => {
    const { getEndReason } = await startSession({
      services: createBlockedServices(),
      settings: { preferredTransport: 'rtp' },
    });
    await advanceTime(10_000);
    expect(getEndReason()).toBe('rtp-blocked');
  });
});

describe('with an H.265 decoder that outputs nothing', () => {
  const createStalledServices = () =>
    createServices(({ videoDecoder }) => (videoDecoder.stalledCodecs = ['h265']));

  it('Auto falls back to H.264', async () => {
    const { getSession } = await startSession({ services: createStalledServices() });
    await advanceTime(2_000);
    expect(getSession()).toMatchObject({ state: 'streaming', stream: { codec: 'h264' } });
  });

  it('forced H.265 ends with "decoder-failed"', async () => {
    const { getEndReason } = await startSession({
      services: createStalledServices(),
      settings: { preferredCodec: 'h265' },
    });
    await advanceTime(10_000);
    expect(getEndReason()).toBe('decoder-failed');
  });
});
