import type { Point, Size } from '@outboard/protocol';

import type { Display } from '../platforms/platform';

function clampCoordinate(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

/**
 * Keeps the pointer's position on one display, and converts between the picture's coordinates and
 * the global ones of InputDevice.
 */
export class PointerMapper {
  /** In the display's pixels. Fractions are kept, so that slow relative moves add up. */
  private pixel: Point;

  /** `previous` carries the position over from an earlier stream. Without it, it is the centre. */
  constructor(
    private readonly display: Display,
    private readonly pictureSize: Size,
    previous: PointerMapper | null,
  ) {
    const { width, height } = display.pixelSize;
    this.pixel = { x: width / 2, y: height / 2 };
    if (previous?.display.id === display.id) this.setPixel(previous.pixel);
  }

  getGlobalPosition(): Point {
    const { bounds, pixelSize } = this.display;
    return {
      x: bounds.x + (Math.floor(this.pixel.x) * bounds.width) / pixelSize.width,
      y: bounds.y + (Math.floor(this.pixel.y) * bounds.height) / pixelSize.height,
    };
  }

  isOnDisplay({ x, y }: Point): boolean {
    const { bounds } = this.display;
    return (
      x >= bounds.x && x < bounds.x + bounds.width && y >= bounds.y && y < bounds.y + bounds.height
    );
  }

  setGlobalPosition({ x, y }: Point): void {
    const { bounds, pixelSize } = this.display;
    this.setPixel({
      x: ((x - bounds.x) * pixelSize.width) / bounds.width,
      y: ((y - bounds.y) * pixelSize.height) / bounds.height,
    });
  }

  setNormalizedPosition({ x, y }: Point): void {
    const { width, height } = this.display.pixelSize;
    this.setPixel({ x: x * width, y: y * height });
  }

  /** `dx` and `dy` are in pixels of the picture. The position stops at the display's edges. */
  moveBy(dx: number, dy: number): void {
    const { width, height } = this.display.pixelSize;
    this.setPixel({
      x: this.pixel.x + (dx * width) / this.pictureSize.width,
      y: this.pixel.y + (dy * height) / this.pictureSize.height,
    });
  }

  /** Converts a distance in pixels of the picture to the units of `Display.bounds`. */
  toGlobalDistance(dx: number, dy: number): Point {
    const { width, height } = this.display.bounds;
    return { x: (dx * width) / this.pictureSize.width, y: (dy * height) / this.pictureSize.height };
  }

  private setPixel({ x, y }: Point): void {
    const { width, height } = this.display.pixelSize;
    this.pixel = { x: clampCoordinate(x, width - 1), y: clampCoordinate(y, height - 1) };
  }
}
