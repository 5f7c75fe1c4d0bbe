import { MAX_FRAME_BYTES, MAX_PENDING_FRAME_COUNT } from '@outboard/protocol';

import type { AccessUnit } from '../services';

const MAX_BUFFERED_BYTES = 2 * MAX_FRAME_BYTES;

/**
 * Orders authenticated frames for the decoder. It releases a frame only if that is a keyframe or
 * directly follows the previous one, so the decoder never lacks a reference picture.
 */
export class FrameSequencer {
  /** Frames that wait for an earlier one, by ascending frameIndex. */
  private bufferedFrames: { accessUnit: AccessUnit; arrivalTimeMs: number }[] = [];
  private releasedFrameIndex = -1;
  private isKeyframeRequired = true;

  /** `droppedCount` is the number of frames skipped just before `accessUnit`. */
  constructor(private readonly onRelease: (accessUnit: AccessUnit, droppedCount: number) => void) {}

  /** False for a frame that was already released, skipped or buffered. */
  isNewFrame(frameIndex: number): boolean {
    return (
      frameIndex > this.releasedFrameIndex &&
      !this.bufferedFrames.some(({ accessUnit }) => accessUnit.frameIndex === frameIndex)
    );
  }

  /** Requires `isNewFrame(accessUnit.frameIndex)`. */
  addFrame(accessUnit: AccessUnit, arrivalTimeMs: number): void {
    if (accessUnit.isKeyframe) {
      this.isKeyframeRequired = false;
      this.bufferedFrames = this.bufferedFrames.filter(
        (frame) => frame.accessUnit.frameIndex > accessUnit.frameIndex,
      );
      this.releaseFrame(accessUnit);
    } else {
      this.bufferedFrames.push({ accessUnit, arrivalTimeMs });
      this.bufferedFrames.sort((a, b) => a.accessUnit.frameIndex - b.accessUnit.frameIndex);
    }

    while (
      !this.isKeyframeRequired &&
      this.bufferedFrames[0]?.accessUnit.frameIndex === this.releasedFrameIndex + 1
    ) {
      this.releaseFrame(this.bufferedFrames.shift()!.accessUnit);
    }
    while (this.isOverLimit()) this.bufferedFrames.shift();
  }

  /** Releases nothing until the next keyframe. */
  requireKeyframe(): void {
    this.isKeyframeRequired = true;
  }

  /** Whether a frame has waited at least `timeoutMs` for an earlier one that could still help. */
  hasExpiredGap(nowMs: number, timeoutMs: number): boolean {
    return (
      !this.isKeyframeRequired &&
      this.bufferedFrames.some(({ arrivalTimeMs }) => nowMs - arrivalTimeMs >= timeoutMs)
    );
  }

  private releaseFrame(accessUnit: AccessUnit): void {
    const droppedCount = accessUnit.frameIndex - this.releasedFrameIndex - 1;
    this.releasedFrameIndex = accessUnit.frameIndex;
    this.onRelease(accessUnit, droppedCount);
  }

  private isOverLimit(): boolean {
    const byteCount = this.bufferedFrames.reduce(
      (sum, { accessUnit }) => sum + accessUnit.data.length,
      0,
    );
    return this.bufferedFrames.length > MAX_PENDING_FRAME_COUNT || byteCount > MAX_BUFFERED_BYTES;
  }
}
