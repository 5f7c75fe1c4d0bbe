import { packetizeFrame, parseNack, type PlainFrame, type Transport } from '@outboard/protocol';

import { createEncryptor, createPlainFrame } from '../../../../protocol/src/media/testing/frames';
import { createStreamReceiver } from '../createStreamReceiver';
import { COMPUTER, createAnswer, frameCrypto, RecordingDecoder } from './receiverDoubles';

export const ROUND_TRIP_MS = 6;
export const CLOCK_OFFSET_MS = 1_000;

/** A receiver under fake timers, and the means to script the computer that sends to it. */
export class ReceiverFixture {
  readonly encryptor = createEncryptor();
  readonly decoder = new RecordingDecoder();
  readonly sendMessage = vi.fn();
  readonly sendDatagram = vi.fn();
  readonly listener = {
    onKeyframeRequested: vi.fn(),
    onFrameReceived: vi.fn(),
    onFrameDecoded: vi.fn(),
    onFramesDropped: vi.fn(),
    onDecoderError: vi.fn(),
  };
  readonly receiver;

  private nextSequenceNumber = 0;

  constructor(transport: Transport, crypto = frameCrypto) {
    this.receiver = createStreamReceiver({
      answer: createAnswer(this.encryptor, transport),
      computerAddress: COMPUTER.address,
      decoder: this.decoder,
      crypto,
      sendMessage: this.sendMessage,
      sendDatagram: this.sendDatagram,
      getClockOffsetMs: () => CLOCK_OFFSET_MS,
      getRoundTripMs: () => ROUND_TRIP_MS,
      listener: this.listener,
    });
  }

  /** Returns a fixture that decoded keyframe 0 a second ago, with its mocks cleared. */
  static async startStreaming(transport: Transport, crypto = frameCrypto) {
    const fixture = new ReceiverFixture(transport, crypto);
    fixture.decoder.listener.onKeyframeNeeded();
    await vi.advanceTimersByTimeAsync(0);
    await fixture.deliverFrames(fixture.createFrame({ isKeyframe: true }));
    await vi.advanceTimersByTimeAsync(1_000);
    vi.clearAllMocks();
    return fixture;
  }

  get keyframeRequestCount() {
    return this.listMessages('keyframeRequest').length;
  }

  /** The sequence numbers of each NACK. */
  get nacks() {
    return this.sendDatagram.mock.calls.map(([datagram]) => parseNack(datagram)?.sequenceNumbers);
  }

  listMessages(type: string) {
    return this.sendMessage.mock.calls.flat().filter((message) => message.type === type);
  }

  /** Returns the next frame, in the form of each transport. */
  createFrame(fields: Partial<PlainFrame> = {}) {
    const frame = this.encryptor.encryptFrame(createPlainFrame(fields));
    const datagrams = packetizeFrame(frame, this.nextSequenceNumber);
    this.nextSequenceNumber += datagrams.length;
    return { bytes: frame.bytes, datagrams };
  }

  /** Offers each frame on both transports; the receiver takes only the negotiated one. */
  async deliverFrames(...frames: { bytes: Uint8Array; datagrams: Uint8Array[] }[]) {
    for (const { bytes, datagrams } of frames) {
      this.receiver.receiveFrame(bytes);
      await this.deliverDatagrams(datagrams);
    }
  }

  async deliverDatagrams(datagrams: Uint8Array[], source = COMPUTER) {
    for (const datagram of datagrams) this.receiver.receiveDatagram(datagram, source);
    await vi.advanceTimersByTimeAsync(0);
  }
}
