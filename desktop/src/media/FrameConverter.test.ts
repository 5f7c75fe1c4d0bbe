import { AV_PIX_FMT_NV12, AV_PIX_FMT_YUV420P } from 'node-av/constants';

import { allocatePicture, getPlanes } from './ffmpeg';
import { FrameConverter } from './FrameConverter';
import { createRgbFrame, fillArea, fillWithNoise } from './testing/pictures';

/** Its rows are padded in memory. */
const SIZE = { width: 90, height: 600 };

async function createConverter(frame, pixelFormat = AV_PIX_FMT_NV12, size = SIZE) {
  const converter = new FrameConverter(size, pixelFormat);
  onTestFinished(() => converter.close());
  await converter.convertFrame({ frame });
  return converter;
}

function isSamePicture(first, second) {
  return first.toBuffer().equals(second.toBuffer());
}

describe.each([
  ['NV12', AV_PIX_FMT_NV12],
  ['YUV420P', AV_PIX_FMT_YUV420P],
])('to %s', (_, pixelFormat) => {
  test.each([
    { y: 0, height: 1 },
    { y: 101, height: 63 },
    { y: 101, height: 64 },
    { y: 200, height: 400 },
    { y: 599, height: 1 },
    { y: 1, height: 598 },
  ])('converting the changed rows %j gives the picture of a whole conversion', async (rows) => {
    const frame = createRgbFrame(SIZE);
    fillWithNoise(frame);
    const converter = await createConverter(frame, pixelFormat);
    const changedRegion = { x: 7, width: 40, ...rows };
    fillArea(frame, changedRegion, [255, 40, 0]);

    const isChanged = await converter.convertFrame({ frame, changedRegion });

    const reference = await createConverter(frame, pixelFormat);
    expect(isChanged).toBe(true);
    expect(isSamePicture(converter.picture, reference.picture)).toBe(true);
  });
});

test('a changed region of a frame that is scaled down gives the picture of a whole conversion', async () => {
  const frame = createRgbFrame({ width: 181, height: 1201 });
  const converter = await createConverter(frame);
  const changedRegion = { x: 0, y: 1000, width: 50, height: 20 };
  fillArea(frame, changedRegion, [255, 255, 255]);

  await converter.convertFrame({ frame, changedRegion });

  expect(isSamePicture(converter.picture, (await createConverter(frame)).picture)).toBe(true);
});

test.each([
  ['no region', undefined],
  ['an empty region', { x: 0, y: 0, width: 0, height: 0 }],
  ['a region that was repainted the same', { x: 0, y: 10, width: 90, height: 10 }],
])('the same frame with %s is unchanged', async (_, changedRegion) => {
  const frame = createRgbFrame(SIZE);
  fillWithNoise(frame);
  const converter = await createConverter(frame);

  expect(await converter.convertFrame({ frame, changedRegion })).toBe(false);
});

test('a frame that is already NV12 keeps its levels', async () => {
  const frame = allocatePicture(SIZE, AV_PIX_FMT_NV12);
  getPlanes(frame).forEach((plane, index) => plane.fill(50 + 100 * index));

  expect(isSamePicture((await createConverter(frame)).picture, frame)).toBe(true);
});

test('a picture that an encoder still refers to is not overwritten', async () => {
  const frame = createRgbFrame(SIZE);
  const converter = await createConverter(frame);
  const heldPicture = converter.picture.clone();
  const expectedBytes = heldPicture.toBuffer();
  const changedRegion = { x: 0, y: 0, width: 50, height: 20 };
  fillArea(frame, changedRegion, [255, 255, 255]);

  await converter.convertFrame({ frame, changedRegion });

  expect(heldPicture.toBuffer().equals(expectedBytes)).toBe(true);
});
