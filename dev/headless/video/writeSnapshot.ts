import { createCanvas, ImageData } from '@napi-rs/canvas';
import { AV_PIX_FMT_RGBA } from 'node-av/constants';
import { FFmpegError, Frame, SoftwareScaleContext } from 'node-av/lib';
import writeFileAtomic from 'write-file-atomic';

/** Converts by the picture's own colour tags, as a device does. */
function convertToRgba(picture: Frame): ImageData {
  const { width, height } = picture;
  using rgbaFrame = new Frame();
  using scaler = new SoftwareScaleContext();
  rgbaFrame.alloc();
  Object.assign(rgbaFrame, { width, height, format: AV_PIX_FMT_RGBA });
  scaler.allocContext();
  scaler.setOption('sws_flags', 'bilinear+accurate_rnd+full_chroma_int');
  FFmpegError.throwIfError(scaler.scaleFrameSync(rgbaFrame, picture), 'sws_scale_frame');
  return new ImageData(new Uint8ClampedArray(rgbaFrame.toBuffer()), width, height);
}

/** Replaces the file at `path` atomically with a PNG. `picture` is read before this returns. */
export async function writeSnapshot(picture: Frame, path: string): Promise<void> {
  const canvas = createCanvas(picture.width, picture.height);
  canvas.getContext('2d').putImageData(convertToRgba(picture), 0, 0);
  await writeFileAtomic(path, await canvas.encode('png'), { fsync: false });
}
