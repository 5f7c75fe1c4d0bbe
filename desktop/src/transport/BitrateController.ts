import type { DeliverySample } from './DeliveryTracker';

/** Below this, text is unreadable at any size; frames are skipped instead. */
export const MIN_BITRATE = 500_000;

/** Above the time that a frame of average size needs on a link that just carries the stream. */
const OVERLOAD_DELAY_MS = 30;
/** The capacity is the highest throughput among this many late reports, about half a second. */
const MAX_LATE_SAMPLE_COUNT = 10;
/** One low throughput may span a Wi-Fi stall. The next then shows the link's real rate. */
const MIN_THROUGHPUT_COUNT = 2;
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
      this.lateSamples = [...this.lateSamples, sample].slice(-MAX_LATE_SAMPLE_COUNT);
      this.decreaseBitrate();
    } else {
      this.lateSamples = [];
      if (deliveredFrame) this.increaseBitrate(deliveredFrame.byteCount, deliveredFrame.delayMs);
    }
  }

  private decreaseBitrate(): void {
    // With little in flight, the throughput shows what the screen needs, not what the link allows.
    const minBacklogBytes = (this.bitrate * OVERLOAD_DELAY_MS) / 8_000;
    if (this.lateSamples.every(({ inFlightBytes }) => inFlightBytes < minBacklogBytes)) return;
    const throughputs = listThroughputs(this.lateSamples);
    if (throughputs.length < MIN_THROUGHPUT_COUNT) return;
    const sustainableBitrate = Math.max(...throughputs) * DECREASE_UTILIZATION;
    this.bitrate = Math.max(MIN_BITRATE, Math.min(this.bitrate, sustainableBitrate));
  }

  private increaseBitrate(byteCount: number, delayMs: number): void {
    const minCapacity = (byteCount * 8_000) / delayMs;
    const limit = Math.min(this.maxBitrate, this.bitrate * MAX_INCREASE_FACTOR);
    this.bitrate = Math.max(this.bitrate, Math.min(limit, minCapacity * INCREASE_UTILIZATION));
  }
}

/** Returns the bits per second between consecutive samples, where any data arrived. */
function listThroughputs(samples: DeliverySample[]): number[] {
  return samples.slice(1).flatMap((sample, previousIndex) => {
    const previous = samples[previousIndex]!;
    const byteCount = sample.receivedByteCount - previous.receivedByteCount;
    const durationMs = sample.lastByteTimeMs - previous.lastByteTimeMs;
    return durationMs > 0 ? [(byteCount * 8_000) / durationMs] : [];
  });
}
