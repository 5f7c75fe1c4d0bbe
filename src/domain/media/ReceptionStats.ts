import { RECEIVER_REPORT_INTERVAL_MS, type ReceiverReport } from '@outboard/protocol';

/** Reports continue this long after the last byte: one without progress reveals a slow link. */
const REPORT_IDLE_TIMEOUT_MS = 3 * RECEIVER_REPORT_INTERVAL_MS;

interface FrameArrival {
  frameIndex: number;
  arrivalTimeMs: number;
  delayMs: number;
}

/** What has arrived and decoded of one stream, for its receiver reports. */
export class ReceptionStats {
  private receivedByteCount = 0;
  private lastByteTimeMs = 0;
  private newestFrame: FrameArrival | null = null;
  private decodedFrameIndex: number | null = null;
  private hasUnreportedProgress = false;

  constructor(private readonly ssrc: number) {}

  get hasReceivedData(): boolean {
    return this.receivedByteCount > 0;
  }

  recordBytes(byteCount: number, nowMs: number): void {
    this.receivedByteCount += byteCount;
    this.lastByteTimeMs = nowMs;
    this.hasUnreportedProgress = true;
  }

  recordAuthenticatedFrame(frame: FrameArrival): void {
    if (frame.frameIndex > (this.newestFrame?.frameIndex ?? -1)) this.newestFrame = frame;
    this.hasUnreportedProgress = true;
  }

  recordDecodedFrame(frameIndex: number): void {
    this.decodedFrameIndex = frameIndex;
    this.hasUnreportedProgress = true;
  }

  /** Returns null while the stream is idle. */
  takeReport(nowMs: number, pingRoundTripMs: number): ReceiverReport | null {
    const isActive = this.hasReceivedData && nowMs - this.lastByteTimeMs < REPORT_IDLE_TIMEOUT_MS;
    if (!isActive && !this.hasUnreportedProgress) return null;
    this.hasUnreportedProgress = false;
    return {
      type: 'receiverReport',
      ssrc: this.ssrc,
      receivedFrameIndex: this.newestFrame?.frameIndex ?? null,
      decodedFrameIndex: this.decodedFrameIndex,
      delayMs: this.newestFrame?.delayMs ?? 0,
      pingRoundTripMs,
      receivedByteCount: this.receivedByteCount,
      lastByteTimeMs: this.lastByteTimeMs,
      frameTimeMs: this.newestFrame?.arrivalTimeMs ?? 0,
      reportTimeMs: nowMs,
    };
  }
}
