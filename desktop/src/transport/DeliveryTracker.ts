import type { ReceiverReport } from '@outboard/protocol';

/** Bounds memory while no report arrives. Backpressure keeps the usual count near 10. */
const MAX_IN_FLIGHT_FRAME_COUNT = 256;
/** The lowest round trip is remembered for one to two of these, so a changed route is learnt. */
const BASE_ROUND_TRIP_WINDOW_MS = 15_000;

interface SentFrame {
  frameIndex: number;
  byteCount: number;
  sendTimeMs: number;
}

/** What one report says about the link. Delays are in excess of the idle link's round trip. */
export interface DeliverySample {
  /** The newest frame that this report acknowledges for the first time, if any. */
  deliveredFrame: { byteCount: number; delayMs: number } | null;
  /** How long the oldest unacknowledged frame is overdue. */
  overdueMs: number;
  inFlightBytes: number;
  receivedByteCount: number;
  arrivalTimeMs: number;
}

/** Matches receiver reports with sent frames. It uses round trips, so no clock offset matters. */
export class DeliveryTracker {
  private inFlightFrames: SentFrame[] = [];
  private window = { startTimeMs: performance.now(), minMs: Infinity, previousMinMs: Infinity };

  /** The round trip of the idle link; 0 until the first report. */
  get baseRoundTripMs(): number {
    const roundTripMs = Math.min(this.window.minMs, this.window.previousMinMs);
    return Number.isFinite(roundTripMs) ? roundTripMs : 0;
  }

  get inFlightBytes(): number {
    return this.inFlightFrames.reduce((sum, { byteCount }) => sum + byteCount, 0);
  }

  /** How much longer than the base round trip the oldest unacknowledged frame has been sent. */
  getOverdueMs(): number {
    const [oldestFrame] = this.inFlightFrames;
    if (!oldestFrame) return 0;
    return Math.max(0, performance.now() - oldestFrame.sendTimeMs - this.baseRoundTripMs);
  }

  recordFrame(frameIndex: number, byteCount: number): void {
    if (this.inFlightFrames.length < MAX_IN_FLIGHT_FRAME_COUNT) {
      this.inFlightFrames.push({ frameIndex, byteCount, sendTimeMs: performance.now() });
    } else {
      // The newest entry then stands for several frames, which keeps inFlightBytes exact.
      const newestFrame = this.inFlightFrames.at(-1)!;
      newestFrame.frameIndex = frameIndex;
      newestFrame.byteCount += byteCount;
    }
  }

  recordReport(report: ReceiverReport): DeliverySample {
    const receivedFrameIndex = report.receivedFrameIndex ?? -1;
    const frame = this.inFlightFrames.find(({ frameIndex }) => frameIndex === receivedFrameIndex);
    this.inFlightFrames = this.inFlightFrames.filter(
      ({ frameIndex }) => frameIndex > receivedFrameIndex,
    );

    this.recordRoundTrip(report.pingRoundTripMs);
    let deliveredFrame: DeliverySample['deliveredFrame'] = null;
    if (frame) {
      const roundTripMs = Math.max(0, performance.now() - frame.sendTimeMs - report.holdMs);
      this.recordRoundTrip(roundTripMs);
      deliveredFrame = { byteCount: frame.byteCount, delayMs: roundTripMs - this.baseRoundTripMs };
    }
    return {
      deliveredFrame,
      overdueMs: this.getOverdueMs(),
      inFlightBytes: this.inFlightBytes,
      receivedByteCount: report.receivedByteCount,
      arrivalTimeMs: report.arrivalTimeMs,
    };
  }

  private recordRoundTrip(roundTripMs: number): void {
    const nowMs = performance.now();
    if (nowMs - this.window.startTimeMs >= BASE_ROUND_TRIP_WINDOW_MS) {
      this.window = { startTimeMs: nowMs, minMs: Infinity, previousMinMs: this.window.minMs };
    }
    this.window.minMs = Math.min(this.window.minMs, roundTripMs);
  }
}
