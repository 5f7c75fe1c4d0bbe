import { type Codec, SessionError, type Size } from '@outboard/protocol';

import { type Capture, type Display, type Platform, PlatformError } from '../platforms/platform';
import type { EncoderCandidate } from './encoderCandidates';
import { EncoderChain } from './EncoderChain';
import { FrameConverter } from './FrameConverter';
import { type FrameRequest, type FrameResult, FrameScheduler } from './FrameScheduler';
import type { FrameSink } from './frameSink';

export interface VideoPipelineOptions {
  platform: Pick<Platform, 'openCapture'>;
  display: Display;
  /** Best first. Those of another codec are ignored. */
  encoders: EncoderCandidate[];
  codec: Codec;
  /** Of the stream. Captured frames are scaled to it. */
  size: Size;
  fps: number;
  sink: FrameSink;
  /** Called at most once, when capture stops or no encoder is left. Close the pipeline then. */
  onError(error: SessionError): void;
}

export interface VideoPipeline {
  /** The encoder in use. It changes when one fails. */
  readonly encoder: EncoderCandidate;
  /** The sink receives nothing before the first call. */
  requestKeyframe(): void;
  /** The sink receives nothing after this call. Idempotent. */
  close(): Promise<void>;
}

/** Opens capture and an encoder. Rejects with a SessionError if either fails. */
export async function openVideoPipeline(options: VideoPipelineOptions): Promise<VideoPipeline> {
  const { encoders, codec, size, fps, sink } = options;
  const candidates = encoders.filter((candidate) => candidate.codec === codec);
  const chain = await EncoderChain.open(candidates, {
    size,
    fps,
    bitrate: sink.getTargetBitrate(),
  });
  const pipeline = new CapturePipeline(options, chain);
  await pipeline.openCapture();
  return pipeline;
}

function toCaptureError(cause: unknown): SessionError {
  if (cause instanceof SessionError) return cause;
  const isDenied = cause instanceof PlatformError && cause.problem === 'screen-recording-denied';
  const message = cause instanceof Error ? cause.message : String(cause);
  return new SessionError(isDenied ? 'capture-denied' : 'capture-failed', message, { cause });
}

/** Takes one frame at a time through capture, conversion and encoding to the sink. */
class CapturePipeline implements VideoPipeline {
  private readonly converter: FrameConverter;
  private readonly scheduler: FrameScheduler;
  private capture: Capture | undefined;
  private earlyError: Error | undefined;
  private closing: Promise<void> | undefined;

  constructor(
    private readonly options: VideoPipelineOptions,
    private readonly chain: EncoderChain,
  ) {
    this.converter = new FrameConverter(options.size, chain.candidate.pixelFormat);
    this.scheduler = new FrameScheduler({
      fps: options.fps,
      isCongested: () => options.sink.isCongested(),
      produceFrame: (request) => this.produceFrame(request).catch((error) => this.fail(error)),
    });
    options.sink.setDrainListener(() => this.scheduler.scheduleFrame());
  }

  get encoder(): EncoderCandidate {
    return this.chain.candidate;
  }

  async openCapture(): Promise<void> {
    const { platform, display, fps } = this.options;
    try {
      this.capture = await platform.openCapture(display, {
        fps,
        onChange: () => this.scheduler.notifyChange(),
        onError: (error) => {
          if (this.capture) this.fail(error);
          else this.earlyError ??= error;
        },
      });
      if (this.earlyError) throw this.earlyError;
    } catch (error) {
      await this.close();
      throw toCaptureError(error);
    }
  }

  requestKeyframe(): void {
    this.scheduler.requestKeyframe();
  }

  close(): Promise<void> {
    this.closing ??= this.releaseResources();
    return this.closing;
  }

  private async releaseResources(): Promise<void> {
    // A worker thread may be using the native objects until then.
    await this.scheduler.stop();
    this.chain.close();
    this.converter.close();
    await this.capture?.close();
  }

  private fail(error: unknown): null {
    if (!this.scheduler.isStopped) {
      void this.scheduler.stop();
      this.options.onError(toCaptureError(error));
    }
    return null;
  }

  private async produceFrame(request: FrameRequest): Promise<FrameResult | null> {
    const { sink } = this.options;
    const captured = request.hasChange ? await this.capture?.readFrame() : undefined;
    const isChanged = captured ? await this.converter.convertFrame(captured) : false;
    if (!isChanged && !request.isRequired) return null;

    const frameInfo = {
      captureTimeMs: captured && isChanged ? captured.captureTimeMs : performance.now(),
      isKeyframe: request.isKeyframe,
      isUnchanged: !isChanged,
    };
    const frames = await this.chain.encodeFrame(
      this.converter.picture,
      frameInfo,
      sink.getTargetBitrate(),
    );
    for (const frame of frames) {
      if (!this.scheduler.isStopped) sink.sendFrame(frame);
    }
    const { hasPendingOutput, isOutputSharp } = this.chain;
    return { isChanged, hasPendingOutput, isSharp: isOutputSharp };
  }
}
