import { isSameSize, type Rectangle, type Size } from '@outboard/protocol';
import type { AVPixelFormat } from 'node-av/constants';
import { FFmpegError, Frame, SoftwareScaleContext } from 'node-av/lib';

import type { CapturedFrame } from '../platforms/platform';
import { allocatePicture, getPlanes, THREAD_COUNT, VIDEO_COLOR_TAGS } from './ffmpeg';

/** A scaler is slow to change its size, so a change is converted as a strip of one of these. */
const STRIP_HEIGHTS = [64, 256, 512];
/** Every capture with one plane delivers 32-bit RGB. */
const PACKED_BYTES_PER_PIXEL = 4;

/** Converts frames of one size to `output`. */
interface Stage {
  scaler: SoftwareScaleContext;
  output: Frame;
}

/** Keeps the newest captured frame as a 4:2:0 picture of the stream's size. */
export class FrameConverter {
  picture: Frame;
  private readonly stagesByHeight = new Map<number, Stage>();
  /** Points at some rows of a captured frame. */
  private readonly stripInput = new Frame();
  private hasPicture = false;

  constructor(
    private readonly size: Size,
    private readonly pixelFormat: AVPixelFormat,
  ) {
    this.picture = this.allocateOutput(size.height);
    this.stripInput.alloc();
  }

  /** Updates `picture`, and resolves to whether it changed. */
  async convertFrame({ frame, changedRegion }: CapturedFrame): Promise<boolean> {
    if (!this.hasPicture) {
      await this.convertWholeFrame(frame);
      this.hasPicture = true;
      return true;
    }
    if (changedRegion?.height === 0) return false;
    const isPacked = getPlanes(frame).length === 1;
    const strip =
      changedRegion && isPacked && isSameSize(frame, this.size) && this.findStrip(changedRegion);
    return strip ? this.convertStrip(frame, strip) : this.convertWholeFrame(frame);
  }

  close(): void {
    for (const { scaler, output } of this.stagesByHeight.values()) {
      scaler.freeContext();
      output.free();
    }
    this.stripInput.free();
    this.picture.free();
  }

  /** Returns the smallest strip that covers `region`. It starts on an even row, as chroma does. */
  private findStrip(region: Rectangle): { y: number; height: number } | undefined {
    const top = region.y - (region.y % 2);
    const height = STRIP_HEIGHTS.find(
      (stripHeight) => top + stripHeight >= region.y + region.height,
    );
    if (!height || height >= this.size.height) return undefined;
    return { y: Math.min(top, this.size.height - height), height };
  }

  private async convertWholeFrame(frame: Frame): Promise<boolean> {
    const stage = await this.runStage(frame, this.size.height);
    [this.picture, stage.output] = [stage.output, this.picture];
    return !hasRows(stage.output, this.picture, 0);
  }

  private async convertStrip(
    frame: Frame,
    { y, height }: { y: number; height: number },
  ): Promise<boolean> {
    const { stripInput, picture } = this;
    const rowLength = frame.linesize[0]!;
    // `fromBuffer` takes the row length from the width, so the padding counts as pixels at first.
    Object.assign(stripInput, {
      format: frame.format,
      width: rowLength / PACKED_BYTES_PER_PIXEL,
      height,
    });
    FFmpegError.throwIfError(
      stripInput.fromBuffer(getPlanes(frame)[0]!.subarray(y * rowLength)),
      'Frame.fromBuffer',
    );
    stripInput.width = frame.width;
    const { output } = await this.runStage(stripInput, height);

    if (hasRows(picture, output, y)) return false;
    makeWritable(picture);
    const picturePlanes = getPlanes(picture);
    getPlanes(output).forEach((rows, index) => {
      rows.copy(picturePlanes[index]!, (rows.length / height) * y);
    });
    return true;
  }

  private async runStage(input: Frame, outputHeight: number): Promise<Stage> {
    const stage = this.stagesByHeight.get(outputHeight) ?? this.createStage(outputHeight);
    // Tags that differ would make swscale map every colour through a slow lookup table.
    input.colorPrimaries = VIDEO_COLOR_TAGS.colorPrimaries;
    input.colorTrc = VIDEO_COLOR_TAGS.colorTrc;
    makeWritable(stage.output);
    FFmpegError.throwIfError(await stage.scaler.scaleFrame(stage.output, input), 'sws_scale_frame');
    return stage;
  }

  private createStage(height: number): Stage {
    const scaler = new SoftwareScaleContext();
    scaler.allocContext();
    scaler.setOption('threads', String(THREAD_COUNT));
    // Averaging keeps thin strokes when it scales down, and reads no row beyond a strip.
    scaler.setOption('sws_flags', 'area');
    const stage = { scaler, output: this.allocateOutput(height) };
    this.stagesByHeight.set(height, stage);
    return stage;
  }

  private allocateOutput(height: number): Frame {
    return allocatePicture({ width: this.size.width, height }, this.pixelFormat);
  }
}

/** Tells whether `picture` shows `strip` from row `y` on. The padding of their rows is undefined. */
function hasRows(picture: Frame, strip: Frame, y: number): boolean {
  const picturePlanes = getPlanes(picture);
  return getPlanes(strip).every((rows, index, planes) => {
    const rowLength = strip.linesize[index]!;
    // One chroma plane with both components is as wide as luma; two share that width.
    const byteCount = index === 0 ? strip.width : strip.width / (planes.length - 1);
    const pictureRows = picturePlanes[index]!.subarray((rows.length / strip.height) * y);
    for (let start = 0; start < rows.length; start += rowLength) {
      const end = start + byteCount;
      if (rows.compare(pictureRows, start, end, start, end) !== 0) return false;
    }
    return true;
  });
}

/** Copies the pixels if an encoder that outputs late still refers to them. */
function makeWritable(picture: Frame): void {
  if (!picture.isWritable)
    FFmpegError.throwIfError(picture.makeWritable(), 'av_frame_make_writable');
}
