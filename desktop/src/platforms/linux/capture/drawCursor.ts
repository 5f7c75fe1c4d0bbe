import type { Rectangle } from '@outboard/protocol';

import { getBottom, getRight, intersectRectangles } from '../rectangles';
import { BYTES_PER_PIXEL, type CursorImage } from './screenSource';

/** The unpadded BGR0 rows of the screen area `bounds`. */
export interface Bitmap {
  bounds: Rectangle;
  pixels: Buffer;
}

export interface Cursor {
  image: CursorImage;
  bounds: Rectangle;
}

/** Blends the part of `cursor` that lies within `clipArea` over `target`. */
export function drawCursor({ image, bounds }: Cursor, clipArea: Rectangle, target: Bitmap): void {
  const area = intersectRectangles(bounds, clipArea);
  if (!area) return;
  for (let y = area.y; y < getBottom(area); y++) {
    for (let x = area.x; x < getRight(area); x++) {
      const argb = image.pixels[(y - bounds.y) * image.width + (x - bounds.x)]!;
      const transparency = 1 - (argb >>> 24) / 255;
      const pixelIndex = (y - target.bounds.y) * target.bounds.width + (x - target.bounds.x);
      const offset = pixelIndex * BYTES_PER_PIXEL;
      for (let channel = 0; channel < 3; channel++) {
        const foreground = (argb >>> (8 * channel)) & 0xff;
        const background = Math.round(target.pixels[offset + channel]! * transparency);
        target.pixels[offset + channel] = Math.min(255, foreground + background);
      }
    }
  }
}
