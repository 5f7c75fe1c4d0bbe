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
  /** The captured display as unpadded BGR0 rows. Valid until `close`. */
  readonly pixels: Buffer;
  /** `onReadable` is called when `readEvent` may have an event, but not during `readRows`. */
  watchEvents(onReadable: () => void): void;
  unwatchEvents(): void;
  /** Returns undefined when no event is waiting. Any other method may leave events waiting. */
  readEvent(): ScreenEvent | undefined;
  /**
   * Updates `rows`, which span the display's width, in `pixels`. An area is reported as damaged at
   * most once between calls. Only `unwatchEvents` may be called until the promise settles.
   */
  readRows(rows: Rectangle): Promise<void>;
  getPointerPosition(): Point;
  getCursorImage(): CursorImage | undefined;
  listDisplays(): Display[];
  close(): void;
}
