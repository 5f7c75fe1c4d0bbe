import { STILL_FRAME_INTERVAL_MS } from '@outboard/protocol';

/** Keyframes bypass backpressure, so their rate is limited. */
const MIN_KEYFRAME_INTERVAL_MS = 500;
/** Longer than a frame at 24 fps, so that refinement never delays the next frame of a video. */
const REFINEMENT_DELAY_MS = 60;
/** Enough to sharpen a whole new page of text at an iPad's size and the full bitrate. */
const MAX_REFINEMENT_FRAME_COUNT = 75;

export interface FrameRequest {
  /** The capture has a newer picture, which this frame should show. */
  hasChange: boolean;
  isKeyframe: boolean;
  /** False if the frame is needed only when the newer picture really differs. */
  isRequired: boolean;
}

export interface FrameResult {
  /** The picture differed from the previous one. */
  isChanged: boolean;
  /** The encoder holds a frame that only more input releases. */
  hasPendingOutput: boolean;
  /** Encoding this picture again would not sharpen it. */
  isSharp: boolean;
}

export interface FrameSchedulerOptions {
  fps: number;
  isCongested(): boolean;
  /** Resolves to null if it encoded nothing. Never rejects. Calls do not overlap. */
  produceFrame(request: FrameRequest): Promise<FrameResult | null>;
}

/**
 * Decides when a frame is encoded. A change is encoded at once, unless the frame rate or
 * congestion defers it; changes that arrive meanwhile merge, so nothing queues.
 */
export class FrameScheduler {
  isStopped = false;
  private readonly frameIntervalMs: number;
  private timer: NodeJS.Timeout | undefined;
  private currentFrame: Promise<void> | undefined;

  private hasPicture = false;
  private hasChange = false;
  private isKeyframeRequested = false;
  private hasPendingOutput = false;
  private remainingRefinementCount = 0;

  /** The earliest time that the frame rate allows for the next frame. */
  private nextFrameTimeMs = -Infinity;
  private lastFrameTimeMs = -Infinity;
  private lastChangeTimeMs = -Infinity;
  private lastKeyframeTimeMs = -Infinity;

  constructor(private readonly options: FrameSchedulerOptions) {
    this.frameIntervalMs = 1000 / options.fps;
  }

  notifyChange(): void {
    this.hasPicture = true;
    this.hasChange = true;
    this.scheduleFrame();
  }

  /** The first request starts the stream. */
  requestKeyframe(): void {
    this.isKeyframeRequested = true;
    this.scheduleFrame();
  }

  /** Starts the next frame if it is due, and otherwise sets a timer. Call it when congestion ends. */
  scheduleFrame(): void {
    if (this.isStopped || this.currentFrame || !this.hasPicture) return;
    clearTimeout(this.timer);
    const delayMs = this.getNextFrameTimeMs() - performance.now();
    if (delayMs <= 0) {
      this.currentFrame = this.runFrame();
    } else if (delayMs < Infinity) {
      this.timer = setTimeout(() => this.scheduleFrame(), Math.ceil(delayMs));
    }
  }

  /** Resolves once no frame is in progress. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.currentFrame;
  }

  private getKeyframeTimeMs(): number {
    return this.isKeyframeRequested ? this.lastKeyframeTimeMs + MIN_KEYFRAME_INTERVAL_MS : Infinity;
  }

  /** When a frame is due even if the picture stays the same. */
  private getRequiredFrameTimeMs(): number {
    const followingFrameTimeMs = this.lastFrameTimeMs + this.frameIntervalMs;
    const canRefine = this.remainingRefinementCount > 0 && !this.options.isCongested();
    return Math.min(
      this.getKeyframeTimeMs(),
      this.lastFrameTimeMs + STILL_FRAME_INTERVAL_MS,
      this.hasPendingOutput ? followingFrameTimeMs : Infinity,
      canRefine
        ? Math.max(followingFrameTimeMs, this.lastChangeTimeMs + REFINEMENT_DELAY_MS)
        : Infinity,
    );
  }

  private getNextFrameTimeMs(): number {
    const hasStarted = this.lastKeyframeTimeMs > -Infinity;
    if (!hasStarted) return this.getKeyframeTimeMs();
    if (this.hasChange && !this.options.isCongested()) return this.nextFrameTimeMs;
    return Math.max(this.nextFrameTimeMs, this.getRequiredFrameTimeMs());
  }

  private async runFrame(): Promise<void> {
    const nowMs = performance.now();
    const request: FrameRequest = {
      hasChange: this.hasChange,
      isKeyframe: this.getKeyframeTimeMs() <= nowMs,
      isRequired: !this.hasChange || this.getRequiredFrameTimeMs() <= nowMs,
    };
    this.hasChange = false;
    if (request.isKeyframe) {
      this.isKeyframeRequested = false;
      this.lastKeyframeTimeMs = nowMs;
    }
    // One frame of credit: a source at the full frame rate, with jitter, is never held back.
    this.nextFrameTimeMs = Math.max(this.nextFrameTimeMs + this.frameIntervalMs, nowMs);

    // A capture may report a change from inside `produceFrame`, before `currentFrame` is set.
    await Promise.resolve();
    const result = await this.options.produceFrame(request);
    if (result) this.recordFrame(nowMs, request, result);
    this.currentFrame = undefined;
    this.scheduleFrame();
  }

  private recordFrame(timeMs: number, request: FrameRequest, result: FrameResult): void {
    this.lastFrameTimeMs = timeMs;
    this.hasPendingOutput = result.hasPendingOutput;
    if (result.isChanged || request.isKeyframe) {
      this.lastChangeTimeMs = timeMs;
      this.remainingRefinementCount = MAX_REFINEMENT_FRAME_COUNT;
    } else {
      this.remainingRefinementCount -= 1;
    }
    if (result.isSharp) this.remainingRefinementCount = 0;
  }
}
