/** The impairments of one direction of a link. An absent field means no impairment. */
export interface LinkConditions {
  oneWayDelayMs?: number;
  /** The probability that each packet is lost, independently. */
  lossProbability?: number;
  /** In bits per second. */
  bitrate?: number;
  /** A packet that does not fit in the queue before the bottleneck is dropped. */
  queueBytes?: number;
  /** The link holds its packets for `durationMs` of each `periodMs`, as AirDrop makes Wi-Fi do. */
  stall?: { durationMs: number; periodMs: number };
}

/** Returns a seeded generator of numbers in [0, 1): the Lehmer generator MINSTD. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus || 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Computes when each packet leaves one direction of a link. It has no clock and no I/O. */
export class LinkModel {
  private conditions: LinkConditions = {};
  private startTimeMs = 0;
  /** The packets before the bottleneck, oldest first. */
  private queue: { byteCount: number; departureTimeMs: number }[] = [];
  private queuedBytes = 0;

  constructor(private readonly getRandom: () => number) {}

  /** The first stall begins at `nowMs`. */
  setConditions(conditions: LinkConditions, nowMs: number): void {
    this.conditions = conditions;
    this.startTimeMs = nowMs;
  }

  /** Returns the packet's arrival time, or null if it is lost. */
  transmitPacket(byteCount: number, nowMs: number): number | null {
    const { oneWayDelayMs = 0, lossProbability = 0, bitrate, queueBytes } = this.conditions;
    while (this.queue[0] && this.queue[0].departureTimeMs <= nowMs) {
      this.queuedBytes -= this.queue.shift()!.byteCount;
    }
    if (this.queuedBytes + byteCount > (queueBytes ?? Infinity)) return null;

    const idleTimeMs = this.queue.at(-1)?.departureTimeMs ?? nowMs;
    const departureTimeMs =
      this.skipStall(idleTimeMs) + (byteCount * 8_000) / (bitrate ?? Infinity);
    this.queue.push({ byteCount, departureTimeMs });
    this.queuedBytes += byteCount;
    return this.getRandom() < lossProbability ? null : departureTimeMs + oneWayDelayMs;
  }

  /** Returns the first time from `timeMs` at which the link transmits. */
  private skipStall(timeMs: number): number {
    const { stall } = this.conditions;
    if (!stall) return timeMs;
    const phaseMs = (timeMs - this.startTimeMs) % stall.periodMs;
    return phaseMs < stall.durationMs ? timeMs - phaseMs + stall.durationMs : timeMs;
  }
}
