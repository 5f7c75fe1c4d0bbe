import { Frame } from 'node-av/lib';

import type { Capture, CapturedFrame, CaptureOptions } from '../platform';
import { findChangedRows, type RowRange } from './findChangedRows';

export interface FrameSource {
  /** Fills `frame` with packed pixels, or resolves to false after about a second without any. */
  receiveFrame(frame: Frame): Promise<boolean>;
  /** Must not be called while `receiveFrame` is pending. */
  close(): Promise<void>;
}

type CaptureListeners = Pick<CaptureOptions, 'onChange' | 'onError'>;

/** Reads a FrameSource continuously, so that no frames queue in FFmpeg, and keeps the newest. */
export class FfmpegCapture implements Capture {
  private readonly newestFrame = allocateEmptyFrame();
  /** A second reference for the caller, which stays valid while `newestFrame` is replaced. */
  private readonly returnedFrame = allocateEmptyFrame();
  private captureTimeMs: number | undefined;
  /** Covers every change since the last `readFrame`. */
  private unreadRows: RowRange | undefined;
  private isClosed = false;
  private readonly stopped: Promise<void>;

  constructor(
    private readonly source: FrameSource,
    private readonly listeners: CaptureListeners,
  ) {
    this.stopped = this.receiveFrames();
  }

  async readFrame(): Promise<CapturedFrame> {
    if (this.isClosed || this.captureTimeMs === undefined) {
      throw new Error('readFrame was called before onChange or after close');
    }
    replaceReference(this.returnedFrame, this.newestFrame);
    const { start, end } = this.unreadRows ?? { start: 0, end: 0 };
    this.unreadRows = undefined;
    return {
      frame: this.returnedFrame,
      captureTimeMs: this.captureTimeMs,
      changedRegion: { x: 0, y: start, width: this.returnedFrame.width, height: end - start },
    };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.stopped;
    this.newestFrame.free();
    this.returnedFrame.free();
  }

  private async receiveFrames(): Promise<void> {
    const frame = allocateEmptyFrame();
    try {
      while (!this.isClosed) {
        if (await this.source.receiveFrame(frame)) this.acceptFrame(frame);
        frame.unref();
      }
    } catch (error) {
      if (!this.isClosed) this.listeners.onError(error as Error);
    } finally {
      frame.free();
      await this.source.close();
    }
  }

  private acceptFrame(frame: Frame): void {
    const receiveTimeMs = performance.now();
    if (this.isClosed) return;
    const rows = findChangedRows(frame, this.newestFrame);
    if (!rows) return;
    const { start, end } = this.unreadRows ?? rows;
    this.unreadRows = { start: Math.min(start, rows.start), end: Math.max(end, rows.end) };
    replaceReference(this.newestFrame, frame);
    this.captureTimeMs = receiveTimeMs;
    this.listeners.onChange();
  }
}

function allocateEmptyFrame(): Frame {
  const frame = new Frame();
  frame.alloc();
  return frame;
}

function replaceReference(destination: Frame, source: Frame): void {
  destination.unref();
  destination.ref(source);
}
