import type { ReceiverReport } from '@outboard/protocol';

import { WindowedMinimum } from './WindowedMinimum';

/** Bounds memory while no report arrives. Backpressure keeps the usual count near 10. */
const MAX_IN_FLIGHT_FRAME_COUNT = 256;
/** Long enough to hold an idle moment; short enough to follow clock drift and a changed route. */
const BASELINE_WINDOW_MS = 15_000;

interface SentFrame {
  frameIndex: number;
  byteCount: number;
  sendTimeMs: number;
}

/** The link when the tablet wrote a report. Delays are in excess of the idle link's. */
export interface DeliverySample {
  /** The newest frame, if this report is the first to acknowledge it. */
  deliveredFrame: { byteCount: number; delayMs: number } | null;
  /** The delay so far of the oldest unacknowledged frame. */
  overdueMs: number;
  inFlightBytes: number;
  receivedByteCount: number;
  lastByteTimeMs: number;
}

/** Matches receiver reports with sent frames. It needs no estimate of the clock offset. */
export class DeliveryTracker {
  private inFlightFrames: SentFrame[] = [];
  private readonly minRoundTripMs = new WindowedMinimum(BASELINE_WINDOW_MS);
  /** Includes the constant offset between the two clocks. */
  private readonly minReportTransitMs = new WindowedMinimum(BASELINE_WINDOW_MS);

  /** The round trip of the idle link; 0 until the first report. */
  get baseRoundTripMs(): number {
    return this.minRoundTripMs.value;
  }

  get inFlightBytes(): number {
    return this.inFlightFrames.reduce((sum, { byteCount }) => sum + byteCount, 0);
  }

  /** Returns by how much the oldest unacknowledged frame's age exceeds the base round trip. */
  getOverdueMs(nowMs = performance.now()): number {
    const [oldestFrame] = this.inFlightFrames;
    return oldestFrame ? Math.max(0, nowMs - oldestFrame.sendTimeMs - this.baseRoundTripMs) : 0;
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

    // A report that was delayed on its way back must not make the frames look late.
    const nowMs = performance.now();
    const undelayedTimeMs = nowMs - this.minReportTransitMs.addValue(nowMs - report.reportTimeMs);
    this.minRoundTripMs.addValue(report.pingRoundTripMs);

    let deliveredFrame: DeliverySample['deliveredFrame'] = null;
    if (frame) {
      const holdMs = report.reportTimeMs - report.frameTimeMs;
      const roundTripMs = Math.max(0, undelayedTimeMs - frame.sendTimeMs - holdMs);
      const delayMs = this.minRoundTripMs.addValue(roundTripMs);
      deliveredFrame = { byteCount: frame.byteCount, delayMs };
    }
    return {
      deliveredFrame,
      overdueMs: this.getOverdueMs(undelayedTimeMs),
      inFlightBytes: this.inFlightBytes,
      receivedByteCount: report.receivedByteCount,
      lastByteTimeMs: report.lastByteTimeMs,
    };
  }
}
