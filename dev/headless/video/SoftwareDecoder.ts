import { alignSize, CODECS, type Size } from '@outboard/protocol';
import {
  AV_CODEC_FLAG_LOW_DELAY,
  AV_CODEC_ID_H264,
  AV_CODEC_ID_HEVC,
  AV_LOG_FATAL,
  AVERROR_EAGAIN,
  FF_THREAD_SLICE,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, Frame, Log, Packet } from 'node-av/lib';

import type {
  AccessUnit,
  DecoderCapability,
  DecoderListener,
  VideoDecoder,
  VideoFormat,
} from '@/domain/services';

import { THREAD_COUNT } from '../../../desktop/src/media/ffmpeg';

const CODEC_IDS = { h264: AV_CODEC_ID_H264, h265: AV_CODEC_ID_HEVC };

/** The headless tablet's VideoDecoder, on FFmpeg. */
export class SoftwareDecoder implements VideoDecoder {
  /** The latest decoded picture, valid until the next access unit. Null while there is none. */
  picture: Frame | null = null;

  private readonly packet = new Packet();
  private spareFrame = createFrame();
  private stream: { context: CodecContext; listener: DecoderListener } | null = null;

  /** `onPicture` draws each picture before it is reported as decoded. */
  constructor(private readonly onPicture?: (picture: Frame) => void) {
    Log.setLevel(AV_LOG_FATAL);
    this.packet.alloc();
  }

  async probeCodecs(size: Size): Promise<DecoderCapability[]> {
    return CODECS.map((codec) => ({ codec, maxSize: alignSize(size), sizeAlignment: 2 }));
  }

  start(format: VideoFormat, listener: DecoderListener): void {
    this.stream?.context.freeContext();
    const codec = Codec.findDecoder(CODEC_IDS[format.codec]);
    const context = new CodecContext();
    context.allocContext3(codec);
    context.threadCount = THREAD_COUNT;
    context.threadType = FF_THREAD_SLICE;
    context.setFlags(AV_CODEC_FLAG_LOW_DELAY);
    FFmpegError.throwIfError(context.open2Sync(codec), 'avcodec_open2');
    this.stream = { context, listener };
    queueMicrotask(() => listener.onKeyframeNeeded());
  }

  submitAccessUnit({ data, frameIndex }: AccessUnit): void {
    if (!this.stream) return;
    const { context, listener } = this.stream;
    this.packet.data = Buffer.from(data.buffer, data.byteOffset, data.length);
    const sendResult = context.sendPacketSync(this.packet);
    const result = sendResult < 0 ? sendResult : context.receiveFrameSync(this.spareFrame);
    if (result === AVERROR_EAGAIN) return;
    if (result < 0) {
      listener.onError(`Frame ${frameIndex}: ${FFmpegError.strerror(result)}`);
      return;
    }
    [this.picture, this.spareFrame] = [this.spareFrame, this.picture ?? createFrame()];
    this.onPicture?.(this.picture);
    listener.onFrameDecoded(frameIndex);
  }

  stop(): void {
    this.stream?.context.freeContext();
    this.stream = null;
    this.picture?.free();
    this.picture = null;
  }
}

function createFrame(): Frame {
  const frame = new Frame();
  frame.alloc();
  return frame;
}
