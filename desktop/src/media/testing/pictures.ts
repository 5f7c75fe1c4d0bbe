import { AV_CODEC_ID_H264, AV_CODEC_ID_HEVC, AV_PIX_FMT_BGR0 } from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, Frame, Packet, SoftwareScaleContext } from 'node-av/lib';

import { getPlanes } from '../ffmpeg';

/** A BGR0 frame with padded rows, as FFmpeg's own captures deliver. */
export function createRgbFrame({ width, height }) {
  const frame = new Frame();
  frame.alloc();
  Object.assign(frame, { width, height, format: AV_PIX_FMT_BGR0 });
  frame.getBuffer();
  getPlanes(frame)[0].fill(0);
  return frame;
}

export function fillArea(frame, { x, y, width, height }, [red, green, blue]) {
  const pixel = Buffer.from([blue, green, red, 0]);
  const [pixels] = getPlanes(frame);
  const [rowLength] = frame.linesize;
  for (let row = y; row < y + height; row++) {
    pixels.fill(pixel, row * rowLength + x * 4, row * rowLength + (x + width) * 4);
  }
}

/** Fills the frame with grey detail that depends on `seed` and compresses about as badly as text. */
export function fillWithNoise(frame, seed = 1) {
  const [pixels] = getPlanes(frame);
  let state = seed;
  for (let offset = 0; offset < pixels.length; offset += 8) {
    state = (state * 48_271) % 2_147_483_647;
    pixels.fill(96 + (state % 64), offset, offset + 8);
  }
}

export function getColor(frame, { x, y }) {
  const offset = Math.floor(y) * frame.linesize[0] + Math.floor(x) * 4;
  return [...getPlanes(frame)[0].subarray(offset, offset + 3)].reverse();
}

/** Returns the largest difference between the channels of two colours. */
export function getColorError(color, expectedColor) {
  return Math.max(...color.map((level, index) => Math.abs(level - expectedColor[index])));
}

/** Decodes all `frames`, each without delay, and returns the last picture. */
export function decodeFrames(codec, frames) {
  const decoder = Codec.findDecoder(codec === 'h264' ? AV_CODEC_ID_H264 : AV_CODEC_ID_HEVC);
  const context = new CodecContext();
  context.allocContext3(decoder);
  context.open2Sync(decoder);
  const packet = new Packet();
  packet.alloc();
  const picture = new Frame();
  picture.alloc();
  for (const { data } of frames) {
    packet.data = Buffer.from(data);
    FFmpegError.throwIfError(context.sendPacketSync(packet), 'avcodec_send_packet');
    FFmpegError.throwIfError(context.receiveFrameSync(picture), 'avcodec_receive_frame');
  }
  context.freeContext();
  return picture;
}

/** Converts by the picture's own colour tags, as a tablet does. */
export function convertToRgb(picture) {
  const frame = createRgbFrame(picture);
  const scaler = new SoftwareScaleContext();
  scaler.allocContext();
  scaler.setOption('sws_flags', 'bilinear+accurate_rnd+full_chroma_int');
  FFmpegError.throwIfError(scaler.scaleFrameSync(frame, picture), 'sws_scale_frame');
  scaler.freeContext();
  return frame;
}
