import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { NEGOTIATION_TIMEOUT_MS } from '@outboard/protocol';
import { onTestFinished } from 'vitest';

import { X264 } from '../media/encoderCandidates';
import { SOFTWARE_X265 } from '../media/testing/softwareX265';
import { startTablet } from '../testing/fixtures';
import { createOffer, HALF_SIZE, NATIVE_SIZE } from '../testing/ScriptedTablet';
import { startPairedPeers, startPeers, startStreamingPeers } from '../testing/TestCompanion';
import { advanceTime, waitUntil } from '../testing/time';

const BOTH_CODECS = ['h265', 'h264'].map((codec) => ({ codec, maxSize: NATIVE_SIZE }));
const CLICK = { type: 'pointerButton', button: 'left', isPressed: true };

describe('Extend', () => {
  it('streams a virtual display with the size and identity of the tablet', async () => {
    const { platform, tablet } = await startStreamingPeers({ mode: 'extend' });

    expect(platform.createdVirtualDisplays).toEqual([
      { fingerprint: tablet.fingerprint, name: 'Studio iPad', size: NATIVE_SIZE },
    ]);
    expect(platform.openCaptures).toMatchObject([{ display: platform.virtualDisplays[0] }]);
    expect(tablet.connection.answers).toMatchObject([{ mode: 'extend', ...NATIVE_SIZE }]);
  });

  it('resizes the same virtual display after a rotation', async () => {
    const { platform, tablet } = await startStreamingPeers({ mode: 'extend' });
    const nativeSize = { width: 240, height: 320 };

    tablet.connection.send(createOffer({ offerIndex: 1, nativeSize }));

    expect(await tablet.connection.waitForAnswer(1)).toMatchObject({
      offerIndex: 1,
      ...nativeSize,
    });
    expect(platform.virtualDisplays).toMatchObject([{ id: 'virtual-1', pixelSize: nativeSize }]);
  });

  it('removes the virtual display on Disconnect', async () => {
    const { computer, platform, tablet } = await startStreamingPeers({ mode: 'extend' });

    await computer.executeOnSession('disconnect');

    expect(await tablet.connection.waitForEnd()).toBe('disconnected');
    await waitUntil(() => platform.virtualDisplays.length === 0);
  });

  it('does not offer its virtual display for Mirror', async () => {
    const { computer } = await startStreamingPeers({ mode: 'extend' });

    await advanceTime(3_000);

    expect(computer.state.displays.map(({ id }) => id)).toEqual(['primary', 'second']);
  });
});

describe('Mirror', () => {
  it('scales the primary display down to fit the tablet', async () => {
    const { platform, tablet } = await startStreamingPeers({ mode: 'mirror' });

    expect(tablet.connection.answers).toMatchObject([{ mode: 'mirror', width: 320, height: 180 }]);
    expect(platform.createdVirtualDisplays).toEqual([]);
  });

  it('streams the display that the user chose', async () => {
    const { platform } = await startStreamingPeers({ mode: 'mirror', displayId: 'second' });

    expect(platform.openCaptures).toMatchObject([{ display: { id: 'second' } }]);
  });
});

describe('negotiation', () => {
  it('gives every answer a new ssrc and key', async () => {
    const { tablet } = await startStreamingPeers();

    tablet.connection.send(createOffer({ offerIndex: 1 }));

    const second = await tablet.connection.waitForAnswer(1);
    expect(second.ssrc).not.toBe(tablet.connection.answers[0].ssrc);
    expect(second.mediaKey).not.toBe(tablet.connection.answers[0].mediaKey);
  });

  it('merges a burst of offers, and answers the last', async () => {
    const { platform, tablet } = await startStreamingPeers();

    for (let offerIndex = 1; offerIndex <= 100; offerIndex++) {
      tablet.connection.send(createOffer({ offerIndex }));
    }

    await waitUntil(() => tablet.connection.answers.at(-1).offerIndex === 100);
    expect(platform.openCaptures).toHaveLength(1);
  });

  it('sends RTP to the port in the offer', async () => {
    const { computer, tablet } = await startPeers();
    const socket = createSocket('udp4');
    onTestFinished(() => void socket.close());
    await once(socket.bind(0, '127.0.0.1'), 'listening');
    const datagrams = [];
    socket.on('message', (datagram) => datagrams.push(datagram));
    tablet.offer = createOffer({ transports: ['rtp', 'tcp'], rtpPort: socket.address().port });

    await computer.stream(tablet);

    const datagram = await waitUntil(() => datagrams[0], { stepMs: 1 });
    expect(datagram.readUint32BE(8)).toBe(tablet.connection.answers[0].ssrc);
  });

  it('streams H.265 when both sides have it', async () => {
    const { computer, tablet } = await startPeers({ encoders: [SOFTWARE_X265, X264] });
    tablet.offer = createOffer({ codecs: BOTH_CODECS });

    await computer.stream(tablet);

    expect(tablet.connection.answers).toMatchObject([{ codec: 'h265' }]);
  });

  it('continues with H.264 when every H.265 encoder fails', async () => {
    const brokenEncoder = { ...SOFTWARE_X265, name: 'absent' };
    const { computer, tablet } = await startPeers({ encoders: [brokenEncoder, X264] });
    tablet.offer = createOffer({ codecs: BOTH_CODECS });

    await computer.stream(tablet);

    expect(tablet.connection.answers).toMatchObject([{ codec: 'h264' }]);
  });

  it('ends when there is no common codec', async () => {
    const { computer, tablet } = await startPairedPeers();
    tablet.offer = createOffer({ codecs: [BOTH_CODECS[0]] });

    await computer.connect(tablet);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'no-common-codec' });
    expect(await tablet.connection.waitForEnd()).toBe('no-common-codec');
  });

  it('ends when no offer arrives', async () => {
    const { computer, tablet } = await startPairedPeers();
    tablet.offer = null;
    await computer.connect(tablet);
    await computer.waitForPhase('negotiating');

    await advanceTime(NEGOTIATION_TIMEOUT_MS);

    expect(await computer.waitForEnd()).toMatchObject({ reason: 'negotiation-timeout' });
  });
});

describe('settings', () => {
  it('switches from Extend to Mirror within the connection', async () => {
    const { computer, platform, tablet } = await startStreamingPeers({ mode: 'extend' });

    await computer.executeOnSession('setMode', { mode: 'mirror' });

    expect(await tablet.connection.waitForAnswer(1)).toMatchObject({ mode: 'mirror' });
    expect(platform.virtualDisplays).toEqual([]);
  });

  it('tells the tablet that the old stream has stopped', async () => {
    const { computer, tablet } = await startStreamingPeers({ mode: 'extend' });

    await computer.executeOnSession('setMode', { mode: 'mirror' });
    await tablet.connection.waitForAnswer(1);

    expect(tablet.connection.messages).toContainEqual({ type: 'streamStop' });
  });

  it('applies half size to the running stream', async () => {
    const { computer, tablet } = await startStreamingPeers();

    await computer.updateTablet(tablet, { resolution: 'half' });

    expect(await tablet.connection.waitForAnswer(1)).toMatchObject(HALF_SIZE);
  });

  it('remembers half size for the next session', async () => {
    const { computer, tablet } = await startPairedPeers();
    await computer.updateTablet(tablet, { resolution: 'half' });

    await computer.connect(tablet);

    expect((await computer.waitForPhase('streaming')).stream).toMatchObject(HALF_SIZE);
  });

  it('refuses input from a view-only tablet, and tells it so', async () => {
    const { computer, platform, tablet } = await startPairedPeers();
    await computer.updateTablet(tablet, { isViewOnly: true });
    await computer.connect(tablet);
    await computer.waitForPhase('streaming');

    tablet.connection.send(CLICK);
    await tablet.connection.flush();

    expect(platform.input.events).toEqual([]);
    expect(tablet.connection.listMessages('inputState')).toMatchObject([{ isEnabled: false }]);
  });

  it('releases a held modifier when view only is turned on', async () => {
    const { computer, platform, tablet } = await startStreamingPeers({ mode: 'mirror' });
    tablet.connection.send({ type: 'key', key: 'control', isPressed: true });
    await tablet.connection.flush();

    await computer.updateTablet(tablet, { isViewOnly: true });

    expect(platform.input.events).toEqual([
      ['key', 'control', true],
      ['key', 'control', false],
    ]);
  });

  it('turns input back on without restarting the stream', async () => {
    const { computer, platform, tablet } = await startStreamingPeers({ mode: 'mirror' });
    await computer.updateTablet(tablet, { isViewOnly: true });

    await computer.updateTablet(tablet, { isViewOnly: false });
    tablet.connection.send(CLICK);
    await tablet.connection.flush();

    expect(platform.input.events).toContainEqual(['button', 'left', true]);
    expect(tablet.connection.listMessages('inputState').at(-1).isEnabled).toBe(true);
    expect(platform.captureCount).toBe(1);
  });
});

describe('stats', () => {
  it('count the frames and bytes of each second', async () => {
    const { computer, tablet } = await startStreamingPeers();
    const frame = await waitUntil(() => tablet.connection.frames[0]);

    vi.advanceTimersByTime(1_000);

    const bitrateMbps = (frame.length * 8) / 1e6;
    expect(computer.session.status.samples).toEqual([{ fps: 1, bitrateMbps, delayMs: null }]);
  });

  it('keep the latest 30 seconds', async () => {
    const { computer } = await startStreamingPeers();

    await advanceTime(35_000);

    expect(computer.session.status.samples).toHaveLength(30);
  });
});

describe('two tablets', () => {
  async function startTwoStreams() {
    const peers = await startStreamingPeers({ mode: 'extend' });
    const secondTablet = await startTablet({ name: 'Kitchen iPad' });
    await peers.computer.stream(secondTablet, { mode: 'extend' });
    return { ...peers, secondTablet };
  }

  it('move the pointer on their own displays', async () => {
    const { platform, tablet, secondTablet } = await startTwoStreams();

    for (const { connection } of [tablet, secondTablet]) {
      connection.send({ type: 'pointerMove', x: 0.5, y: 0.5 });
      await connection.flush();
    }

    expect(platform.input.events).toEqual([
      ['move', 1_160, 120],
      ['move', 2_160, 120],
    ]);
  });

  it('end independently', async () => {
    const { computer, platform, secondTablet } = await startTwoStreams();

    secondTablet.connection.end('disconnected');

    await waitUntil(() => computer.state.sessions.length === 1);
    expect(computer.session.status.phase).toBe('streaming');
    expect(platform.virtualDisplays).toMatchObject([{ id: 'virtual-1' }]);
  });
});
