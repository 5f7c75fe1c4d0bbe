import { RECEIVER_REPORT_INTERVAL_MS, receiverReportSchema, TRANSPORTS } from '@outboard/protocol';

import { KEYFRAME_REQUEST_INTERVAL_MS } from './KeyframeRequester';
import { CLOCK_OFFSET_MS, ReceiverFixture, ROUND_TRIP_MS } from './testing/ReceiverFixture';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('keyframe requests', () => {
  it('sends none until the decoder is ready', async () => {
    const fixture = new ReceiverFixture('tcp');

    await vi.advanceTimersByTimeAsync(2_000);

    expect(fixture.sendMessage).not.toHaveBeenCalled();
  });

  it('sends the first once the key is imported too', async () => {
    const fixture = new ReceiverFixture('tcp');

    fixture.decoder.listener.onKeyframeNeeded();
    expect(fixture.sendMessage).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(0);

    expect(fixture.sendMessage.mock.calls).toEqual([
      [{ type: 'keyframeRequest', ssrc: fixture.encryptor.ssrc }],
    ]);
  });

  it('repeats while a keyframe is received but not decoded', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');
    fixture.decoder.isStalled = true;
    fixture.decoder.listener.onKeyframeNeeded();

    await fixture.deliverFrames(fixture.createFrame({ isKeyframe: true }));
    await vi.advanceTimersByTimeAsync(2 * KEYFRAME_REQUEST_INTERVAL_MS);

    expect(fixture.keyframeRequestCount).toBe(3);
  });

  it('stops once a keyframe decodes', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');

    await vi.advanceTimersByTimeAsync(2_000);

    expect(fixture.keyframeRequestCount).toBe(0);
  });

  it('continues when a frame from before the request decodes late', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');
    fixture.decoder.listener.onKeyframeNeeded();

    fixture.decoder.listener.onFrameDecoded(0);
    await vi.advanceTimersByTimeAsync(KEYFRAME_REQUEST_INTERVAL_MS);

    expect(fixture.keyframeRequestCount).toBe(2);
  });

  it('sends one for a burst of decoder errors', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');

    fixture.decoder.listener.onError('first');
    fixture.decoder.listener.onError('second');

    expect(fixture.keyframeRequestCount).toBe(1);
  });
});

describe.each(TRANSPORTS)('frames over %s', (transport) => {
  let fixture: ReceiverFixture;

  beforeEach(async () => {
    fixture = await ReceiverFixture.startStreaming(transport);
  });

  it('submits the decrypted access unit', async () => {
    const data = new Uint8Array(5_000).map((_, offset) => offset % 251);

    await fixture.deliverFrames(fixture.createFrame({ data }));

    expect(fixture.decoder.accessUnits.at(-1)).toEqual({ data, frameIndex: 1, isKeyframe: false });
  });

  it("reports a frame's size and delays", async () => {
    const captureTimeMs = performance.now() + CLOCK_OFFSET_MS - 12;
    const frame = fixture.createFrame({ captureTimeMs, captureDelayMs: 5, isUnchanged: true });

    await fixture.deliverFrames(frame);

    expect(fixture.listener.onFrameReceived.mock.calls).toEqual([
      [{ byteCount: frame.bytes.length, captureDelayMs: 5, e2eDelayMs: 12, isUnchanged: true }],
    ]);
  });

  it('reports a negative delay as 0', async () => {
    await fixture.deliverFrames(fixture.createFrame({ captureTimeMs: 1e9 }));

    expect(fixture.listener.onFrameReceived.mock.lastCall?.[0].e2eDelayMs).toBe(0);
  });

  it('does not decode a replayed keyframe', async () => {
    const keyframe = fixture.createFrame({ isKeyframe: true });

    await fixture.deliverFrames(keyframe, fixture.createFrame(), keyframe);

    expect(fixture.decoder.frameIndices).toEqual([0, 1, 2]);
  });

  it('decodes nothing after a gap until a keyframe', async () => {
    fixture.createFrame();

    await fixture.deliverFrames(fixture.createFrame(), fixture.createFrame({ isKeyframe: true }));

    expect(fixture.decoder.frameIndices).toEqual([0, 3]);
  });

  it('counts the frames that a keyframe skips as dropped', async () => {
    fixture.createFrame();

    await fixture.deliverFrames(fixture.createFrame(), fixture.createFrame({ isKeyframe: true }));

    expect(fixture.listener.onFramesDropped.mock.calls).toEqual([[2]]);
  });

  it('decodes nothing after a decoder error until a keyframe', async () => {
    fixture.decoder.listener.onError('bad data');

    await fixture.deliverFrames(fixture.createFrame(), fixture.createFrame({ isKeyframe: true }));

    expect(fixture.decoder.frameIndices).toEqual([0, 2]);
  });

  it('does not decode a frame with any one byte altered', async () => {
    const { bytes, datagrams } = fixture.createFrame({ isKeyframe: true });
    const alterByte = (source: Uint8Array, offsetFromEnd: number) =>
      source.map((byte, offset) => (offset === source.length - offsetFromEnd ? byte ^ 1 : byte));

    for (let offsetFromEnd = 1; offsetFromEnd <= bytes.length; offsetFromEnd++) {
      await fixture.deliverFrames({
        bytes: alterByte(bytes, offsetFromEnd),
        datagrams: [alterByte(datagrams[0], offsetFromEnd)],
      });
    }
    expect(fixture.listener.onFrameReceived).not.toHaveBeenCalled();

    await fixture.deliverFrames({ bytes, datagrams });
    expect(fixture.decoder.frameIndices).toEqual([0, 1]);
  });

  it('does not count the frames of another stream as data', async () => {
    const otherFixture = new ReceiverFixture(transport);

    await otherFixture.deliverFrames(fixture.createFrame({ isKeyframe: true }));

    expect(otherFixture.receiver.hasReceivedData).toBe(false);
  });
});

describe('a gap on TCP', () => {
  it('causes a keyframe request within one report interval', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');
    fixture.createFrame();

    await fixture.deliverFrames(fixture.createFrame());
    await vi.advanceTimersByTimeAsync(RECEIVER_REPORT_INTERVAL_MS);

    expect(fixture.keyframeRequestCount).toBe(1);
  });
});

describe('receiver reports', () => {
  it('describe the newest received and decoded frames', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');
    const nowMs = performance.now();
    const frame = fixture.createFrame({ captureTimeMs: nowMs + CLOCK_OFFSET_MS - 12 });
    fixture.decoder.isStalled = true;

    await fixture.deliverFrames(frame);
    await vi.advanceTimersByTimeAsync(RECEIVER_REPORT_INTERVAL_MS);

    expect(fixture.listMessages('receiverReport')).toEqual([
      {
        type: 'receiverReport',
        ssrc: fixture.encryptor.ssrc,
        receivedFrameIndex: 1,
        decodedFrameIndex: 0,
        delayMs: 12,
        pingRoundTripMs: ROUND_TRIP_MS,
        receivedByteCount: 2 * frame.bytes.length,
        lastByteTimeMs: nowMs,
        frameTimeMs: nowMs,
        reportTimeMs: nowMs + RECEIVER_REPORT_INTERVAL_MS,
      },
    ]);
  });

  it('are valid before any frame is complete', async () => {
    const fixture = new ReceiverFixture('rtp');
    const { datagrams } = fixture.createFrame({ data: new Uint8Array(5_000) });

    await fixture.deliverDatagrams(datagrams.slice(0, 1));
    await vi.advanceTimersByTimeAsync(RECEIVER_REPORT_INTERVAL_MS);

    const [report] = fixture.listMessages('receiverReport');
    expect(receiverReportSchema.parse(report).receivedFrameIndex).toBeNull();
  });

  it('pause while nothing arrives', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');

    await vi.advanceTimersByTimeAsync(1_000);

    expect(fixture.listMessages('receiverReport')).toEqual([]);
  });

  it('resume when a frame decodes late', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');

    fixture.decoder.listener.onFrameDecoded(0);
    await vi.advanceTimersByTimeAsync(1_000);

    expect(fixture.listMessages('receiverReport')).toHaveLength(1);
  });
});

describe('a key that cannot be imported', () => {
  it('is reported as a decoder error', async () => {
    const crypto = { createFrameDecryptor: () => Promise.reject(new Error('unsupported')) };
    const fixture = new ReceiverFixture('tcp', crypto);

    await vi.advanceTimersByTimeAsync(0);

    expect(fixture.listener.onDecoderError).toHaveBeenCalledWith(
      'Cannot import mediaKey: Error: unsupported',
    );
  });
});

describe('close', () => {
  it('leaves no timer, even if the key and the decoder become ready afterwards', async () => {
    const fixture = new ReceiverFixture('rtp');

    fixture.receiver.close();
    fixture.decoder.listener.onKeyframeNeeded();
    await vi.advanceTimersByTimeAsync(0);

    expect(vi.getTimerCount()).toBe(0);
  });

  it('discards a frame that is being decrypted', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');

    fixture.receiver.receiveFrame(fixture.createFrame().bytes);
    fixture.receiver.close();
    await vi.advanceTimersByTimeAsync(0);

    expect(fixture.listener.onFrameReceived).not.toHaveBeenCalled();
  });

  it('stops the callbacks from the decoder', async () => {
    const fixture = await ReceiverFixture.startStreaming('tcp');

    fixture.receiver.close();
    fixture.decoder.listener.onFrameDecoded(0);
    fixture.decoder.listener.onError('late');

    expect(fixture.listener.onFrameDecoded).not.toHaveBeenCalled();
    expect(fixture.listener.onDecoderError).not.toHaveBeenCalled();
  });
});
