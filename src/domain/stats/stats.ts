export const STATS_INTERVAL_MS = 1_000;
export const STATS_SAMPLE_COUNT = 30;

/** One second of the stream. The delays are the means of that second's frames. */
export interface StatsSample {
  /** Milliseconds since the stream started. */
  t: number;
  fpsIn: number;
  fpsDecoded: number;
  captureDelayMs: number;
  e2eDelayMs: number;
  bitrateMbps: number;
  /** Frames dropped since the stream started. */
  dropped: number;
}

export type Bottleneck = 'network' | 'encoder' | 'decoder';

export interface Stats {
  /** The latest STATS_SAMPLE_COUNT samples, oldest first. */
  samples: StatsSample[];
  /** The computer's screen did not change during the latest sample. */
  isStill: boolean;
  /** What has limited the stream for the last few seconds; null while it is healthy. */
  bottleneck: Bottleneck | null;
}

export const EMPTY_STATS: Stats = { samples: [], isStill: false, bottleneck: null };
