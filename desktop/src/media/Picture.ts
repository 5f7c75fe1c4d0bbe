import type { Size } from '@outboard/protocol';
import type { AVPixelFormat } from 'node-av/constants';
import { FFmpegError, type Frame } from 'node-av/lib';

import { allocatePicture, getPlanes } from './ffmpeg';

/** A 4:2:0 frame whose rows can be compared and replaced. A strip is a Picture of equal width. */
export class Picture {
  readonly frame: Frame;
  /**
   * Kept, because node-av makes new views after each conversion, and V8 counts every view as
   * allocated memory: a view for each frame keeps the garbage collector running.
   */
  private planes: Buffer[];

  constructor(
    private readonly size: Size,
    pixelFormat: AVPixelFormat,
  ) {
    this.frame = allocatePicture(size, pixelFormat);
    this.planes = getPlanes(this.frame);
  }

  /** Moves to a copy of the pixels if an encoder that outputs late still refers to them. */
  makeWritable(): void {
    if (this.frame.isWritable) return;
    FFmpegError.throwIfError(this.frame.makeWritable(), 'av_frame_make_writable');
    this.planes = getPlanes(this.frame);
  }

  /** Tells whether the rows from `y` on equal `strip`. The padding of a row is undefined. */
  hasStrip(strip: Picture, y: number): boolean {
    const rowLengths = this.frame.linesize;
    return strip.planes.every((stripRows, index) => {
      // One chroma plane with both components is as wide as luma; two share that width.
      const byteCount = this.size.width / (index === 0 ? 1 : this.planes.length - 1);
      const rows = this.getRowsFrom(y, index);
      for (let start = 0; start < stripRows.length; start += rowLengths[index]!) {
        const end = start + byteCount;
        if (stripRows.compare(rows, start, end, start, end) !== 0) return false;
      }
      return true;
    });
  }

  writeStrip(strip: Picture, y: number): void {
    this.makeWritable();
    strip.planes.forEach((stripRows, index) => stripRows.copy(this.getRowsFrom(y, index)));
  }

  private getRowsFrom(y: number, planeIndex: number): Buffer {
    const plane = this.planes[planeIndex]!;
    return plane.subarray((plane.length / this.size.height) * y);
  }
}
