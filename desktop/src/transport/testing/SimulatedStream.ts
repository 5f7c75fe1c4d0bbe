import { STILL_FRAME_INTERVAL_MS, type TabletMessage, type Transport } from '@outboard/protocol';

import {
  createRandom,
  type LinkConditions,
  LinkModel,
} from '../../../../dev/harness/networkLinkModel';
import { createStreamReceiver } from '../../../../src/domain/media/createStreamReceiver';
import {
  COMPUTER,
  createAnswer,
  frameCrypto,
  RecordingDecoder,
} from '../../../../src/domain/media/testing/receiverDoubles';
import { MediaSender } from '../MediaSender';

export const MAX_BITRATE = 20_000_000;

/** About 60 fps; fake timers count whole milliseconds. */
const FRAME_INTERVAL_MS = 17;
const KEYFRAME_SIZE_FACTOR = 4;
const IP_UDP_HEADER_BYTES = 28;
const CONTROL_MESSAGE_BYTES = 300;

export interface SimulatedFrame {
  captureTimeMs: number;
  isKeyframe: boolean;
  /** Null if the frame was skipped before encoding, or never decoded. */
  delayMs: number | null;
  targetBitrate: number;
}

/**
 * The real sender and receiver on a LinkModel, under fake timers. Frame sizes vary around the
 * target bitrate. TCP is modelled as the same link without loss or a queue limit.
 */
export class SimulatedStream {
  readonly frames: SimulatedFrame[] = [];
  readonly decoder = new RecordingDecoder();
  readonly sender: MediaSender;
  readonly receiver;
  /** Replaces the size that follows from the target bitrate. */
  frameBytes: number | null = null;

  private readonly getRandom;
  private readonly downlink;
  private readonly nackLink;
  private readonly controlLink;
  private readonly sentFrames: SimulatedFrame[] = [];
  private roundTripMs = 0;
  private isKeyframeRequested = false;
  private onNack: (datagram: Uint8Array) => void = () => {};

  constructor(
    private readonly transport: Transport,
    conditions: LinkConditions,
    seed = 1,
  ) {
    this.getRandom = createRandom(seed);
    this.downlink = new LinkModel(this.getRandom);
    this.nackLink = new LinkModel(this.getRandom);
    this.controlLink = new LinkModel(this.getRandom);
    this.setConditions(conditions);
    this.sender = this.createSender();
    this.receiver = this.createReceiver();
    this.decoder.listener.onKeyframeNeeded();
    setInterval(() => this.captureFrame(), FRAME_INTERVAL_MS);
  }

  setConditions(conditions: LinkConditions) {
    const nowMs = performance.now();
    const reliableConditions = { ...conditions, lossProbability: 0, queueBytes: undefined };
    this.downlink.setConditions(this.transport === 'rtp' ? conditions : reliableConditions, nowMs);
    this.nackLink.setConditions(conditions, nowMs);
    this.controlLink.setConditions(reliableConditions, nowMs);
    this.roundTripMs = 2 * (conditions.oneWayDelayMs ?? 0);
  }

  /** Returns the frames captured meanwhile. Their `delayMs` is set once they decode. */
  async run(durationMs: number) {
    const firstIndex = this.frames.length;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs++) {
      vi.advanceTimersByTime(1);
      await Promise.resolve();
    }
    return this.frames.slice(firstIndex);
  }

  private createSender() {
    const datagramChannel = {
      send: (datagram: Uint8Array) =>
        transmitPacket(this.downlink, datagram.length + IP_UDP_HEADER_BYTES, () =>
          this.receiver.receiveDatagram(datagram, COMPUTER),
        ),
      setListener: (onNack: (datagram: Uint8Array) => void) => (this.onNack = onNack),
      close() {},
    };
    const sendFrame = (frame: Uint8Array) =>
      transmitPacket(this.downlink, frame.length, () => this.receiver.receiveFrame(frame));
    return new MediaSender({ transport: this.transport, datagramChannel, sendFrame }, MAX_BITRATE);
  }

  private createReceiver() {
    return createStreamReceiver({
      answer: createAnswer(this.sender, this.transport),
      computerAddress: COMPUTER.address,
      decoder: this.decoder,
      crypto: frameCrypto,
      sendMessage: (message) =>
        transmitPacket(this.controlLink, CONTROL_MESSAGE_BYTES, () => this.receiveMessage(message)),
      sendDatagram: (nack) => transmitPacket(this.nackLink, nack.length, () => this.onNack(nack)),
      getClockOffsetMs: () => 0,
      getRoundTripMs: () => this.roundTripMs,
      listener: {
        onFrameDecoded: () => {
          const frame = this.sentFrames[this.decoder.accessUnits.at(-1)!.frameIndex]!;
          frame.delayMs = performance.now() - frame.captureTimeMs;
        },
        onKeyframeRequested() {},
        onFrameReceived() {},
        onFramesDropped() {},
        onDecoderError() {},
      },
    });
  }

  private receiveMessage(message: TabletMessage) {
    if (message.type === 'keyframeRequest') this.isKeyframeRequested = true;
    if (message.type === 'receiverReport') this.sender.handleReport(message);
  }

  private captureFrame() {
    const captureTimeMs = performance.now();
    const isKeyframe = this.isKeyframeRequested;
    const targetBitrate = this.sender.getTargetBitrate();
    const frame = { captureTimeMs, isKeyframe, delayMs: null, targetBitrate };
    this.frames.push(frame);

    const idleMs = captureTimeMs - (this.sentFrames.at(-1)?.captureTimeMs ?? 0);
    if (this.sender.isCongested() && !isKeyframe && idleMs < STILL_FRAME_INTERVAL_MS) return;
    const sizeFactor = isKeyframe ? KEYFRAME_SIZE_FACTOR : 0.7 + 0.6 * this.getRandom();
    const data = new Uint8Array(
      this.frameBytes ?? (sizeFactor * targetBitrate * FRAME_INTERVAL_MS) / 8_000,
    );
    this.isKeyframeRequested = false;
    this.sentFrames.push(frame);
    this.sender.sendFrame({ data, captureTimeMs, isKeyframe, isUnchanged: false });
  }
}

function transmitPacket(link: LinkModel, byteCount: number, onArrival: () => void) {
  const arrivalTimeMs = link.transmitPacket(byteCount, performance.now());
  if (arrivalTimeMs !== null) setTimeout(onArrival, Math.ceil(arrivalTimeMs - performance.now()));
}
