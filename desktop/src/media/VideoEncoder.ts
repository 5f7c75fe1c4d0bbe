import type { Size } from '@outboard/protocol';
import {
  AV_CODEC_FLAG_LOW_DELAY,
  AV_LOG_FATAL,
  AV_PICTURE_TYPE_I,
  AV_PICTURE_TYPE_NONE,
  AV_PKT_DATA_QUALITY_STATS,
  AVERROR_EAGAIN,
  FF_THREAD_SLICE,
  type FFEncoderCodec,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, type Frame, Log, Packet, Rational } from 'node-av/lib';

import type { EncoderCandidate } from './encoderCandidates';
import { THREAD_COUNT, VIDEO_COLOR_TAGS } from './ffmpeg';
import type { EncodedFrame } from './frameSink';
import { FrameUploader } from './FrameUploader';
import { declareZeroReordering } from './h264/declareZeroReordering';

/** The largest that every encoder stores (Quick Sync has 16 bits): 18 minutes at 60 fps. */
const HARDWARE_GOP_SIZE = 65_535;
/** x264 reads this as "never". */
const SOFTWARE_GOP_SIZE = 2 ** 30;
/** Bounds one frame to what the link carries in this time. Less blurs a page that changes at once. */
const RATE_BUFFER_MS = 67;
/** An encoder that has taken this many frames without output counts as failed. */
const MAX_PENDING_FRAME_COUNT = 12;
/** A driver that has not returned by then counts as failed. */
const ENCODE_TIMEOUT_MS = 5_000;
/** At this quantizer, text has a luma PSNR of about 50 dB. */
const SHARP_QUANTIZER = 14;
/** FFmpeg reports a quantizer multiplied by this. */
const FF_QP2LAMBDA = 118;

export interface EncoderSettings {
  size: Size;
  fps: number;
  /** In bits per second. */
  bitrate: number;
}

export type FrameInfo = Omit<EncodedFrame, 'data'>;

/** One open FFmpeg encoder. Calls must not overlap. */
export class VideoEncoder {
  /** The last output needs no refinement. Always false if the encoder reports no quantizer. */
  isOutputSharp = false;
  private readonly context = new CodecContext();
  private readonly packet = new Packet();
  private uploader: FrameUploader | undefined;
  /** Submitted frames without output yet, oldest first. */
  private pendingFrames: (FrameInfo & { pts: bigint })[] = [];
  private lastPts = -1n;
  private currentCall: Promise<unknown> | undefined;

  private constructor(readonly candidate: EncoderCandidate) {}

  static async open(candidate: EncoderCandidate, settings: EncoderSettings): Promise<VideoEncoder> {
    // Errors arrive as return codes; FFmpeg's own log would only fill the terminal.
    Log.setLevel(AV_LOG_FATAL);
    const encoder = new VideoEncoder(candidate);
    try {
      await encoder.openContext(settings);
      return encoder;
    } catch (error) {
      encoder.close();
      throw error;
    }
  }

  get bitrate(): number {
    return Number(this.context.rcMaxRate);
  }

  /** True while the encoder holds a frame that the tablet needs, which only more input releases. */
  get hasPendingOutput(): boolean {
    return this.pendingFrames.some((frame) => frame.isKeyframe || !frame.isUnchanged);
  }

  /** Once the encoder is open, this has an effect only if `candidate.supportsBitrateChange`. */
  setBitrate(bitrate: number): void {
    this.context.rcMaxRate = BigInt(Math.round(bitrate));
    // An average equal to the maximum selects a constant bitrate, which Quick Sync and VA-API
    // reach by padding. x264 never pads, and follows a change only in that mode.
    this.context.bitRate = this.context.rcMaxRate - (this.candidate.isHardware ? 1000n : 0n);
    this.context.rcBufferSize = Math.round((bitrate * RATE_BUFFER_MS) / 1000);
  }

  /** Returns the frames that are ready: normally this one, but earlier ones if output is late. */
  async encodeFrame(picture: Frame, frameInfo: FrameInfo): Promise<EncodedFrame[]> {
    if (this.pendingFrames.length >= MAX_PENDING_FRAME_COUNT) {
      throw new Error(`no output after ${MAX_PENDING_FRAME_COUNT} frames`);
    }
    const nowMs = BigInt(Math.round(performance.now()));
    this.lastPts = nowMs > this.lastPts ? nowMs : this.lastPts + 1n;
    this.pendingFrames.push({ ...frameInfo, pts: this.lastPts });
    picture.pts = this.lastPts;
    picture.pictType = frameInfo.isKeyframe ? AV_PICTURE_TYPE_I : AV_PICTURE_TYPE_NONE;

    const call = this.runEncoder(picture).finally(() => (this.currentCall = undefined));
    this.currentCall = call;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`no result within ${ENCODE_TIMEOUT_MS} ms`)),
        ENCODE_TIMEOUT_MS,
      );
      call.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  close(): void {
    if (this.currentCall) {
      // After a timeout, a worker thread still uses the native objects.
      void Promise.allSettled([this.currentCall]).then(() => this.close());
      return;
    }
    this.context.freeContext();
    this.packet.free();
    this.uploader?.close();
  }

  private async runEncoder(picture: Frame): Promise<EncodedFrame[]> {
    const input = this.uploader ? await this.uploader.uploadPicture(picture) : picture;
    FFmpegError.throwIfError(await this.context.sendFrame(input), 'avcodec_send_frame');

    const encodedFrames: EncodedFrame[] = [];
    while (this.pendingFrames.length > 0) {
      const result = await this.context.receivePacket(this.packet);
      if (result === AVERROR_EAGAIN) break;
      FFmpegError.throwIfError(result, 'avcodec_receive_packet');
      encodedFrames.push(this.takePacket());
    }
    return encodedFrames;
  }

  private async openContext({ size, fps, bitrate }: EncoderSettings): Promise<void> {
    const { context, candidate } = this;
    const codec = Codec.findEncoderByName(candidate.name as FFEncoderCodec);
    if (!codec) throw new Error('not included in this FFmpeg build');

    this.packet.alloc();
    context.allocContext3(codec);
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
    context.setFlags(AV_CODEC_FLAG_LOW_DELAY);
    this.setBitrate(bitrate);
    // Not through the Dictionary argument of `open2`, which node-av frees twice.
    for (const [name, value] of Object.entries(candidate.options)) {
      FFmpegError.throwIfError(context.setOption(name, value), `option ${name}=${value}`);
    }
    if (candidate.device) {
      this.uploader = new FrameUploader();
      this.uploader.open(candidate.device, size, candidate.pixelFormat);
      context.hwFramesCtx = this.uploader.framesContext;
    }
    FFmpegError.throwIfError(await context.open2(codec), 'avcodec_open2');
  }

  private takePacket(): EncodedFrame {
    const { data, pts, isKeyframe } = this.packet;
    const quality = this.packet.getSideData(AV_PKT_DATA_QUALITY_STATS)?.readUInt32LE(0);
    this.isOutputSharp = quality !== undefined && quality <= SHARP_QUANTIZER * FF_QP2LAMBDA;
    this.packet.unref();
    // A real-time encoder may drop frames, so the packet can answer several pending ones.
    const answeredCount = Math.max(
      1,
      this.pendingFrames.findIndex((frame) => frame.pts === pts) + 1,
    );
    const answeredFrames = this.pendingFrames.splice(0, answeredCount);
    const frameInfo = answeredFrames.at(-1);
    if (!data || !frameInfo) throw new Error(`empty or unexpected packet with pts ${pts}`);
    return {
      data: isKeyframe && this.candidate.codec === 'h264' ? declareZeroReordering(data) : data,
      captureTimeMs: frameInfo.captureTimeMs,
      isKeyframe,
      isUnchanged: answeredFrames.every((frame) => frame.isUnchanged),
    };
  }
}
