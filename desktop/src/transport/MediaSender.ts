import { FrameEncryptor, MAX_FRAME_BYTES, type ReceiverReport } from '@outboard/protocol';

import type { EncodedFrame, FrameSink } from '../media/frameSink';
import { BitrateController } from './BitrateController';
import { DeliveryTracker } from './DeliveryTracker';
import { nodeFrameCrypto } from './nodeFrameCrypto';
import { type DatagramChannel, RtpSender } from './RtpSender';

/** Frames are skipped while a report shows a frame overdue by more than this. */
const MAX_REPORTED_OVERDUE_MS = 40;
/**
 * The same without a report. A lost report can hold up the control connection for about 300 ms,
 * until TCP's retransmission timeout, while RTP flows on. On TCP, each frame sent meanwhile may
 * join a queue that nothing drops from, so that limit allows only for a fast retransmission.
 */
const MAX_UNREPORTED_OVERDUE_MS = { rtp: 400, tcp: 150 };
/** A frame that is overdue by more than this is waiting for repair, not in a queue. */
const MAX_QUEUE_DELAY_MS = 100;
/** Frames received but not decoded. Hardware decoders hold up to 3, and a stall releases 5. */
const MAX_DECODER_BACKLOG_COUNT = 6;
/** Node buffers TCP writes without limit, so a tablet that stops reading needs this bound. */
export const MAX_TCP_IN_FLIGHT_BYTES = 2 * MAX_FRAME_BYTES;

export type MediaChannel =
  | { transport: 'rtp'; datagramChannel: DatagramChannel }
  | { transport: 'tcp'; sendFrame(frame: Uint8Array): void };

/** Totals since the sender opened, without RTP headers and retransmissions. */
export interface MediaCounters {
  sentFrameCount: number;
  sentByteCount: number;
  /** End-to-end delay in the latest report; null before the first. */
  delayMs: number | null;
}

/** Encrypts and sends the frames of one answer, and tells the pipeline what the link allows. */
export class MediaSender implements FrameSink {
  private readonly encryptor = new FrameEncryptor(nodeFrameCrypto);
  private readonly tracker = new DeliveryTracker();
  private readonly bitrateController: BitrateController;
  private readonly rtpSender: RtpSender | null = null;
  private readonly counters: MediaCounters = { sentFrameCount: 0, sentByteCount: 0, delayMs: null };
  private queueDelayMs = 0;
  private isCongestionReported = false;
  private onDrain: (() => void) | null = null;
  private isClosed = false;

  constructor(
    private readonly channel: MediaChannel,
    maxBitrate: number,
  ) {
    this.bitrateController = new BitrateController(maxBitrate);
    if (channel.transport === 'rtp') {
      this.rtpSender = new RtpSender(this.ssrc, channel.datagramChannel, {
        getTargetBitrate: () => this.getTargetBitrate(),
        getRoundTripMs: () => this.tracker.baseRoundTripMs + this.queueDelayMs,
      });
    }
  }

  get ssrc(): number {
    return this.encryptor.ssrc;
  }

  /** In hexadecimal, for the answer. */
  get mediaKey(): string {
    return this.encryptor.mediaKey;
  }

  /** Throws a RangeError if `data` exceeds MAX_ACCESS_UNIT_BYTES. */
  sendFrame(encodedFrame: EncodedFrame): void {
    if (this.isClosed) return;
    const captureDelayMs = performance.now() - encodedFrame.captureTimeMs;
    const frame = this.encryptor.encryptFrame({ ...encodedFrame, captureDelayMs });
    if (this.channel.transport === 'tcp') {
      // The tablet sees the dropped frame as a gap, and requests a keyframe.
      if (this.tracker.inFlightBytes + frame.bytes.length > MAX_TCP_IN_FLIGHT_BYTES) return;
      this.channel.sendFrame(frame.bytes);
    }
    this.rtpSender?.sendFrame(frame);
    this.tracker.recordFrame(frame.header.frameIndex, frame.bytes.length);
    this.counters.sentFrameCount += 1;
    this.counters.sentByteCount += frame.bytes.length;
  }

  /** Ignores a report of another stream. */
  handleReport(report: ReceiverReport): void {
    if (this.isClosed || report.ssrc !== this.ssrc) return;
    const wasCongested = this.isCongested();
    const sample = this.tracker.recordReport(report);
    this.bitrateController.addSample(sample);
    this.queueDelayMs = Math.min(sample.overdueMs, MAX_QUEUE_DELAY_MS);
    if (report.receivedFrameIndex !== null) this.counters.delayMs = report.delayMs;

    const decoderBacklogCount =
      (report.receivedFrameIndex ?? -1) - (report.decodedFrameIndex ?? -1);
    this.isCongestionReported =
      sample.overdueMs > MAX_REPORTED_OVERDUE_MS || decoderBacklogCount > MAX_DECODER_BACKLOG_COUNT;
    if (wasCongested && !this.isCongested()) this.onDrain?.();
  }

  getTargetBitrate(): number {
    return this.bitrateController.targetBitrate;
  }

  isCongested(): boolean {
    const maxOverdueMs = MAX_UNREPORTED_OVERDUE_MS[this.channel.transport];
    return this.isCongestionReported || this.tracker.getOverdueMs() > maxOverdueMs;
  }

  setDrainListener(onDrain: () => void): void {
    this.onDrain = onDrain;
  }

  getCounters(): MediaCounters {
    return { ...this.counters };
  }

  /** Idempotent. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.rtpSender?.close();
  }
}
