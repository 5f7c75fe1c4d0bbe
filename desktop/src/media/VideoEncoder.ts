import {
  AV_LOG_FATAL,
  AV_PICTURE_TYPE_I,
  AV_PICTURE_TYPE_NONE,
  AV_PKT_DATA_QUALITY_STATS,
  AVERROR_EAGAIN,
  type FFEncoderCodec,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, type Frame, Log, Packet } from 'node-av/lib';

import type { EncoderCandidate } from './encoderCandidates';
import { applyBitrate, applySettings, type EncoderSettings } from './encoderSettings';
import type { EncodedFrame } from './frameSink';
import { FrameUploader } from './FrameUploader';
import { declareZeroReordering } from './h264/declareZeroReordering';

/** An encoder that has taken this many frames without output counts as failed. */
const MAX_PENDING_FRAME_COUNT = 12;
/**
 * FFmpeg takes at most one packet from VideoToolbox for each frame that it submits, so every frame
 * submitted during a slow one adds to the delay for good. A late keyframe gets this long alone.
 */
const LATE_KEYFRAME_WAIT_MS = 100;
/** A driver that has not returned by then counts as failed. */
const ENCODE_TIMEOUT_MS = 5_000;
/** At this quantizer, text has a luma PSNR of about 50 dB. */
const SHARP_QUANTIZER = 14;
/** A frame above this share of the bitrate is still adding detail, whatever its mean quantizer. */
const SHARP_BITRATE_SHARE = 0.25;
/** FFmpeg reports a quantizer multiplied by this. */
const FF_QP2LAMBDA = 118;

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
  /** The length of `pendingFrames` after the first output: the encoder's usual delay. */
  private initialPendingCount: number | undefined;
  private lastPts = -1n;
  private currentCall: Promise<unknown> | undefined;

  private constructor(
    readonly candidate: EncoderCandidate,
    private readonly fps: number,
  ) {}

  static async open(candidate: EncoderCandidate, settings: EncoderSettings): Promise<VideoEncoder> {
    // Errors arrive as return codes; FFmpeg's own log would only fill the terminal.
    Log.setLevel(AV_LOG_FATAL);
    const encoder = new VideoEncoder(candidate, settings.fps);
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

  /** The frames by which output has fallen behind since the first. Only a new encoder resets it. */
  get backlogFrameCount(): number {
    return this.pendingFrames.length - (this.initialPendingCount ?? this.pendingFrames.length);
  }

  /** Once the encoder is open, the effect depends on `candidate.bitrateChange`. */
  setBitrate(bitrate: number): void {
    applyBitrate(this.context, this.candidate, bitrate);
  }

  /** Returns the frames that are ready: normally this one, but earlier ones if output is late. */
  async encodeFrame(picture: Frame, frameInfo: FrameInfo): Promise<EncodedFrame[]> {
    if (this.pendingFrames.length >= MAX_PENDING_FRAME_COUNT) {
      throw new Error(`no output after ${MAX_PENDING_FRAME_COUNT} frames`);
    }
    if (this.pendingFrames.at(-1)?.isKeyframe) {
      await new Promise((resolve) => setTimeout(resolve, LATE_KEYFRAME_WAIT_MS));
    }
    const isKeyframe = frameInfo.isKeyframe || this.lastPts < 0n;
    const nowMs = BigInt(Math.round(performance.now()));
    this.lastPts = nowMs > this.lastPts ? nowMs : this.lastPts + 1n;
    this.pendingFrames.push({ ...frameInfo, isKeyframe, pts: this.lastPts });
    picture.pts = this.lastPts;
    picture.pictType = isKeyframe ? AV_PICTURE_TYPE_I : AV_PICTURE_TYPE_NONE;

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
      this.initialPendingCount ??= this.pendingFrames.length;
    }
    return encodedFrames;
  }

  private async openContext(settings: EncoderSettings): Promise<void> {
    const { context, candidate } = this;
    const codec = Codec.findEncoderByName(candidate.name as FFEncoderCodec);
    if (!codec) throw new Error('not included in this FFmpeg build');

    this.packet.alloc();
    context.allocContext3(codec);
    applySettings(context, candidate, settings);
    if (candidate.device) {
      this.uploader = new FrameUploader();
      this.uploader.open(candidate.device, settings.size, candidate.pixelFormat);
      context.hwFramesCtx = this.uploader.framesContext;
    }
    FFmpegError.throwIfError(await context.open2(codec), 'avcodec_open2');
  }

  private takePacket(): EncodedFrame {
    const { data, size, pts, isKeyframe } = this.packet;
    const quality = this.packet.getSideData(AV_PKT_DATA_QUALITY_STATS)?.readUInt32LE(0);
    this.isOutputSharp =
      quality !== undefined &&
      quality <= SHARP_QUANTIZER * FF_QP2LAMBDA &&
      size * 8 * this.fps <= this.bitrate * SHARP_BITRATE_SHARE;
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
