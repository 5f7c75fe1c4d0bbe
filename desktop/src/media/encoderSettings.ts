import type { Size } from '@outboard/protocol';
import {
  AV_CODEC_FLAG_CLOSED_GOP,
  AV_CODEC_FLAG_LOW_DELAY,
  FF_THREAD_SLICE,
} from 'node-av/constants';
import { type CodecContext, FFmpegError, Rational } from 'node-av/lib';

import type { EncoderCandidate } from './encoderCandidates';
import { THREAD_COUNT, VIDEO_COLOR_TAGS } from './ffmpeg';

/** The largest that every encoder stores (Quick Sync has 16 bits): 18 minutes at 60 fps. */
const HARDWARE_GOP_SIZE = 65_535;
/** x264 reads this as "never". */
const SOFTWARE_GOP_SIZE = 2 ** 30;
/** Bounds one frame to what the link carries in this time. Less blurs a page that changes at once. */
export const RATE_BUFFER_MS = 67;

export interface EncoderSettings {
  size: Size;
  fps: number;
  /** In bits per second. */
  bitrate: number;
}

/** Configures an allocated `context` for low delay. Its timestamps are in milliseconds. */
export function applySettings(
  context: CodecContext,
  candidate: EncoderCandidate,
  { size, fps, bitrate }: EncoderSettings,
): void {
  Object.assign(context, VIDEO_COLOR_TAGS);
  context.width = size.width;
  context.height = size.height;
  context.pixelFormat = candidate.device?.pixelFormat ?? candidate.pixelFormat;
  context.timeBase = new Rational(1, 1000);
  context.framerate = new Rational(fps, 1);
  context.gopSize = candidate.isHardware ? HARDWARE_GOP_SIZE : SOFTWARE_GOP_SIZE;
  context.maxBFrames = 0;
  context.threadCount = THREAD_COUNT;
  context.threadType = FF_THREAD_SLICE;
  context.setFlags(AV_CODEC_FLAG_LOW_DELAY, AV_CODEC_FLAG_CLOSED_GOP);
  applyBitrate(context, candidate, bitrate);
  // Not through the Dictionary argument of `open2`, which node-av frees twice.
  for (const [name, value] of Object.entries(candidate.options)) {
    FFmpegError.throwIfError(context.setOption(name, value), `option ${name}=${value}`);
  }
}

export function applyBitrate(
  context: CodecContext,
  candidate: EncoderCandidate,
  bitrate: number,
): void {
  context.rcMaxRate = BigInt(Math.round(bitrate));
  // An average equal to the maximum selects a constant bitrate, which Quick Sync and VA-API
  // reach by padding. Software encoders do not pad.
  context.bitRate = context.rcMaxRate - (candidate.isHardware ? 1000n : 0n);
  context.rcBufferSize = Math.round((bitrate * RATE_BUFFER_MS) / 1000);
}
