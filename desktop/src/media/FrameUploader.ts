import type { Size } from '@outboard/protocol';
import type { AVPixelFormat } from 'node-av/constants';
import { FFmpegError, Frame, HardwareDeviceContext, HardwareFramesContext } from 'node-av/lib';

import type { EncoderCandidate } from './encoderCandidates';

/** Copies pictures to the device memory of an encoder that cannot read system memory. */
export class FrameUploader {
  readonly framesContext = new HardwareFramesContext();
  private readonly deviceContext = new HardwareDeviceContext();
  private readonly deviceFrame = new Frame();

  /** Throws if the computer lacks the device. Call `close` in either case. */
  open(
    device: NonNullable<EncoderCandidate['device']>,
    { width, height }: Size,
    swFormat: AVPixelFormat,
  ): void {
    FFmpegError.throwIfError(this.deviceContext.create(device.type), 'av_hwdevice_ctx_create');
    this.framesContext.alloc(this.deviceContext);
    Object.assign(this.framesContext, { width, height, format: device.pixelFormat, swFormat });
    FFmpegError.throwIfError(this.framesContext.init(), 'av_hwframe_ctx_init');
    this.deviceFrame.alloc();
  }

  /** The returned frame is valid until the next call. */
  async uploadPicture(picture: Frame): Promise<Frame> {
    const { framesContext, deviceFrame } = this;
    deviceFrame.unref();
    FFmpegError.throwIfError(framesContext.getBuffer(deviceFrame), 'av_hwframe_get_buffer');
    FFmpegError.throwIfError(
      await framesContext.transferData(deviceFrame, picture),
      'av_hwframe_transfer_data',
    );
    deviceFrame.copyProps(picture);
    return deviceFrame;
  }

  close(): void {
    this.deviceFrame.free();
    this.framesContext.free();
    this.deviceContext.free();
  }
}
