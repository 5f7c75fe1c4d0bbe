import { isSameSize } from '@outboard/protocol';
import { AV_PIX_FMT_BGR0 } from 'node-av/constants';
import { FFmpegError, Frame, SoftwareScaleContext } from 'node-av/lib';

import { THREAD_COUNT } from '../../../desktop/src/media/ffmpeg';
import { X11Window } from '../../harness/x11Window';

/** Shows decoded pictures, unscaled, at the top left of an X11 display. */
export class VideoWindow {
  private readonly scaler = new SoftwareScaleContext();
  /** The pixels of `frame` are those of `window`. */
  private target: { window: X11Window; frame: Frame } | undefined;

  constructor(private readonly displayName: string) {
    this.scaler.allocContext();
    this.scaler.setOption('threads', String(THREAD_COUNT));
  }

  drawPicture(picture: Frame): void {
    const { window, frame } = this.getTarget(picture);
    FFmpegError.throwIfError(this.scaler.scaleFrameSync(frame, picture), 'sws_scale_frame');
    window.present();
  }

  private getTarget({ width, height }: Frame): { window: X11Window; frame: Frame } {
    if (this.target && isSameSize(this.target.frame, { width, height })) return this.target;
    this.target?.frame.free();
    this.target?.window.close();
    const window = new X11Window(this.displayName, { x: 0, y: 0, width, height });
    const frame = Frame.fromVideoBuffer(window.pixels, { width, height, format: AV_PIX_FMT_BGR0 });
    this.target = { window, frame };
    return this.target;
  }
}
