import { alignSize, type Size } from '@outboard/protocol';

import type {
  AccessUnit,
  DecoderCapability,
  DecoderListener,
  VideoFormat,
  VideoDecoder as VideoDecoderService,
} from '@/domain/services';

/** High profile, level 5.2. Without a `description`, WebCodecs expects Annex B. */
const H264_CONFIG: VideoDecoderConfig = { codec: 'avc1.640034', optimizeForLatency: true };

/** The preview's decoder. It lists H.264 only, because Chromium has no software H.265. */
export class WebCodecsDecoder implements VideoDecoderService {
  private canvas: HTMLCanvasElement | null = null;
  private decoder: VideoDecoder | null = null;
  private listener: DecoderListener | null = null;

  async probeCodecs(size: Size): Promise<DecoderCapability[]> {
    return [{ codec: 'h264', maxSize: alignSize(size), sizeAlignment: 2 }];
  }

  start(_format: VideoFormat, listener: DecoderListener): void {
    this.stop();
    this.listener = listener;
    queueMicrotask(() => this.setCanvas(this.canvas));
  }

  submitAccessUnit({ data, frameIndex, isKeyframe }: AccessUnit): void {
    if (isKeyframe) this.decoder ??= this.createDecoder();
    this.decoder?.decode(
      new EncodedVideoChunk({ type: isKeyframe ? 'key' : 'delta', timestamp: frameIndex, data }),
    );
  }

  stop(): void {
    if (this.decoder?.state === 'configured') this.decoder.close();
    this.decoder = null;
    this.listener = null;
  }

  setCanvas(canvas: HTMLCanvasElement | null): void {
    this.canvas = canvas;
    if (canvas) this.listener?.onKeyframeNeeded();
  }

  private createDecoder(): VideoDecoder {
    const decoder = new VideoDecoder({
      output: (frame) => this.drawFrame(frame),
      error: (error) => {
        this.decoder = null;
        this.listener?.onError(error.message);
      },
    });
    decoder.configure(H264_CONFIG);
    return decoder;
  }

  private drawFrame(frame: VideoFrame): void {
    const { canvas } = this;
    if (canvas) {
      if (canvas.width !== frame.displayWidth) canvas.width = frame.displayWidth;
      if (canvas.height !== frame.displayHeight) canvas.height = frame.displayHeight;
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      this.listener?.onFrameDecoded(frame.timestamp);
    }
    frame.close();
  }
}
