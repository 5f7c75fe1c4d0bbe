import { SessionError, type Size } from '@outboard/protocol';
import type { Frame } from 'node-av/lib';

import type { EncoderCandidate } from './encoderCandidates';
import type { EncoderSettings } from './encoderSettings';
import type { EncodedFrame } from './frameSink';
import { type FrameInfo, VideoEncoder } from './VideoEncoder';

/**
 * Where a new bitrate costs a keyframe, only a large change is followed: soon when the link is
 * overloaded, and later when it has room.
 */
const BITRATE_DECREASE = { maxRatio: 0.8, minAgeMs: 500 };
const BITRATE_INCREASE = { minRatio: 1.4, minAgeMs: 5_000 };
/** An encoder that has fallen this far behind is replaced, which also costs a keyframe. */
const BACKLOG = { minFrameCount: 2, minAgeMs: 5_000 };

/** Encodes with the first of its candidates that works, and moves to the next when it fails. */
export class EncoderChain {
  private readonly failures: string[] = [];
  private encoder!: VideoEncoder;
  /** When the encoder opened, or last changed its bitrate at the cost of a keyframe. */
  private configureTimeMs = 0;

  private constructor(
    /** The current candidate is first; failed ones are removed. */
    private readonly candidates: EncoderCandidate[],
    private readonly format: { size: Size; fps: number },
  ) {}

  /** Rejects with a SessionError if no candidate opens. */
  static async open(
    candidates: EncoderCandidate[],
    { bitrate, ...format }: EncoderSettings,
  ): Promise<EncoderChain> {
    const chain = new EncoderChain([...candidates], format);
    await chain.openFirstCandidate(bitrate);
    return chain;
  }

  get candidate(): EncoderCandidate {
    return this.encoder.candidate;
  }

  get hasPendingOutput(): boolean {
    return this.encoder.hasPendingOutput;
  }

  get isOutputSharp(): boolean {
    return this.encoder.isOutputSharp;
  }

  /** Rejects with a SessionError when no candidate is left. A new encoder begins with a keyframe. */
  async encodeFrame(
    picture: Frame,
    frameInfo: FrameInfo,
    bitrate: number,
  ): Promise<EncodedFrame[]> {
    await this.configureEncoder(bitrate);
    for (;;) {
      try {
        return await this.encoder.encodeFrame(picture, frameInfo);
      } catch (error) {
        this.encoder.close();
        this.removeFirstCandidate(error);
        await this.openFirstCandidate(bitrate);
      }
    }
  }

  close(): void {
    this.encoder.close();
  }

  private async configureEncoder(bitrate: number): Promise<void> {
    const { bitrateChange } = this.candidate;
    const ratio = bitrate / this.encoder.bitrate;
    const ageMs = performance.now() - this.configureTimeMs;
    const isChangeDue =
      (ratio <= BITRATE_DECREASE.maxRatio && ageMs >= BITRATE_DECREASE.minAgeMs) ||
      (ratio >= BITRATE_INCREASE.minRatio && ageMs >= BITRATE_INCREASE.minAgeMs);
    const isBehind =
      this.encoder.backlogFrameCount >= BACKLOG.minFrameCount && ageMs >= BACKLOG.minAgeMs;

    if (isBehind || (isChangeDue && bitrateChange === 'reopen')) {
      this.encoder.close();
      await this.openFirstCandidate(bitrate);
    } else if (bitrateChange === 'seamless') {
      this.encoder.setBitrate(bitrate);
    } else if (isChangeDue) {
      this.encoder.setBitrate(bitrate);
      this.configureTimeMs = performance.now();
    }
  }

  private async openFirstCandidate(bitrate: number): Promise<void> {
    for (let candidate = this.candidates[0]; candidate; candidate = this.candidates[0]) {
      try {
        this.encoder = await VideoEncoder.open(candidate, { ...this.format, bitrate });
        this.configureTimeMs = performance.now();
        return;
      } catch (error) {
        this.removeFirstCandidate(error);
      }
    }
    const { width, height } = this.format.size;
    const failures = this.failures.join('; ') || 'the codec has no candidate';
    throw new SessionError('encoder-failed', `No encoder works at ${width}x${height}: ${failures}`);
  }

  private removeFirstCandidate(error: unknown): void {
    const message = error instanceof Error ? error.message : String(error);
    this.failures.push(`${this.candidates.shift()?.name}: ${message}`);
  }
}
