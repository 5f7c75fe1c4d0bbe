import { fitSize } from '@outboard/protocol';
import {
  AVCOL_PRI_BT709,
  AVCOL_RANGE_MPEG,
  AVCOL_SPC_BT709,
  AVCOL_TRC_IEC61966_2_1,
} from 'node-av/constants';

import { PlatformError } from '../platforms/platform';
import { X264 } from './encoderCandidates';
import { openVideoPipeline } from './openVideoPipeline';
import { ABSENT_ENCODER, LATE_ENCODER, SILENT_ENCODER } from './testing/faultyEncoders';
import { createSink, openTestPipeline } from './testing/openTestPipeline';
import {
  convertToRgb,
  decodeFrames,
  fillArea,
  fillWithNoise,
  getColor,
  getColorError,
} from './testing/pictures';
import { SOFTWARE_X265 } from './testing/softwareX265';

const RED = [255, 0, 0];
const SQUARE = { x: 32, y: 32, width: 32, height: 32 };
const SQUARE_CENTER = { x: 48, y: 48 };
const encoders = [X264, SOFTWARE_X265];

describe.each(['h264', 'h265'])('%s colour', (codec) => {
  async function getLargestError(colors) {
    const stream = await openTestPipeline({
      codec,
      encoders,
      size: { width: colors.length * 32, height: 64 },
      drawSource: (source) =>
        colors.forEach((color, index) =>
          fillArea(source, { x: index * 32, y: 0, width: 32, height: 64 }, color),
        ),
    });
    await stream.startStream();
    const picture = stream.decodePicture();
    return Math.max(
      ...colors.map((color, index) =>
        getColorError(getColor(picture, { x: index * 32 + 16, y: 32 }), color),
      ),
    );
  }

  test('a grey ramp decodes within 3 levels', async () => {
    const greys = Array.from({ length: 52 }, (_, index) => Array(3).fill(index * 5));
    expect(await getLargestError(greys)).toBeLessThanOrEqual(3);
  });

  test.each([255, 191])('colour bars at level %i decode within 3 levels', async (level) => {
    const bars = Array.from({ length: 8 }, (_, bits) =>
      [4, 2, 1].map((bit) => (bits & bit ? level : 0)),
    );
    expect(await getLargestError(bars)).toBeLessThanOrEqual(3);
  });

  test('the bitstream is tagged as limited-range BT.709 with the sRGB transfer', async () => {
    const stream = await openTestPipeline({ codec, encoders });
    await stream.startStream();

    const { colorRange, colorSpace, colorPrimaries, colorTrc } = decodeFrames(codec, stream.frames);
    expect([colorRange, colorSpace, colorPrimaries, colorTrc]).toEqual([
      AVCOL_RANGE_MPEG,
      AVCOL_SPC_BT709,
      AVCOL_PRI_BT709,
      AVCOL_TRC_IEC61966_2_1,
    ]);
  });
});

describe('sizes', () => {
  const PANELS = [
    [2266, 1488],
    [2360, 1640],
    [2732, 2048],
    [2560, 1600],
    [1340, 800],
  ];
  const panelSizes = PANELS.flatMap(([long, short]) => [
    { width: long, height: short },
    { width: short, height: long },
  ]);
  const cases = [
    ...panelSizes.flatMap((panel) => [
      [panel, panel],
      [panel, fitSize(panel, { width: panel.width / 2, height: panel.height / 2 })],
    ]),
    ...[
      { width: 1365, height: 767 },
      { width: 5120, height: 1440 },
    ].map((source) => [source, fitSize(source, { width: 2360, height: 1640 })]),
  ];

  test.each(cases)(
    'a source of %j reaches the last pixel of a stream of %j',
    async (sourceSize, size) => {
      const corner = { x: sourceSize.width - 64, y: sourceSize.height - 64, width: 64, height: 64 };
      const stream = await openTestPipeline({
        sourceSize,
        size,
        drawSource: (source) => fillArea(source, corner, RED),
      });
      await stream.startStream();

      const picture = stream.decodePicture();
      expect({ width: picture.width, height: picture.height }).toEqual(size);
      expect(
        getColorError(getColor(picture, { x: size.width - 1, y: size.height - 1 }), RED),
      ).toBeLessThan(16);
    },
  );
});

describe('frames', () => {
  test.each([
    ['one that outputs at once', X264],
    ['one that outputs late', LATE_ENCODER],
  ])('the last change reaches the sink through an encoder, %s', async (_, encoder) => {
    const stream = await openTestPipeline({ encoders: [encoder] });
    await stream.startStream();

    fillArea(stream.source, SQUARE, RED);
    stream.capture.listeners.onChange();
    await stream.waitUntil(() => stream.frames.filter((frame) => !frame.isUnchanged).length === 2);

    expect(getColorError(getColor(stream.decodePicture(), SQUARE_CENTER), RED)).toBeLessThanOrEqual(
      3,
    );
  });

  test.each(['h264', 'h265'])('a requested %s keyframe decodes by itself', async (codec) => {
    const stream = await openTestPipeline({ codec, encoders });
    await stream.startStream();

    stream.pipeline.requestKeyframe();
    const keyframe = await stream.waitUntil(
      () => stream.frames.filter((frame) => frame.isKeyframe)[1],
    );

    expect(decodeFrames(codec, [keyframe]).width).toBe(320);
  });

  test('a wholly different picture causes no keyframe', async () => {
    const stream = await openTestPipeline();
    await stream.startStream();

    fillWithNoise(stream.source);
    stream.capture.listeners.onChange();
    const frame = await stream.waitUntil(
      () => stream.frames.filter((frame) => !frame.isUnchanged)[1],
    );

    expect(frame.isKeyframe).toBe(false);
  });

  test('a still picture that the first frame blurred becomes sharp', async () => {
    const stream = await openTestPipeline({ bitrate: 1_000_000, drawSource: fillWithNoise });
    const getRowError = (frames) => {
      const picture = convertToRgb(decodeFrames('h264', frames));
      const points = Array.from({ length: 320 }, (_, x) => ({ x, y: 100 }));
      return Math.max(
        ...points.map((point) =>
          getColorError(getColor(picture, point), getColor(stream.source, point)),
        ),
      );
    };
    await stream.startStream();

    await stream.waitUntil(() => getRowError(stream.frames) <= 6);

    expect(getRowError(stream.frames.slice(0, 1))).toBeGreaterThan(6);
  });

  test('closing twice closes the capture once', async () => {
    const stream = await openTestPipeline();
    stream.pipeline.requestKeyframe();

    await Promise.all([stream.pipeline.close(), stream.pipeline.close()]);

    expect(stream.capture.close).toHaveBeenCalledOnce();
  });

  test('a frame in progress at close is not sent', async () => {
    const stream = await openTestPipeline();
    stream.pipeline.requestKeyframe();

    await stream.pipeline.close();

    expect(stream.frames).toEqual([]);
  });
});

describe('failures', () => {
  function openWithCapture(openCapture) {
    const size = { width: 64, height: 64 };
    return openVideoPipeline({
      platform: { openCapture },
      display: {},
      encoders,
      codec: 'h264',
      size,
      fps: 60,
      sink: createSink(),
      onError: vi.fn(),
    });
  }

  test('a denied capture rejects with the platform error as its cause', async () => {
    const cause = new PlatformError('screen-recording-denied', 'denied');
    await expect(openWithCapture(() => Promise.reject(cause))).rejects.toMatchObject({
      reason: 'capture-denied',
      cause,
    });
  });

  test('a capture that stops while it opens rejects', async () => {
    const opening = openWithCapture(async (_, { onError }) => {
      onError(new Error('unplugged'));
      return { close: async () => {} };
    });
    await expect(opening).rejects.toMatchObject({ reason: 'capture-failed', message: 'unplugged' });
  });

  test('opening rejects when no encoder of the codec opens', async () => {
    await expect(
      openTestPipeline({ encoders: [ABSENT_ENCODER, SOFTWARE_X265] }),
    ).rejects.toMatchObject({ reason: 'encoder-failed' });
  });

  test('a capture that stops is reported once', async () => {
    const stream = await openTestPipeline();

    stream.capture.listeners.onError(new Error('unplugged'));
    stream.capture.listeners.onError(new Error('unplugged again'));

    expect(stream.onError.mock.calls).toMatchObject([[{ reason: 'capture-failed' }]]);
  });

  test('a failed read is reported as a capture failure', async () => {
    const stream = await openTestPipeline();
    stream.capture.readFrame.mockRejectedValue(new Error('unreadable'));

    stream.pipeline.requestKeyframe();
    const [error] = await stream.waitUntil(() => stream.onError.mock.lastCall);

    expect(error.reason).toBe('capture-failed');
  });

  test('an encoder without output gives way to the next', async () => {
    const stream = await openTestPipeline({ encoders: [SILENT_ENCODER, X264] });

    await stream.startStream();

    expect(stream.pipeline.encoder).toBe(X264);
    expect(stream.frames[0].isKeyframe).toBe(true);
  });

  test('the failure of the last encoder is reported', async () => {
    const stream = await openTestPipeline({ encoders: [SILENT_ENCODER] });

    stream.pipeline.requestKeyframe();
    const [error] = await stream.waitUntil(() => stream.onError.mock.lastCall);

    expect(error).toMatchObject({
      reason: 'encoder-failed',
      message: expect.stringContaining('no output'),
    });
  });
});
