import { uptime } from 'node:os';

import type { Platform } from '../platforms/platform';

const CHECK_INTERVAL_MS = 1_000;
/** Longer than a busy process goes without running, and about when the tablet gives up. */
export const MIN_SLEEP_SECONDS = 10;

/**
 * Detects sleep as a gap between two readings of the system's uptime. Unlike the wall clock it has
 * no steps, and unlike `performance.now()` it counts sleep on every system.
 */
export class SleepDetector {
  private previousUptimeSeconds = uptime();
  private readonly timer = setInterval(() => this.checkForWake(), CHECK_INTERVAL_MS);

  constructor(private readonly onWake: () => void) {}

  /**
   * Calls `onWake`, and returns true, if the computer slept since the previous check. After a wake
   * other timers and socket events can precede the interval, so their handlers call this too.
   */
  checkForWake(): boolean {
    const uptimeSeconds = uptime();
    const gapSeconds = uptimeSeconds - this.previousUptimeSeconds;
    this.previousUptimeSeconds = uptimeSeconds;
    if (gapSeconds < MIN_SLEEP_SECONDS) return false;
    this.onWake();
    return true;
  }

  stop(): void {
    clearInterval(this.timer);
  }
}

/** macOS lists no display while its displays sleep. Never rejects. */
export async function areDisplaysAsleep(platform: Platform): Promise<boolean> {
  if (platform.os !== 'mac') return false;
  const displays = await platform.listDisplays().catch(() => null);
  return displays?.length === 0;
}
