import { type Codec, fitSize, type Size } from '@outboard/protocol';

import type {
  AccessUnit,
  DecoderCapability,
  DecoderListener,
  VideoDecoder,
  VideoFormat,
} from '@/domain/services';

/** Reports every access unit as decoded, or stalls on command. */
export class FakeVideoDecoder implements VideoDecoder {
  /** What `probeCodecs` lists. */
  codecs: Codec[] = ['h265', 'h264'];
  maxSize: Size = { width: 4096, height: 4096 };
  /** Access units of these codecs are accepted and never decoded. */
  stalledCodecs: Codec[] = [];
  /** Null while stopped. */
  format: VideoFormat | null = null;
  decodedFrameCount = 0;

  private listener: DecoderListener | null = null;
  private hasSurface = true;

  async probeCodecs(size: Size): Promise<DecoderCapability[]> {
    return this.codecs.map((codec) => ({
      codec,
      maxSize: fitSize(size, this.maxSize),
      sizeAlignment: 2,
    }));
  }

  start(format: VideoFormat, listener: DecoderListener): void {
    this.format = format;
    this.listener = listener;
    void Promise.resolve().then(() => this.setSurface(this.hasSurface));
  }

  submitAccessUnit({ frameIndex }: AccessUnit): void {
    if (!this.format || !this.hasSurface || this.stalledCodecs.includes(this.format.codec)) return;
    this.decodedFrameCount += 1;
    const { listener } = this;
    void Promise.resolve().then(() => listener?.onFrameDecoded(frameIndex));
  }

  stop(): void {
    this.format = null;
    this.listener = null;
  }

  /** A stand-in VideoSurface calls this when it mounts and unmounts. A surface exists by default. */
  setSurface(hasSurface: boolean): void {
    this.hasSurface = hasSurface;
    if (hasSurface) this.listener?.onKeyframeNeeded();
  }

  emitError(message: string): void {
    this.listener?.onError(message);
  }
}
