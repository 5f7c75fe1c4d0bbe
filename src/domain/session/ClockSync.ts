import { PING_INTERVAL_MS, type TabletMessage } from '@outboard/protocol';

const SAMPLE_COUNT = 5;
/** One ping interval, and an allowance for the round trip. */
const RESPONSIVE_INTERVAL_MS = PING_INTERVAL_MS + 250;

interface ClockSample {
  offsetMs: number;
  roundTripMs: number;
}

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/**
 * Pings the computer, and keeps the moving medians of the clock offset and the round trip.
 * The first pings follow one another, so that one busy moment cannot distort them all.
 */
export class ClockSync {
  /** Computer time minus tablet time. */
  offsetMs = 0;
  roundTripMs = 0;
  /** Resolves once the medians have all their samples. */
  readonly calibration: Promise<void>;

  private samples: ClockSample[] = [];
  private lastPongTimeMs = performance.now();
  private pingTimer?: ReturnType<typeof setInterval>;
  private resolveCalibration?: () => void;

  constructor(private readonly sendMessage: (message: TabletMessage) => void) {
    this.calibration = new Promise((resolve) => {
      this.resolveCalibration = resolve;
    });
  }

  /** Whether the computer answered the latest ping that it could have. */
  get isPeerResponsive(): boolean {
    return performance.now() - this.lastPongTimeMs < RESPONSIVE_INTERVAL_MS;
  }

  start(): void {
    this.pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS);
    this.sendPing();
  }

  handlePong(pong: { tabletTimeMs: number; computerTimeMs: number }): void {
    this.lastPongTimeMs = performance.now();
    const roundTripMs = this.lastPongTimeMs - pong.tabletTimeMs;
    const offsetMs = pong.computerTimeMs - (pong.tabletTimeMs + roundTripMs / 2);
    this.samples = [...this.samples, { offsetMs, roundTripMs }].slice(-SAMPLE_COUNT);
    this.offsetMs = getMedian(this.samples.map((sample) => sample.offsetMs));
    this.roundTripMs = getMedian(this.samples.map((sample) => sample.roundTripMs));

    if (this.samples.length < SAMPLE_COUNT) this.sendPing();
    else this.resolveCalibration?.();
  }

  stop(): void {
    clearInterval(this.pingTimer);
  }

  private sendPing(): void {
    this.sendMessage({ type: 'ping', tabletTimeMs: performance.now() });
  }
}
