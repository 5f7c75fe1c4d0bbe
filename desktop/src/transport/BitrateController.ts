import type { DeliverySample } from './DeliveryTracker';

/** Below this, text is unreadable at any size; frames are skipped instead. */
export const MIN_BITRATE = 500_000;

/** Above the time that a frame of average size needs on a link that just carries the stream. */
const OVERLOAD_DELAY_MS = 30;
/** Consecutive late reports span 100 ms or more, which a 75 ms Wi-Fi stall cannot cause. */
const OVERLOAD_REPORT_COUNT = 3;
/** After an overload the target is this share of the throughput, so that the queue drains. */
const DECREASE_UTILIZATION = 0.8;
/** The target rises only to this share of the capacity. The gap to 0.8 prevents oscillation. */
const INCREASE_UTILIZATION = 0.6;
/** Per report: the target can double in about 400 ms. */
const MAX_INCREASE_FACTOR = 1.1;

/**
 * Chooses the encoder's bitrate from delay. It never probes by overloading the link: each frame
 * leaves as a burst, so its size divided by its delay is a lower bound of the capacity.
 */
export class BitrateController {
  private bitrate: number;
  /** The latest consecutive samples that show a queue. */
  private lateSamples: DeliverySample[] = [];

  constructor(private readonly maxBitrate: number) {
    this.bitrate = maxBitrate;
  }

  get targetBitrate(): number {
    return Math.round(this.bitrate);
  }

  addSample(sample: DeliverySample): void {
    const { deliveredFrame, overdueMs } = sample;
    if (Math.max(deliveredFrame?.delayMs ?? 0, overdueMs) > OVERLOAD_DELAY_MS) {
      this.lateSamples = [...this.lateSamples, sample].slice(-OVERLOAD_REPORT_COUNT);
      if (this.lateSamples.length === OVERLOAD_REPORT_COUNT) this.decreaseBitrate();
    } else {
      this.lateSamples = [];
      if (deliveredFrame) this.increaseBitrate(deliveredFrame.byteCount, deliveredFrame.delayMs);
    }
  }

  private decreaseBitrate(): void {
    const first = this.lateSamples[0]!;
    const last = this.lateSamples.at(-1)!;
    const durationMs = last.arrivalTimeMs - first.arrivalTimeMs;
    const minBacklogBytes = (this.bitrate * OVERLOAD_DELAY_MS) / 8_000;
    if (durationMs <= 0 || this.lateSamples.some((s) => s.inFlightBytes < minBacklogBytes)) return;
    const throughput = ((last.receivedByteCount - first.receivedByteCount) * 8_000) / durationMs;
    this.bitrate = Math.max(MIN_BITRATE, Math.min(this.bitrate, throughput * DECREASE_UTILIZATION));
  }

  private increaseBitrate(byteCount: number, delayMs: number): void {
    const minCapacity = (byteCount * 8_000) / delayMs;
    const limit = Math.min(this.maxBitrate, this.bitrate * MAX_INCREASE_FACTOR);
    this.bitrate = Math.max(this.bitrate, Math.min(limit, minCapacity * INCREASE_UTILIZATION));
  }
}
