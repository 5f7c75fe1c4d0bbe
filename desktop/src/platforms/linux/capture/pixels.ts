import type { Rectangle } from '@outboard/protocol';

import { getBottom, getRight, intersectRectangles } from '../rectangles';
import { BYTES_PER_PIXEL, type CursorImage } from './screenSource';

/** The BGR0 pixels of the screen area `bounds`. */
export interface Bitmap {
  bounds: Rectangle;
  pixels: Buffer;
  bytesPerRow: number;
}

export interface Cursor {
  image: CursorImage;
  bounds: Rectangle;
}

function getByteOffset({ bounds, bytesPerRow }: Bitmap, x: number, y: number): number {
  return (y - bounds.y) * bytesPerRow + (x - bounds.x) * BYTES_PER_PIXEL;
}

/** Copies the unpadded rows `pixels` to `area` of `target`. */
export function copyPixels(pixels: Buffer, area: Rectangle, target: Bitmap): void {
  const bytesPerRow = area.width * BYTES_PER_PIXEL;
  const targetOffset = getByteOffset(target, area.x, area.y);
  if (bytesPerRow === target.bytesPerRow) {
    pixels.copy(target.pixels, targetOffset, 0, area.height * bytesPerRow);
    return;
  }
  for (let row = 0; row < area.height; row++) {
    const start = row * bytesPerRow;
    pixels.copy(target.pixels, targetOffset + row * target.bytesPerRow, start, start + bytesPerRow);
  }
}

/** Blends the part of `cursor` that lies within `clipArea` over `target`. */
export function drawCursor({ image, bounds }: Cursor, clipArea: Rectangle, target: Bitmap): void {
  const area = intersectRectangles(bounds, clipArea);
  if (!area) return;
  for (let y = area.y; y < getBottom(area); y++) {
    for (let x = area.x; x < getRight(area); x++) {
      const argb = image.pixels[(y - bounds.y) * image.width + (x - bounds.x)]!;
      const transparency = 1 - (argb >>> 24) / 255;
      const offset = getByteOffset(target, x, y);
      for (let channel = 0; channel < 3; channel++) {
        const foreground = (argb >>> (8 * channel)) & 0xff;
        const background = Math.round(target.pixels[offset + channel]! * transparency);
        target.pixels[offset + channel] = Math.min(255, foreground + background);
      }
    }
  }
}
