import { CodecContext } from 'node-av/lib';

import { X264 } from './encoderCandidates';
import { EncoderChain } from './EncoderChain';
import { FrameConverter } from './FrameConverter';
import { ABSENT_ENCODER, LATE_ENCODER, UNOPENABLE_ENCODER } from './testing/faultyEncoders';
import { createRgbFrame, fillWithNoise } from './testing/pictures';
import { VideoEncoder } from './VideoEncoder';

const SETTINGS = { size: { width: 320, height: 192 }, fps: 60, bitrate: 4_000_000 };
const FIXED_BITRATE_ENCODER = { ...X264, bitrateChange: 'reopen' };

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** `encodeFrames` encodes new noise in each frame. The first keyframe is already out. */
async function openChain(candidates) {
  const chain = await EncoderChain.open(candidates, SETTINGS);
  const converter = new FrameConverter(SETTINGS.size, X264.pixelFormat);
  const frame = createRgbFrame(SETTINGS.size);
  onTestFinished(() => {
    chain.close();
    converter.close();
  });
  let seed = 1;
  async function encodeFrames(count, bitrate) {
    const frames = [];
    for (let index = 0; index < count; index++) {
      fillWithNoise(frame, seed++);
      await converter.convertFrame({ frame });
      const frameInfo = { captureTimeMs: 0, isKeyframe: false, isUnchanged: false };
      frames.push(...(await chain.encodeFrame(converter.picture, frameInfo, bitrate)));
    }
    return frames;
  }
  await encodeFrames(1, SETTINGS.bitrate);
  return { chain, encodeFrames };
}

test('candidates that do not open are passed over', async () => {
  const { chain } = await openChain([ABSENT_ENCODER, UNOPENABLE_ENCODER, X264]);
  expect(chain.candidate).toBe(X264);
});

test('the error names each candidate and its failure', async () => {
  await expect(EncoderChain.open([ABSENT_ENCODER, UNOPENABLE_ENCODER], SETTINGS)).rejects.toThrow(
    /h264_absent: not included.*libx264: option unknown-option/,
  );
});

test('a frame on which the encoder fails becomes a keyframe of the next', async () => {
  const { chain, encodeFrames } = await openChain([FIXED_BITRATE_ENCODER, X264]);
  vi.spyOn(VideoEncoder.prototype, 'encodeFrame').mockRejectedValueOnce(new Error('device lost'));

  expect(await encodeFrames(1, SETTINGS.bitrate)).toMatchObject([{ isKeyframe: true }]);
  expect(chain.candidate).toBe(X264);
});

test('an encoder that hangs gives way to the next', async () => {
  const { chain, encodeFrames } = await openChain([FIXED_BITRATE_ENCODER, X264]);
  vi.spyOn(CodecContext.prototype, 'sendFrame').mockImplementationOnce(() => {
    queueMicrotask(() => vi.advanceTimersByTime(5_000));
    return new Promise(() => {});
  });

  await encodeFrames(1, SETTINGS.bitrate);

  expect(chain.candidate).toBe(X264);
});

test('x264 follows a lower bitrate without a keyframe', async () => {
  const { encodeFrames } = await openChain([X264]);

  const frames = await encodeFrames(60, 1_000_000);

  const bitCount = frames.reduce((sum, { data }) => sum + data.length * 8, 0);
  expect(bitCount).toBeLessThan(1_100_000);
  expect(frames.some(({ isKeyframe }) => isKeyframe)).toBe(false);
});

test.each([
  { ageMs: 500, bitrate: 2_000_000, isReopened: true },
  { ageMs: 100, bitrate: 2_000_000, isReopened: false },
  { ageMs: 5_000, bitrate: 8_000_000, isReopened: true },
  { ageMs: 1_000, bitrate: 8_000_000, isReopened: false },
  { ageMs: 60_000, bitrate: 3_600_000, isReopened: false },
  { ageMs: 60_000, bitrate: 4_400_000, isReopened: false },
])(
  'an encoder fixed at 4 Mbps, asked for $bitrate after $ageMs ms, is reopened: $isReopened',
  async ({ ageMs, bitrate, isReopened }) => {
    const { encodeFrames } = await openChain([FIXED_BITRATE_ENCODER]);
    vi.advanceTimersByTime(ageMs);

    expect(await encodeFrames(1, bitrate)).toMatchObject([{ isKeyframe: isReopened }]);
  },
);

test('an encoder that inserts a keyframe for a new bitrate gets few changes', async () => {
  const { encodeFrames } = await openChain([{ ...X264, bitrateChange: 'keyframe' }]);
  const setBitrate = vi.spyOn(VideoEncoder.prototype, 'setBitrate');
  vi.advanceTimersByTime(500);

  for (const bitrate of [3_900_000, 2_000_000, 1_000_000]) await encodeFrames(1, bitrate);

  expect(setBitrate.mock.calls).toEqual([[2_000_000]]);
});

test('an encoder that has fallen behind is reopened', async () => {
  const { encodeFrames } = await openChain([X264]);
  vi.spyOn(VideoEncoder.prototype, 'backlogFrameCount', 'get').mockReturnValue(2);
  vi.advanceTimersByTime(5_000);

  expect(await encodeFrames(1, SETTINGS.bitrate)).toMatchObject([{ isKeyframe: true }]);
});

test('an encoder that is always equally late is not reopened', async () => {
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['performance'] });
  const { encodeFrames } = await openChain([LATE_ENCODER]);
  await encodeFrames(4, SETTINGS.bitrate);
  vi.advanceTimersByTime(5_000);

  expect(await encodeFrames(1, SETTINGS.bitrate)).toMatchObject([{ isKeyframe: false }]);
});
