import { SessionError, type Size } from '@outboard/protocol';
import type { Frame } from 'node-av/lib';

import type { EncoderCandidate } from './encoderCandidates';
import type { EncodedFrame } from './frameSink';
import { type EncoderSettings, type FrameInfo, VideoEncoder } from './VideoEncoder';

/**
 * Reopening an encoder costs a keyframe, so it follows only a large change of bitrate: soon when
 * the link is overloaded, and later when it has room.
 */
const REOPEN_ON_DECREASE = { maxRatio: 0.8, minAgeMs: 500 };
const REOPEN_ON_INCREASE = { minRatio: 1.4, minAgeMs: 5_000 };

/** Encodes with the first of its candidates that works, and moves to the next when it fails. */
export class EncoderChain {
  private readonly failures: string[] = [];
  private encoder!: VideoEncoder;
  private openTimeMs = 0;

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
    if (this.candidate.supportsBitrateChange) {
      this.encoder.setBitrate(bitrate);
    } else if (this.isReopenDue(bitrate)) {
      this.encoder.close();
      await this.openFirstCandidate(bitrate);
    }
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

  private isReopenDue(bitrate: number): boolean {
    const ratio = bitrate / this.encoder.bitrate;
    const ageMs = performance.now() - this.openTimeMs;
    return (
      (ratio <= REOPEN_ON_DECREASE.maxRatio && ageMs >= REOPEN_ON_DECREASE.minAgeMs) ||
      (ratio >= REOPEN_ON_INCREASE.minRatio && ageMs >= REOPEN_ON_INCREASE.minAgeMs)
    );
  }

  private async openFirstCandidate(bitrate: number): Promise<void> {
    for (let candidate = this.candidates[0]; candidate; candidate = this.candidates[0]) {
      try {
        this.encoder = await VideoEncoder.open(candidate, { ...this.format, bitrate });
        this.openTimeMs = performance.now();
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
