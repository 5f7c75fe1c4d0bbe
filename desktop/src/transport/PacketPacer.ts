import { MAX_PACKETS_PER_FRAME } from '@outboard/protocol';

import { TokenBucket } from './TokenBucket';

/**
 * The tablet cannot enlarge its UDP receive buffer, and this much fits in it. A frame of average
 * size (42 KB at 20 Mbps and 60 fps) is therefore never delayed.
 */
export const MAX_BURST_BYTES = 64 * 1024;
/** The remainder of a larger frame leaves at this multiple of the target bitrate. */
const PACING_FACTOR = 5;
const PACING_INTERVAL_MS = 1;
const MAX_QUEUED_PACKET_COUNT = 2 * MAX_PACKETS_PER_FRAME;

export interface PacerListener<Packet> {
  onSend(packet: Packet): void;
  /** The queue became empty. */
  onIdle(): void;
}

/** Sends packets at once up to MAX_BURST_BYTES, and spreads the rest over time. */
export class PacketPacer<Packet extends { datagram: Uint8Array }> {
  private readonly budget: TokenBucket;
  private queue: Packet[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(
    getTargetBitrate: () => number,
    private readonly listener: PacerListener<Packet>,
  ) {
    this.budget = new TokenBucket(MAX_BURST_BYTES, () => getTargetBitrate() * PACING_FACTOR);
  }

  /** Packets past the queue's limit are dropped, which the tablet treats as loss. */
  appendPackets(packets: Packet[]): void {
    this.replaceQueue(this.queue.concat(packets));
  }

  prependPackets(packets: Packet[]): void {
    this.replaceQueue(packets.concat(this.queue));
  }

  clear(): void {
    clearTimeout(this.timer);
    this.queue = [];
  }

  private replaceQueue(packets: Packet[]): void {
    this.queue = packets.slice(0, MAX_QUEUED_PACKET_COUNT);
    this.sendPackets();
  }

  private sendPackets(): void {
    clearTimeout(this.timer);
    while (this.queue[0] && this.budget.tryConsume(this.queue[0].datagram.length)) {
      this.listener.onSend(this.queue.shift()!);
    }
    if (this.queue.length === 0) this.listener.onIdle();
    else this.timer = setTimeout(() => this.sendPackets(), PACING_INTERVAL_MS);
  }
}
