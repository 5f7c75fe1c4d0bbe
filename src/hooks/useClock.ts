import { useEffect, useState } from 'react';

export const CLOCK_INTERVAL_MS = 1_000;

/** Returns the value of `readClock`, read again each second. `readClock` must be stable. */
export function useClock(readClock: () => number): number {
  const [timeMs, setTimeMs] = useState(readClock);
  useEffect(() => {
    const interval = setInterval(() => setTimeMs(readClock()), CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [readClock]);
  return timeMs;
}
