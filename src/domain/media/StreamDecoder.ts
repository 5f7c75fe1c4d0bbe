import type { AccessUnit, VideoDecoder, VideoFormat } from '../services';
import { FrameSequencer } from './FrameSequencer';
import { KeyframeRequester } from './KeyframeRequester';

export interface StreamDecoderListener {
  /** Send a keyframeRequest. */
  onKeyframeRequest(): void;
  /** `droppedCount` frames were skipped just before this one. */
  onFrameSubmitted(frameIndex: number, droppedCount: number): void;
  onFrameDecoded(frameIndex: number): void;
  onError(message: string): void;
}

/** Feeds authenticated frames to the decoder in order, and restarts it from a keyframe. */
export class StreamDecoder {
  readonly sequencer: FrameSequencer;

  private readonly keyframeRequester: KeyframeRequester;
  private isKeyImported = false;
  private isDecoderReady = false;
  /** The first keyframe submitted since one was required. Its decoding ends the requests. */
  private keyframeIndex: number | null = null;
  private isClosed = false;

  constructor(
    private readonly decoder: VideoDecoder,
    private readonly listener: StreamDecoderListener,
  ) {
    this.keyframeRequester = new KeyframeRequester(() => listener.onKeyframeRequest());
    this.sequencer = new FrameSequencer((accessUnit, droppedCount) =>
      this.submitAccessUnit(accessUnit, droppedCount),
    );
  }

  start(format: VideoFormat): void {
    this.decoder.start(format, {
      onKeyframeNeeded: () => this.requireKeyframe(),
      onFrameDecoded: (frameIndex) => {
        if (this.isClosed) return;
        if (this.keyframeIndex !== null && frameIndex >= this.keyframeIndex) {
          this.keyframeRequester.cancelRequest();
        }
        this.listener.onFrameDecoded(frameIndex);
      },
      onError: (message) => {
        this.requireKeyframe();
        if (!this.isClosed) this.listener.onError(message);
      },
    });
  }

  /** The first request starts the media, so it waits until frames can be decrypted. */
  enableKeyframeRequests(): void {
    this.isKeyImported = true;
    if (this.isDecoderReady) this.requireKeyframe();
  }

  requireKeyframe(): void {
    if (this.isClosed) return;
    this.isDecoderReady = true;
    this.keyframeIndex = null;
    this.sequencer.requireKeyframe();
    if (this.isKeyImported) this.keyframeRequester.requestKeyframe();
  }

  /** Leaves the decoder running. */
  close(): void {
    this.isClosed = true;
    this.keyframeRequester.close();
  }

  private submitAccessUnit(accessUnit: AccessUnit, droppedCount: number): void {
    if (this.isClosed) return;
    if (accessUnit.isKeyframe) this.keyframeIndex ??= accessUnit.frameIndex;
    this.listener.onFrameSubmitted(accessUnit.frameIndex, droppedCount);
    this.decoder.submitAccessUnit(accessUnit);
  }
}
