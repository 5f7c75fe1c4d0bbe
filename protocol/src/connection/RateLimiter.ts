/** Bounds memory when the source address varies. The least recently used address is deleted. */
const MAX_ADDRESS_COUNT = 1_024;

/** Allows each source address `maxCount` events within a sliding window of `windowMs`. */
export class RateLimiter {
  private readonly eventTimesByAddress = new Map<string, number[]>();

  constructor(private readonly limit: { maxCount: number; windowMs: number }) {}

  /** Counts one event and returns true, or returns false if `address` is at its limit. */
  tryAcquire(address: string): boolean {
    const nowMs = performance.now();
    const eventTimes = (this.eventTimesByAddress.get(address) ?? []).filter(
      (timeMs) => nowMs - timeMs < this.limit.windowMs,
    );
    if (eventTimes.length >= this.limit.maxCount) return false;

    this.eventTimesByAddress.delete(address);
    this.eventTimesByAddress.set(address, [...eventTimes, nowMs]);
    const [oldestAddress] = this.eventTimesByAddress.keys();
    if (oldestAddress !== undefined && this.eventTimesByAddress.size > MAX_ADDRESS_COUNT) {
      this.eventTimesByAddress.delete(oldestAddress);
    }
    return true;
  }

  /** Clears the count of `address`, once it has shown itself to be a legitimate peer. */
  resetCount(address: string): void {
    this.eventTimesByAddress.delete(address);
  }
}
