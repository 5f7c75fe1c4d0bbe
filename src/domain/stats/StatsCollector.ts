import type { ReceivedFrame } from '../media/streamReceiver';
import { findBottleneck } from './bottleneck';
import { type Stats, STATS_INTERVAL_MS, STATS_SAMPLE_COUNT, type StatsSample } from './stats';

interface Interval {
  startTimeMs: number;
  receivedFrames: ReceivedFrame[];
  decodedFrameCount: number;
}

function startInterval(): Interval {
  return { startTimeMs: performance.now(), receivedFrames: [], decodedFrameCount: 0 };
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Turns the events of a session's streams into one StatsSample a second. */
export class StatsCollector {
  private samples: StatsSample[] = [];
  private interval = startInterval();
  private startTimeMs = 0;
  private droppedFrameCount = 0;
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly onStats: (stats: Stats) => void) {}

  start(): void {
    this.interval = startInterval();
    this.startTimeMs = this.interval.startTimeMs;
    this.timer = setInterval(() => this.publishSample(), STATS_INTERVAL_MS);
  }

  addReceivedFrame(frame: ReceivedFrame): void {
    this.interval.receivedFrames.push(frame);
  }

  addDecodedFrame(): void {
    this.interval.decodedFrameCount += 1;
  }

  addDroppedFrames(frameCount: number): void {
    this.droppedFrameCount += frameCount;
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private publishSample(): void {
    const { startTimeMs, receivedFrames, decodedFrameCount } = this.interval;
    this.interval = startInterval();
    const durationSeconds = Math.max(1, this.interval.startTimeMs - startTimeMs) / 1_000;
    const getSum = (field: 'byteCount' | 'captureDelayMs' | 'e2eDelayMs'): number =>
      receivedFrames.reduce((sum, frame) => sum + frame[field], 0);
    // A second without frames has no delay of its own, so it repeats the previous one.
    const getMeanDelayMs = (field: 'captureDelayMs' | 'e2eDelayMs'): number =>
      receivedFrames.length > 0
        ? roundToHundredths(getSum(field) / receivedFrames.length)
        : (this.samples.at(-1)?.[field] ?? 0);

    const sample: StatsSample = {
      t: Math.round(this.interval.startTimeMs - this.startTimeMs),
      fpsIn: Math.round(receivedFrames.length / durationSeconds),
      fpsDecoded: Math.round(decodedFrameCount / durationSeconds),
      captureDelayMs: getMeanDelayMs('captureDelayMs'),
      e2eDelayMs: getMeanDelayMs('e2eDelayMs'),
      bitrateMbps: roundToHundredths((getSum('byteCount') * 8) / durationSeconds / 1_000_000),
      dropped: this.droppedFrameCount,
    };
    this.samples = [...this.samples, sample].slice(-STATS_SAMPLE_COUNT);
    this.onStats({
      samples: this.samples,
      isStill: receivedFrames.length > 0 && receivedFrames.every((frame) => frame.isUnchanged),
      bottleneck: findBottleneck(this.samples),
    });
  }
}
