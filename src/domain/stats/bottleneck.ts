import type { Bottleneck, StatsSample } from './stats';

/** One bad second is normal on Wi-Fi. A bottleneck is reported after this many in a row. */
const SUSTAINED_SAMPLE_COUNT = 3;
/** Three frames at 60 fps from capture to the end of encoding. */
const SLOW_CAPTURE_DELAY_MS = 50;
const SLOW_NETWORK_DELAY_MS = 80;
const SLOW_DECODED_FRACTION = 0.8;
/** Below this rate, one frame that straddles two samples looks like a slow decoder. */
const MIN_COMPARABLE_FPS = 10;

function classifySample(sample: StatsSample, previousDropped: number): Bottleneck | null {
  if (
    sample.fpsIn >= MIN_COMPARABLE_FPS &&
    sample.fpsDecoded < sample.fpsIn * SLOW_DECODED_FRACTION
  ) {
    return 'decoder';
  }
  const networkDelayMs = sample.e2eDelayMs - sample.captureDelayMs;
  if (sample.dropped > previousDropped || networkDelayMs > SLOW_NETWORK_DELAY_MS) return 'network';
  return sample.captureDelayMs > SLOW_CAPTURE_DELAY_MS ? 'encoder' : null;
}

/** Returns what limits the latest sample, if the samples before it were limited too. */
export function findBottleneck(samples: readonly StatsSample[]): Bottleneck | null {
  const recent = samples
    .map((sample, index) => classifySample(sample, samples[index - 1]?.dropped ?? 0))
    .slice(-SUSTAINED_SAMPLE_COUNT);
  const isSustained = recent.length === SUSTAINED_SAMPLE_COUNT && !recent.includes(null);
  return isSustained ? (recent.at(-1) ?? null) : null;
}
