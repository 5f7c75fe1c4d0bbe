import type { Point } from '@outboard/protocol';

/** The release velocity is the mean over this window, which spans several touch samples. */
const VELOCITY_WINDOW_MS = 100;
/** A slower release is a deliberate stop, and has no momentum. */
const MIN_START_SPEED_POINTS_PER_MS = 0.3;
/** Bounds the effect of two samples with nearly equal timestamps. */
const MAX_SPEED_POINTS_PER_MS = 8;
/** Below about one point a frame the movement is no longer visible. */
const STOP_SPEED_POINTS_PER_MS = 0.06;
/** The time constant of the exponential decay. The total distance is this times the speed. */
const DECAY_TIME_MS = 325;
/** One frame at 60 fps. */
const STEP_INTERVAL_MS = 16;

interface Sample {
  position: Point;
  timeMs: number;
}

/** Continues a scroll after its fingers lift, at a speed that decays. */
export class ScrollMomentum {
  private samples: Sample[] = [];
  private stepTimer: ReturnType<typeof setInterval> | null = null;

  /** `onStep` receives the distance that the fingers would have moved, in points. */
  constructor(private readonly onStep: (dx: number, dy: number) => void) {}

  get isRunning(): boolean {
    return this.stepTimer !== null;
  }

  addSample(position: Point, timeMs: number): void {
    this.samples = [...this.getRecentSamples(timeMs), { position, timeMs }];
  }

  /** Does nothing if the fingers were slow or at rest before `releaseTimeMs`. */
  start(releaseTimeMs: number): void {
    const samples = this.getRecentSamples(releaseTimeMs);
    this.stop();
    const first = samples[0];
    const last = samples.at(-1);
    if (!first || !last || first.timeMs === last.timeMs) return;

    const dx = last.position.x - first.position.x;
    const dy = last.position.y - first.position.y;
    const distance = Math.hypot(dx, dy);
    let speed = Math.min(MAX_SPEED_POINTS_PER_MS, distance / (releaseTimeMs - first.timeMs));
    if (speed < MIN_START_SPEED_POINTS_PER_MS) return;

    let previousTimeMs = performance.now();
    this.stepTimer = setInterval(() => {
      const timeMs = performance.now();
      const nextSpeed = speed * Math.exp((previousTimeMs - timeMs) / DECAY_TIME_MS);
      const stepDistance = (speed - nextSpeed) * DECAY_TIME_MS;
      speed = nextSpeed;
      previousTimeMs = timeMs;
      this.onStep((dx / distance) * stepDistance, (dy / distance) * stepDistance);
      if (speed < STOP_SPEED_POINTS_PER_MS) this.stop();
    }, STEP_INTERVAL_MS);
  }

  stop(): void {
    if (this.stepTimer !== null) clearInterval(this.stepTimer);
    this.stepTimer = null;
    this.samples = [];
  }

  private getRecentSamples(timeMs: number): Sample[] {
    return this.samples.filter((sample) => timeMs - sample.timeMs <= VELOCITY_WINDOW_MS);
  }
}
