import { isSameSize, type Rectangle, type Size } from '@outboard/protocol';
import type { AVPixelFormat } from 'node-av/constants';
import { FFmpegError, Frame, SoftwareScaleContext } from 'node-av/lib';

import type { CapturedFrame } from '../platforms/platform';
import { getPlanes, THREAD_COUNT, VIDEO_COLOR_TAGS } from './ffmpeg';
import { Picture } from './Picture';

/** A scaler is slow to change its size, so a change is converted as a strip of one of these. */
const STRIP_HEIGHTS = [64, 256, 512];
/** Every capture with one plane delivers 32-bit RGB. */
const PACKED_BYTES_PER_PIXEL = 4;

type Rows = Pick<Rectangle, 'y' | 'height'>;

/** Converts frames of one size to `output`. */
interface Stage {
  scaler: SoftwareScaleContext;
  output: Picture;
}

/** Keeps the newest captured frame as a 4:2:0 picture of the stream's size. */
export class FrameConverter {
  private current: Picture;
  private hasPicture = false;
  private readonly stagesByHeight = new Map<number, Stage>();
  /** Points at some rows of a captured frame. */
  private readonly stripInput = new Frame();

  constructor(
    private readonly size: Size,
    private readonly pixelFormat: AVPixelFormat,
  ) {
    this.current = new Picture(size, pixelFormat);
    this.stripInput.alloc();
  }

  get picture(): Frame {
    return this.current.frame;
  }

  /** Updates `picture`, and resolves to whether it changed. */
  async convertFrame({ frame, changedRegion }: CapturedFrame): Promise<boolean> {
    if (!this.hasPicture) {
      await this.convertWholeFrame(frame);
      this.hasPicture = true;
      return true;
    }
    if (changedRegion?.height === 0) return false;
    const rows = changedRegion && this.findStripRows(frame, changedRegion);
    return rows ? this.convertStrip(frame, rows) : this.convertWholeFrame(frame);
  }

  close(): void {
    for (const { scaler, output } of this.stagesByHeight.values()) {
      scaler.freeContext();
      output.frame.free();
    }
    this.stripInput.free();
    this.picture.free();
  }

  /** Returns the smallest strip that covers `region`, if `frame` is packed and needs no scaling. */
  private findStripRows(frame: Frame, region: Rectangle): Rows | undefined {
    if (frame.linesize[1] !== 0 || !isSameSize(frame, this.size)) return undefined;
    // A chroma row spans two rows.
    const top = region.y - (region.y % 2);
    const height = STRIP_HEIGHTS.find(
      (stripHeight) => top + stripHeight >= region.y + region.height,
    );
    if (!height || height >= this.size.height) return undefined;
    return { y: Math.min(top, this.size.height - height), height };
  }

  private async convertWholeFrame(frame: Frame): Promise<boolean> {
    const stage = await this.runStage(frame, this.size.height);
    [this.current, stage.output] = [stage.output, this.current];
    return !this.current.hasStrip(stage.output, 0);
  }

  private async convertStrip(frame: Frame, { y, height }: Rows): Promise<boolean> {
    const { stripInput } = this;
    const rowLength = frame.linesize[0]!;
    const pixels = getPlanes(frame)[0]!.subarray(y * rowLength);
    // `fromBuffer` takes the row length from the width, so the padding counts as pixels at first.
    const width = rowLength / PACKED_BYTES_PER_PIXEL;
    Object.assign(stripInput, { format: frame.format, width, height });
    FFmpegError.throwIfError(stripInput.fromBuffer(pixels), 'Frame.fromBuffer');
    stripInput.width = frame.width;

    const { output } = await this.runStage(stripInput, height);
    if (this.current.hasStrip(output, y)) return false;
    this.current.writeStrip(output, y);
    return true;
  }

  private async runStage(input: Frame, outputHeight: number): Promise<Stage> {
    const stage = this.stagesByHeight.get(outputHeight) ?? this.createStage(outputHeight);
    // Tags that differ would make swscale map every colour through a slow lookup table.
    input.colorPrimaries = VIDEO_COLOR_TAGS.colorPrimaries;
    input.colorTrc = VIDEO_COLOR_TAGS.colorTrc;
    stage.output.makeWritable();
    const result = await stage.scaler.scaleFrame(stage.output.frame, input);
    FFmpegError.throwIfError(result, 'sws_scale_frame');
    return stage;
  }

  private createStage(height: number): Stage {
    const scaler = new SoftwareScaleContext();
    scaler.allocContext();
    scaler.setOption('threads', String(THREAD_COUNT));
    // Averaging keeps thin strokes when it scales down, and reads no row beyond a strip.
    // `full_chroma_inp` selects SIMD code for the chroma, which saves a quarter of the time.
    scaler.setOption('sws_flags', 'area+full_chroma_inp');
    const stage = { scaler, output: new Picture({ ...this.size, height }, this.pixelFormat) };
    this.stagesByHeight.set(height, stage);
    return stage;
  }
}
