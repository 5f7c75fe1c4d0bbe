import type { Point, Rectangle } from '@outboard/protocol';

import type { Display } from '../../platform';
import {
  BYTES_PER_PIXEL,
  type CursorImage,
  type ScreenEvent,
  type ScreenSource,
} from '../capture/screenSource';

/** A screen of one grey level. */
export class FakeScreenSource implements ScreenSource {
  readonly pixels: Buffer;
  readonly readRequests: Rectangle[] = [];
  displays: Display[];
  greyLevel = 100;
  pointerPosition: Point = { x: 0, y: 0 };
  cursorImage: CursorImage | undefined;
  /** `readRows` settles with this promise. */
  readCompletion = Promise.resolve();
  isClosed = false;
  private readonly events: ScreenEvent[] = [];
  private onReadable: (() => void) | undefined;

  constructor(private readonly display: Display) {
    this.displays = [display];
    this.pixels = Buffer.alloc(display.bounds.width * display.bounds.height * BYTES_PER_PIXEL);
  }

  emitEvent(event: ScreenEvent): void {
    this.events.push(event);
    this.onReadable?.();
  }

  watchEvents(onReadable: () => void): void {
    this.onReadable = onReadable;
  }

  unwatchEvents(): void {
    this.onReadable = undefined;
  }

  readEvent(): ScreenEvent | undefined {
    return this.events.shift();
  }

  async readRows(rows: Rectangle): Promise<void> {
    this.readRequests.push(rows);
    await this.readCompletion;
    const bytesPerRow = rows.width * BYTES_PER_PIXEL;
    const start = (rows.y - this.display.bounds.y) * bytesPerRow;
    this.pixels.fill(this.greyLevel, start, start + rows.height * bytesPerRow);
  }

  getPointerPosition(): Point {
    return this.pointerPosition;
  }

  getCursorImage(): CursorImage | undefined {
    return this.cursorImage;
  }

  listDisplays(): Display[] {
    return this.displays;
  }

  close(): void {
    this.isClosed = true;
  }
}
