import type { Size } from '@outboard/protocol';
import type { AVPixelFormat } from 'node-av/constants';
import { FFmpegError, type Frame, SoftwareScaleContext } from 'node-av/lib';

import type { CapturedFrame } from '../platforms/platform';
import { allocatePicture, getPlanes, THREAD_COUNT, VIDEO_COLOR_TAGS } from './ffmpeg';

/** Keeps the newest captured frame as a YUV picture of the stream's size. */
export class FrameConverter {
  picture: Frame;
  private previousPicture: Frame;
  private readonly scaler = new SoftwareScaleContext();

  constructor(size: Size, pixelFormat: AVPixelFormat) {
    this.picture = allocatePicture(size, pixelFormat);
    this.previousPicture = allocatePicture(size, pixelFormat);
    for (const plane of [this.picture, this.previousPicture].flatMap(getPlanes)) plane.fill(0);
    this.scaler.allocContext();
    this.scaler.setOption('threads', String(THREAD_COUNT));
    this.scaler.setOption('sws_flags', 'bilinear');
  }

  /** Updates `picture`, and resolves to whether it changed. */
  async convertFrame({ frame }: CapturedFrame): Promise<boolean> {
    // Tags that differ would make swscale map every colour through a slow lookup table.
    frame.colorPrimaries = VIDEO_COLOR_TAGS.colorPrimaries;
    frame.colorTrc = VIDEO_COLOR_TAGS.colorTrc;
    [this.picture, this.previousPicture] = [this.previousPicture, this.picture];
    FFmpegError.throwIfError(this.picture.makeWritable(), 'av_frame_make_writable');
    FFmpegError.throwIfError(await this.scaler.scaleFrame(this.picture, frame), 'sws_scale_frame');
    const previousPlanes = getPlanes(this.previousPicture);
    return getPlanes(this.picture).some((plane, index) => !previousPlanes[index]?.equals(plane));
  }

  close(): void {
    this.scaler.freeContext();
    this.picture.free();
    this.previousPicture.free();
  }
}
