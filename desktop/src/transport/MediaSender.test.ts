import { decodeFrameHeader, type ReceiverReport } from '@outboard/protocol';
import fc from 'fast-check';

import { MIN_BITRATE } from './BitrateController';
import { MAX_TCP_IN_FLIGHT_BYTES, MediaSender } from './MediaSender';

const MAX_BITRATE = 20_000_000;

let sender: MediaSender;
let sentFrames: Uint8Array[];

function sendFrame(byteCount = 100, captureTimeMs = performance.now()) {
  const data = new Uint8Array(byteCount);
  sender.sendFrame({ data, captureTimeMs, isKeyframe: false, isUnchanged: false });
}

function sendReport(frameIndex: number | null, fields: Partial<ReceiverReport> = {}) {
  const nowMs = performance.now();
  sender.handleReport({
    type: 'receiverReport',
    ssrc: sender.ssrc,
    receivedFrameIndex: frameIndex,
    decodedFrameIndex: frameIndex,
    delayMs: 0,
    pingRoundTripMs: 0,
    receivedByteCount: 0,
    lastByteTimeMs: nowMs,
    frameTimeMs: nowMs,
    reportTimeMs: nowMs,
    ...fields,
  });
}

beforeEach(() => {
  vi.useFakeTimers();
  sentFrames = [];
  sender = new MediaSender(
    { transport: 'tcp', sendFrame: (frame) => sentFrames.push(frame) },
    MAX_BITRATE,
  );
});
afterEach(() => vi.useRealTimers());

describe('sending', () => {
  it('writes the time since capture into the header', () => {
    sendFrame(100, performance.now() - 7);

    expect(decodeFrameHeader(sentFrames[0]).captureDelayMs).toBe(7);
  });

  it('counts frames and bytes, and keeps the reported delay', () => {
    sendFrame(100);
    sendFrame(200);
    sendReport(1, { delayMs: 12 });

    expect(sender.getCounters()).toEqual({
      sentFrameCount: 2,
      sentByteCount: sentFrames[0].length + sentFrames[1].length,
      delayMs: 12,
    });
  });

  it('sends nothing after close', () => {
    sender.close();

    sendFrame();

    expect(sentFrames).toEqual([]);
  });

  it('stops writing to a tablet that stops reading', () => {
    for (let frameIndex = 0; frameIndex < 600; frameIndex++) sendFrame(40_000);

    expect(sender.getCounters().sentByteCount).toBeLessThanOrEqual(MAX_TCP_IN_FLIGHT_BYTES);
  });

  it('writes again once that tablet has read everything', () => {
    for (let frameIndex = 0; frameIndex < 600; frameIndex++) sendFrame(40_000);
    sendReport(sentFrames.length - 1);

    sendFrame(40_000);

    expect(decodeFrameHeader(sentFrames.at(-1)!).frameIndex).toBe(600);
  });
});

describe('backpressure', () => {
  it('is absent while nothing is in flight', () => {
    sendFrame();
    sendReport(0);

    vi.advanceTimersByTime(10_000);

    expect(sender.isCongested()).toBe(false);
  });

  it('tolerates one missing report', () => {
    sendFrame();

    vi.advanceTimersByTime(120);

    expect(sender.isCongested()).toBe(false);
  });

  it('tolerates a retransmission timeout of the control connection on RTP', () => {
    const datagramChannel = { send() {}, setListener() {}, close() {} };
    sender = new MediaSender({ transport: 'rtp', datagramChannel }, MAX_BITRATE);
    sendFrame();

    vi.advanceTimersByTime(330);

    expect(sender.isCongested()).toBe(false);
  });

  it('begins when reports stop', () => {
    sendFrame();

    vi.advanceTimersByTime(200);

    expect(sender.isCongested()).toBe(true);
  });

  it('begins when a report shows an overdue frame', () => {
    sendFrame();
    vi.advanceTimersByTime(50);

    sendReport(null);

    expect(sender.isCongested()).toBe(true);
  });

  it('does not count the round trip of the idle link as overdue', () => {
    sendFrame();
    vi.advanceTimersByTime(100);

    sendReport(null, { pingRoundTripMs: 90 });

    expect(sender.isCongested()).toBe(false);
  });

  it('does not count the delay of a report as overdue', () => {
    sendReport(null);
    sendFrame();
    const reportTimeMs = performance.now();
    vi.advanceTimersByTime(100);

    sendReport(null, { reportTimeMs });

    expect(sender.isCongested()).toBe(false);
  });

  it('begins when the decoder falls behind', () => {
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) sendFrame();

    sendReport(9, { decodedFrameIndex: 1 });

    expect(sender.isCongested()).toBe(true);
  });

  it('calls the drain listener once when it ends', () => {
    const onDrain = vi.fn();
    sender.setDrainListener(onDrain);
    sendFrame();
    vi.advanceTimersByTime(200);

    sendReport(0);
    sendReport(0);

    expect(onDrain).toHaveBeenCalledOnce();
  });

  it('is not ended by a report of another stream', () => {
    sendFrame();
    vi.advanceTimersByTime(200);

    sendReport(0, { ssrc: sender.ssrc + 1 });

    expect(sender.isCongested()).toBe(true);
  });
});

describe('target bitrate', () => {
  it('stays within its limits for any valid reports', () => {
    const timeArbitrary = fc.double({ min: 0, max: Number.MAX_SAFE_INTEGER, noNaN: true });
    const fieldsArbitrary = fc.record({
      pingRoundTripMs: timeArbitrary,
      receivedByteCount: fc.maxSafeNat(),
      lastByteTimeMs: timeArbitrary,
      frameTimeMs: timeArbitrary,
      reportTimeMs: timeArbitrary,
    });
    const property = fc.property(fc.nat(5), fieldsArbitrary, (lagFrameCount, fields) => {
      sendFrame(40_000);
      vi.advanceTimersByTime(50);

      sendReport(Math.max(0, sentFrames.length - lagFrameCount), fields);

      expect(sender.getTargetBitrate()).toBeGreaterThanOrEqual(MIN_BITRATE);
      expect(sender.getTargetBitrate()).toBeLessThanOrEqual(MAX_BITRATE);
    });

    fc.assert(property, { seed: 1 });
  });
});
