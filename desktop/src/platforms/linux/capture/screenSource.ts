import type { Point, Rectangle, Size } from '@outboard/protocol';

import type { Display } from '../../platform';

export const BYTES_PER_PIXEL = 4;

export type ScreenEvent =
  | { type: 'damage'; area: Rectangle }
  | { type: 'pointerMove' }
  | { type: 'cursorChange' }
  | { type: 'layoutChange' };

export interface CursorImage extends Size {
  hotspot: Point;
  /** Premultiplied ARGB, row by row. */
  pixels: number[];
}

/** What a capture needs of the X server, in screen coordinates. Throws once the server is gone. */
export interface ScreenSource {
  /** `onReadable` is called when `readEvent` may have an event, but not during `readPixels`. */
  watchEvents(onReadable: () => void): void;
  unwatchEvents(): void;
  /** Returns undefined when no event is waiting. Any other method may leave events waiting. */
  readEvent(): ScreenEvent | undefined;
  /**
   * Returns unpadded BGR0 rows, valid until the next call. An area is reported as damaged at most
   * once between calls. No other method may be called until the promise settles.
   */
  readPixels(area: Rectangle): Promise<Buffer>;
  getPointerPosition(): Point;
  getCursorImage(): CursorImage | undefined;
  listDisplays(): Display[];
  close(): void;
}
