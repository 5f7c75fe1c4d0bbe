import { FrameFragments } from './FrameFragments';
import { MAX_NACK_SEQUENCE_COUNT } from './nack';
import { MAX_PACKETS_PER_FRAME, type RtpPacket, wrapSequenceNumber } from './rtp';

/** A frame that stays missing this long is replaced by a keyframe. */
export const REPAIR_TIMEOUT_MS = 200;
/** An incomplete frame is kept this long after its latest packet: a slow link repairs slowly. */
export const FRAGMENT_TIMEOUT_MS = 1_000;
/** Above the 24 frames that 120 fps produces within REPAIR_TIMEOUT_MS. */
export const MAX_PENDING_FRAME_COUNT = 64;
/** Two frames of the largest size, about 16 MiB. */
export const MAX_PENDING_FRAGMENT_COUNT = 2 * MAX_PACKETS_PER_FRAME;

/**
 * Joins RTP packets into frames, in any order, and lists the packets to request again.
 *
 * Packets are unauthenticated, so none of them moves lasting state: only `confirmFrame` does,
 * and whatever a forged packet creates expires after FRAGMENT_TIMEOUT_MS.
 */
export class FrameReassembler {
  /** In order of first arrival. An assembled frame stays, so that its duplicates are ignored. */
  private readonly pendingFrames = new Map<number, FrameFragments>();
  private fragmentCount = 0;
  private confirmedFrameIndex = -1;
  /** The first sequence number after the confirmed frame, if known. */
  private nextSequenceNumber: number | null = null;

  get pendingFrameCount(): number {
    return this.pendingFrames.size;
  }

  get pendingFragmentCount(): number {
    return this.fragmentCount;
  }

  /** Returns the frame that `packet` completes, if any. Keeps a reference to its fragment. */
  addPacket(packet: RtpPacket, nowMs: number): Uint8Array | null {
    if (packet.frameIndex <= this.confirmedFrameIndex) return null;
    let fragments = this.pendingFrames.get(packet.frameIndex);
    if (!fragments?.isConsistentWith(packet)) {
      this.discardFrame(packet.frameIndex);
      fragments = new FrameFragments(packet);
      this.pendingFrames.set(packet.frameIndex, fragments);
    }
    fragments.arrivalTimeMs = nowMs;

    const previousFragmentCount = fragments.fragmentCount;
    const frame = fragments.addPacket(packet);
    this.fragmentCount += fragments.fragmentCount - previousFragmentCount;
    if (this.isOverLimit()) this.discardOldestFrames();
    return frame;
  }

  /** Marks an authenticated frame as consumed. Packets up to its end are no longer needed. */
  confirmFrame(frameIndex: number): void {
    this.confirmedFrameIndex = frameIndex;
    this.nextSequenceNumber = this.pendingFrames.get(frameIndex)?.endSequenceNumber ?? null;
    for (const pendingIndex of this.pendingFrames.keys()) {
      if (pendingIndex <= frameIndex) this.discardFrame(pendingIndex);
    }
  }

  /** Deletes what has arrived of a frame. Its packets then count as missing. */
  discardFrame(frameIndex: number): void {
    this.fragmentCount -= this.pendingFrames.get(frameIndex)?.fragmentCount ?? 0;
    this.pendingFrames.delete(frameIndex);
  }

  discardExpiredFrames(nowMs: number): void {
    for (const { frameIndex, arrivalTimeMs } of this.pendingFrames.values()) {
      if (nowMs - arrivalTimeMs > FRAGMENT_TIMEOUT_MS) this.discardFrame(frameIndex);
    }
  }

  /**
   * Returns the sequence numbers for one NACK, oldest first. Those that it returns are left out
   * of later calls for `retryIntervalMs`.
   */
  takeMissingSequenceNumbers(nowMs: number, retryIntervalMs: number): number[] {
    const frames = [...this.pendingFrames.values()].sort((a, b) => a.frameIndex - b.frameIndex);
    const sequenceNumbers: number[] = [];
    let gapStart = this.nextSequenceNumber;
    for (const frame of frames) {
      if (sequenceNumbers.length >= MAX_NACK_SEQUENCE_COUNT) break;
      if (nowMs - frame.nackTimeMs >= retryIntervalMs) {
        const missing = [
          ...listGap(gapStart ?? frame.firstSequenceNumber, frame.firstSequenceNumber),
          ...frame.listMissingSequenceNumbers(frame !== frames[frames.length - 1]),
        ];
        if (missing.length > 0) frame.nackTimeMs = nowMs;
        sequenceNumbers.push(...missing.slice(0, MAX_NACK_SEQUENCE_COUNT - sequenceNumbers.length));
      }
      gapStart = frame.endSequenceNumber;
    }
    return sequenceNumbers;
  }

  private isOverLimit(): boolean {
    return (
      this.pendingFrames.size > MAX_PENDING_FRAME_COUNT ||
      this.fragmentCount > MAX_PENDING_FRAGMENT_COUNT
    );
  }

  private discardOldestFrames(): void {
    for (const frameIndex of this.pendingFrames.keys()) {
      if (this.isOverLimit()) this.discardFrame(frameIndex);
    }
  }
}

/** Lists the packets of wholly lost frames. Past one NACK's worth, a keyframe is cheaper. */
function listGap(start: number, end: number): number[] {
  const length = wrapSequenceNumber(end - start);
  if (length > MAX_NACK_SEQUENCE_COUNT) return [];
  return Array.from({ length }, (_, offset) => wrapSequenceNumber(start + offset));
}
