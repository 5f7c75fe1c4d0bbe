import type { Rectangle } from '@outboard/protocol';
import { AV_PIX_FMT_BGR0 } from 'node-av/constants';
import { Frame } from 'node-av/lib';

import type { Capture, CapturedFrame, CaptureOptions, Display } from '../../platform';
import { getBoundingBox, intersectRectangles, isSameRectangle } from '../rectangles';
import { drawCursor, type Cursor } from './drawCursor';
import type { CursorImage, ScreenEvent, ScreenSource } from './screenSource';

/** Device motion raises an event, but a program that warps the pointer raises none. */
export const POINTER_POLL_INTERVAL_MS = 100;

const EMPTY_REGION: Rectangle = { x: 0, y: 0, width: 0, height: 0 };

/**
 * Keeps one frame equal to a display. The server reports each damaged area as it is drawn, and
 * `readFrame` fetches only the rows that those areas span, so a still screen costs nothing.
 */
export class X11Capture implements Capture {
  private readonly frame: Frame;
  private readonly pointerTimer: NodeJS.Timeout;
  private cursorImage: CursorImage | undefined;
  private cursor: Cursor | undefined;
  /** In screen coordinates: where `frame` is out of date. */
  private dirtyArea: Rectangle | undefined;
  private isChangeReported = false;
  private pendingRead: Promise<CapturedFrame> | undefined;
  private pendingClose: Promise<void> | undefined;
  private isStopped = false;

  /** Takes ownership of `source`, unless it throws. */
  constructor(
    private readonly source: ScreenSource,
    private readonly display: Display,
    private readonly options: CaptureOptions,
  ) {
    this.assertDisplayUnchanged();
    this.cursorImage = source.getCursorImage();
    // The frame points at the pixels, without a copy, and so shows every later read.
    this.frame = Frame.fromVideoBuffer(source.pixels, {
      ...display.pixelSize,
      format: AV_PIX_FMT_BGR0,
    });
    this.dirtyArea = display.bounds;
    source.watchEvents(() => this.checkForChanges());
    this.pointerTimer = setInterval(
      () => this.checkForChanges({ type: 'pointerMove' }),
      POINTER_POLL_INTERVAL_MS,
    );
    setImmediate(() => this.checkForChanges({ type: 'pointerMove' }));
  }

  async readFrame(): Promise<CapturedFrame> {
    if (this.isStopped) throw new Error('readFrame was called on a stopped capture');
    if (this.pendingRead) throw new Error('readFrame was called during another readFrame');
    try {
      this.pendingRead = this.updateFrame();
      return await this.pendingRead;
    } catch (error) {
      this.reportError(error);
      throw error;
    } finally {
      this.pendingRead = undefined;
      // Deferred, so that the caller receives this frame before it hears of the next.
      setImmediate(() => this.checkForChanges());
    }
  }

  close(): Promise<void> {
    this.pendingClose ??= this.releaseResources();
    return this.pendingClose;
  }

  private async releaseResources(): Promise<void> {
    this.stop();
    await Promise.allSettled([this.pendingRead]);
    this.frame.free();
    this.source.close();
  }

  private async updateFrame(): Promise<CapturedFrame> {
    this.handleWaitingEvents();
    const { frame, source, dirtyArea } = this;
    const { bounds } = this.display;
    const captureTimeMs = performance.now();
    this.dirtyArea = undefined;
    this.isChangeReported = false;
    if (!dirtyArea) return { frame, captureTimeMs, changedRegion: EMPTY_REGION };

    // The server writes unpadded rows, so only whole rows can land directly in the frame.
    const rows = { ...bounds, y: dirtyArea.y, height: dirtyArea.height };
    await source.readRows(rows);
    // The other rows already show the cursor, and blending it twice would darken it.
    if (this.cursor) drawCursor(this.cursor, rows, { bounds, pixels: source.pixels });
    return { frame, captureTimeMs, changedRegion: { ...rows, x: 0, y: rows.y - bounds.y } };
  }

  private checkForChanges(impliedEvent?: ScreenEvent): void {
    if (this.isStopped || this.pendingRead) return;
    try {
      if (impliedEvent) this.handleEvent(impliedEvent);
      this.handleWaitingEvents();
    } catch (error) {
      this.reportError(error);
      return;
    }
    if (!this.dirtyArea || this.isChangeReported) return;
    this.isChangeReported = true;
    this.options.onChange();
  }

  private handleWaitingEvents(): void {
    for (let event = this.source.readEvent(); event; event = this.source.readEvent()) {
      this.handleEvent(event);
    }
  }

  private handleEvent(event: ScreenEvent): void {
    switch (event.type) {
      case 'damage':
        return this.markDirty(event.area);
      case 'pointerMove':
        return this.updateCursor();
      case 'cursorChange':
        this.cursorImage = this.source.getCursorImage();
        return this.updateCursor();
      case 'layoutChange':
        return this.assertDisplayUnchanged();
    }
  }

  private updateCursor(): void {
    const previous = this.cursor;
    const current = this.cursorImage && this.locateCursor(this.cursorImage);
    const isInPlace = previous && current && isSameRectangle(previous.bounds, current.bounds);
    if (isInPlace && previous.image === current.image) return;
    this.cursor = current;
    if (previous) this.markDirty(previous.bounds);
    if (current) this.markDirty(current.bounds);
  }

  private locateCursor(image: CursorImage): Cursor {
    const { width, height, hotspot } = image;
    const { x, y } = this.source.getPointerPosition();
    return { image, bounds: { x: x - hotspot.x, y: y - hotspot.y, width, height } };
  }

  private markDirty(screenArea: Rectangle): void {
    const area = intersectRectangles(screenArea, this.display.bounds);
    if (area) this.dirtyArea = getBoundingBox(this.dirtyArea ?? area, area);
  }

  private assertDisplayUnchanged(): void {
    const { id, name, bounds } = this.display;
    const current = this.source.listDisplays().find((display) => display.id === id);
    if (!current) throw new Error(`Display "${name}" was removed`);
    if (!isSameRectangle(current.bounds, bounds)) {
      throw new Error(`Display "${name}" was moved or resized`);
    }
  }

  private reportError(error: unknown): void {
    if (this.isStopped) return;
    this.stop();
    this.options.onError(error as Error);
  }

  private stop(): void {
    this.isStopped = true;
    clearInterval(this.pointerTimer);
    this.source.unwatchEvents();
  }
}
