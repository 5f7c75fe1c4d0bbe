import { createCanvas } from '@napi-rs/canvas';
import type { Rectangle, Size } from '@outboard/protocol';
import { AV_PIX_FMT_RGB0 } from 'node-av/constants';
import { Frame } from 'node-av/lib';

import { getBoundingBox, intersectRectangles } from '../../desktop/src/platforms/linux/rectangles';
import type { Capture, CaptureOptions } from '../../desktop/src/platforms/platform';
import { drawScene } from './drawScene';
import type { Scene } from './Scene';

const BYTES_PER_PIXEL = 4;

/** Draws the changed part of `scene` whenever a frame is read. */
export function openSceneCapture(
  scene: Scene,
  pixelSize: Size,
  { fps, onChange, isStill }: CaptureOptions & { isStill: boolean },
): Capture {
  const scale = pixelSize.width / scene.size.width;
  const bounds = { x: 0, y: 0, ...pixelSize };
  const bytesPerRow = pixelSize.width * BYTES_PER_PIXEL;
  const pixels = Buffer.alloc(bytesPerRow * pixelSize.height);
  const frame = Frame.fromVideoBuffer(pixels, { ...pixelSize, format: AV_PIX_FMT_RGB0 });
  const startTimeMs = performance.now();
  let pendingRegion: Rectangle | undefined;

  const addChangedRegion = ({ x, y, width, height }: Rectangle): void => {
    const region = intersectRectangles(bounds, {
      x: Math.floor(x * scale) - 1,
      y: Math.floor(y * scale) - 1,
      width: Math.ceil(width * scale) + 3,
      height: Math.ceil(height * scale) + 3,
    });
    if (!region) return;
    pendingRegion = getBoundingBox(pendingRegion ?? region, region);
    onChange();
  };

  const drawRegion = (region: Rectangle, timeMs: number): void => {
    const { x, y, width, height } = region;
    // Reading back a canvas takes time for its whole area, so each region gets its own.
    const canvas = createCanvas(width, height);
    const context = canvas.getContext('2d');
    context.setTransform(scale, 0, 0, scale, -x, -y);
    drawScene(context, scene, timeMs);
    const data = canvas.data();
    const regionRowLength = width * BYTES_PER_PIXEL;
    for (let row = 0; row < height; row++) {
      const rowPixels = data.subarray(row * regionRowLength, (row + 1) * regionRowLength);
      pixels.set(rowPixels, (y + row) * bytesPerRow + x * BYTES_PER_PIXEL);
    }
  };

  scene.listeners.add(addChangedRegion);
  scene.invalidateRegion();
  const animationTimer = isStill
    ? undefined
    : setInterval(() => scene.invalidateAnimations(), 1000 / fps);

  return {
    async readFrame() {
      const captureTimeMs = performance.now();
      const changedRegion = pendingRegion;
      pendingRegion = undefined;
      if (changedRegion) drawRegion(changedRegion, isStill ? 0 : captureTimeMs - startTimeMs);
      return { frame, captureTimeMs, changedRegion };
    },
    async close() {
      clearInterval(animationTimer);
      scene.listeners.delete(addChangedRegion);
      frame.free();
    },
  };
}
