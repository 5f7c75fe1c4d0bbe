import { type Answer, encodeNack, FrameReassembler, parseRtpPacket } from '@outboard/protocol';

import type { Endpoint } from '../services';
import type { StreamReceiverOptions } from './streamReceiver';

/** Added to the round trip before a NACK is repeated, for the companion's response time. */
const NACK_RETRY_MARGIN_MS = 2;
/** A NACK is a few bytes, and losing it costs a round trip. The companion answers only one copy. */
const NACK_COPY_COUNT = 2;

type RtpReceiverOptions = { answer: Pick<Answer, 'ssrc'> } & Pick<
  StreamReceiverOptions,
  'computerAddress' | 'sendDatagram' | 'getRoundTripMs'
>;

export interface RtpListener {
  onPacket(byteCount: number, nowMs: number): void;
  /** Neither `frame` nor `frameIndex` is authenticated yet. */
  onFrame(frame: Uint8Array, frameIndex: number, nowMs: number): void;
}

/** Turns the datagrams of one stream into encrypted frames, and requests lost packets again. */
export class RtpReceiver {
  readonly reassembler = new FrameReassembler();

  private source: Endpoint | null = null;

  constructor(
    private readonly options: RtpReceiverOptions,
    private readonly listener: RtpListener,
  ) {}

  receiveDatagram(datagram: Uint8Array, source: Endpoint): void {
    if (source.address !== this.options.computerAddress) return;
    const packet = parseRtpPacket(datagram);
    if (packet?.ssrc !== this.options.answer.ssrc) return;

    const nowMs = performance.now();
    const isTailProbe = packet.fragment.length === 0;
    this.source = source;
    if (!isTailProbe) this.listener.onPacket(datagram.length, nowMs);
    const frame = this.reassembler.addPacket(packet, nowMs);
    if (frame) this.listener.onFrame(frame, packet.frameIndex, nowMs);

    // A frame arrives as one burst. Looking for losses only at its end tolerates reordering within
    // the burst, and needs no timer, which React Native would delay to the next display frame.
    if (packet.packetIndex === packet.packetCount - 1) this.requestMissingPackets(nowMs);
  }

  requestMissingPackets(nowMs: number): void {
    this.reassembler.discardExpiredFrames(nowMs);
    const retryIntervalMs = this.options.getRoundTripMs() + NACK_RETRY_MARGIN_MS;
    const sequenceNumbers = this.reassembler.takeMissingSequenceNumbers(nowMs, retryIntervalMs);
    if (this.source && sequenceNumbers.length > 0) {
      const nack = encodeNack({ ssrc: this.options.answer.ssrc, sequenceNumbers });
      for (let count = 0; count < NACK_COPY_COUNT; count++) {
        this.options.sendDatagram(nack, this.source);
      }
    }
  }
}
