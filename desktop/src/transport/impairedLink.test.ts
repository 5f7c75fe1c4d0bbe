/** The sender and the receiver together. All times are simulated, so the results are exact. */
import { TRANSPORTS } from '@outboard/protocol';

import { MAX_BITRATE, type SimulatedFrame, SimulatedStream } from './testing/SimulatedStream';

const CLEAN_LINK = { oneWayDelayMs: 3 };
const FAST_LINK = { ...CLEAN_LINK, bitrate: 40e6, queueBytes: 64 * 1024 };
const SLOW_LINK = { ...FAST_LINK, bitrate: 5e6 };

/** A skipped or undecoded frame counts as infinitely late. */
const listDelays = (frames: SimulatedFrame[]) => frames.map(({ delayMs }) => delayMs ?? Infinity);
const listBitrates = (frames: SimulatedFrame[]) => frames.map((frame) => frame.targetBitrate);

/** Returns the frames of the next `durationMs`, after the last of them has had time to arrive. */
async function measureFrames(stream: SimulatedStream, durationMs: number) {
  const frames = await stream.run(durationMs);
  await stream.run(200);
  return frames;
}

async function startStream(...args: ConstructorParameters<typeof SimulatedStream>) {
  const stream = new SimulatedStream(...args);
  await stream.run(300);
  return stream;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('RTP with 2% loss', () => {
  const LOSSY_LINK = { ...CLEAN_LINK, lossProbability: 0.02 };

  it('decodes every frame, at the full bitrate and with no keyframe', async () => {
    const frames = await measureFrames(await startStream('rtp', LOSSY_LINK), 2_000);

    const isIntact = (frame: SimulatedFrame) =>
      frame.delayMs !== null && !frame.isKeyframe && frame.targetBitrate === MAX_BITRATE;
    expect(frames.filter((frame) => !isIntact(frame))).toEqual([]);
  });

  it.each([
    ['full-size', null],
    ['single-packet', 200],
  ])('adds at most 20 ms to the 95th percentile of %s frames', async (_, frameBytes) => {
    const stream = await startStream('rtp', LOSSY_LINK);
    stream.frameBytes = frameBytes;

    const delays = listDelays(await measureFrames(stream, 2_000)).sort((a, b) => a - b);

    expect(delays[Math.floor(delays.length * 0.95)]).toBeLessThanOrEqual(23);
  });
});

describe('RTP with an outage', () => {
  it.each([50, 300, 1_500])('resumes within 600 ms after %i ms of total loss', async (outageMs) => {
    const stream = await startStream('rtp', CLEAN_LINK);
    stream.setConditions({ ...CLEAN_LINK, lossProbability: 1 });
    await stream.run(outageMs);

    stream.setConditions(CLEAN_LINK);
    await stream.run(600);

    expect(Math.max(...listDelays(await measureFrames(stream, 300)))).toBeLessThan(10);
  });
});

describe.each(TRANSPORTS)('%s with 75 ms stalls twice a second', (transport) => {
  const STALLING_LINK = { ...CLEAN_LINK, bitrate: 100e6, stall: { durationMs: 75, periodMs: 500 } };

  it('is within 10 ms of the clean delay 100 ms after each stall', async () => {
    const frames = await measureFrames(await startStream(transport, STALLING_LINK), 2_000);

    const laterFrames = frames.filter(({ captureTimeMs }) => {
      const phaseMs = captureTimeMs % 500;
      return phaseMs >= 175 && phaseMs < 490;
    });
    expect(Math.max(...listDelays(laterFrames))).toBeLessThanOrEqual(13);
  });

  it('keeps its bitrate and needs no keyframe', async () => {
    const frames = await measureFrames(await startStream(transport, STALLING_LINK), 2_000);

    expect(Math.min(...listBitrates(frames))).toBe(MAX_BITRATE);
    expect(frames.filter(({ isKeyframe }) => isKeyframe)).toEqual([]);
  });

  it('keeps its bitrate when longer stalls delay a nearly still screen', async () => {
    const stall = { durationMs: 300, periodMs: 500 };
    const stream = await startStream(transport, CLEAN_LINK);
    stream.frameBytes = 200;
    await stream.run(100);

    stream.setConditions({ ...STALLING_LINK, stall });

    expect(Math.min(...listBitrates(await stream.run(2_000)))).toBe(MAX_BITRATE);
  });
});

describe.each(TRANSPORTS)('%s on a link that drops from 40 to 5 Mbps', (transport) => {
  async function startSlowStream(seed = 1) {
    const stream = await startStream(transport, FAST_LINK, seed);
    stream.setConditions(SLOW_LINK);
    await stream.run(1_000);
    return stream;
  }

  it.each([1, 2, 3])('has a delay under 100 ms again within 1 s (seed %i)', async (seed) => {
    const frames = await measureFrames(await startSlowStream(seed), 1_000);

    expect(Math.max(...listDelays(frames))).toBeLessThan(100);
  });

  it('holds one bitrate that uses most of the link, longer than the baseline window', async () => {
    const stream = await startSlowStream();

    const bitrates = listBitrates(await stream.run(35_000));

    expect(Math.min(...bitrates)).toBeGreaterThan(3.5e6);
    expect(Math.max(...bitrates)).toBeLessThan(4.5e6);
  });

  it('returns to the full bitrate within 2 s of the link, without a decrease', async () => {
    const stream = await startSlowStream();

    stream.setConditions(FAST_LINK);
    const bitrates = listBitrates(await stream.run(2_000));

    expect(bitrates).toEqual(bitrates.toSorted((a, b) => a - b));
    expect(bitrates.at(-1)).toBe(MAX_BITRATE);
  });
});
