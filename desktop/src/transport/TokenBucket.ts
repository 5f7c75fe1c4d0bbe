/** Limits a flow of bytes to a bitrate, while it allows a burst of `burstBytes`. */
export class TokenBucket {
  private availableBytes: number;
  private refillTimeMs = performance.now();

  constructor(
    private readonly burstBytes: number,
    private readonly getBitrate: () => number,
  ) {
    this.availableBytes = burstBytes;
  }

  /** Takes `byteCount` and returns true, or returns false if fewer are available. */
  tryConsume(byteCount: number): boolean {
    const nowMs = performance.now();
    const refillBytes = ((nowMs - this.refillTimeMs) * this.getBitrate()) / 8_000;
    this.availableBytes = Math.min(this.burstBytes, this.availableBytes + refillBytes);
    this.refillTimeMs = nowMs;
    if (this.availableBytes < byteCount) return false;
    this.availableBytes -= byteCount;
    return true;
  }
}
