import { randomInt } from 'node:crypto';

import {
  createTailProbe,
  type EncryptedFrame,
  packetizeFrame,
  parseNack,
  wrapSequenceNumber,
} from '@outboard/protocol';

import { MAX_BURST_BYTES, PacketPacer } from './PacketPacer';
import { TokenBucket } from './TokenBucket';

/** About one second at 20 Mbps, and at most 2.9 MB. */
export const MAX_HISTORY_PACKET_COUNT = 2_048;
/** The delay before each tail probe, once the queue is empty. Together they span 315 ms. */
const TAIL_PROBE_DELAYS_MS = [5, 10, 20, 40, 80, 160];

/** A UDP socket that exchanges datagrams with the tablet only. */
export interface DatagramChannel {
  send(datagram: Uint8Array): void;
  setListener(onDatagram: (datagram: Uint8Array) => void): void;
  close(): void;
}

/** What the receiver reports say about the link. */
export interface LinkEstimate {
  /** In bits per second. */
  getTargetBitrate(): number;
  /** Includes the time that a packet currently spends in queues. */
  getRoundTripMs(): number;
}

interface Packet {
  datagram: Uint8Array;
  sequenceNumber: number;
  /** When a NACK last caused this packet to be queued. */
  retransmissionTimeMs: number;
}

/** Sends frames as paced RTP packets, and retransmits those that the tablet reports lost. */
export class RtpSender {
  private readonly pacer: PacketPacer<Packet>;
  /** However many NACKs arrive, retransmissions add at most the target bitrate. */
  private readonly retransmissionBudget: TokenBucket;
  /** Sent packets by sequence number, oldest first. */
  private readonly history = new Map<number, Packet>();
  private nextSequenceNumber = randomInt(0x1_0000);
  private tailProbe: Uint8Array | null = null;
  private tailProbeTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly ssrc: number,
    private readonly channel: DatagramChannel,
    private readonly link: LinkEstimate,
  ) {
    this.retransmissionBudget = new TokenBucket(MAX_BURST_BYTES, () => link.getTargetBitrate());
    this.pacer = new PacketPacer(() => link.getTargetBitrate(), {
      onSend: (packet) => this.sendPacket(packet),
      onIdle: () => this.scheduleTailProbe(0),
    });
    channel.setListener((datagram) => this.retransmitPackets(datagram));
  }

  sendFrame(frame: EncryptedFrame): void {
    if (frame.header.isKeyframe) {
      // A keyframe makes every earlier packet unnecessary.
      this.pacer.clear();
      this.history.clear();
    }
    const packets = packetizeFrame(frame, this.nextSequenceNumber).map((datagram, index) => ({
      datagram,
      sequenceNumber: wrapSequenceNumber(this.nextSequenceNumber + index),
      retransmissionTimeMs: -Infinity,
    }));
    this.nextSequenceNumber = wrapSequenceNumber(this.nextSequenceNumber + packets.length);
    this.tailProbe = createTailProbe(packets.at(-1)!.datagram);
    clearTimeout(this.tailProbeTimer);
    this.pacer.appendPackets(packets);
  }

  close(): void {
    this.pacer.clear();
    clearTimeout(this.tailProbeTimer);
    this.channel.close();
  }

  private sendPacket(packet: Packet): void {
    this.channel.send(packet.datagram);
    this.history.set(packet.sequenceNumber, packet);
    if (this.history.size > MAX_HISTORY_PACKET_COUNT) {
      this.history.delete(this.history.keys().next().value!);
    }
  }

  private retransmitPackets(datagram: Uint8Array): void {
    const nack = parseNack(datagram);
    if (nack?.ssrc !== this.ssrc) return;
    const nowMs = performance.now();
    const packets: Packet[] = [];
    for (const sequenceNumber of nack.sequenceNumbers) {
      const packet = this.history.get(sequenceNumber);
      // Within one round trip, the previous retransmission may still arrive.
      if (!packet || nowMs - packet.retransmissionTimeMs < this.link.getRoundTripMs()) continue;
      if (!this.retransmissionBudget.tryConsume(packet.datagram.length)) break;
      packet.retransmissionTimeMs = nowMs;
      packets.push(packet);
    }
    if (packets.length > 0) this.pacer.prependPackets(packets);
  }

  private scheduleTailProbe(probeIndex: number): void {
    clearTimeout(this.tailProbeTimer);
    const delayMs = TAIL_PROBE_DELAYS_MS[probeIndex];
    const { tailProbe } = this;
    if (delayMs === undefined || !tailProbe) return;
    this.tailProbeTimer = setTimeout(() => {
      this.channel.send(tailProbe);
      this.scheduleTailProbe(probeIndex + 1);
    }, delayMs);
  }
}
