import {
  type Answer,
  type ComputerIdentity,
  type ComputerMessage,
  type ConnectionToTablet,
  type DisplayMode,
  type EndReason,
  fitSize,
  getEndReason,
  initiateHandshake,
  type InputMessage,
  inputMessageSchema,
  type Offer,
  type RecordSocket,
  type Size,
  type TabletMessage,
} from '@outboard/protocol';

import type { DatagramSocket, UdpSockets } from '@/domain/services';

import { DEFAULT_FRAME_SCRIPT, type FakeFrameScript, FakeStream } from './FakeStream';
import { portableCrypto } from './portableCrypto';

/** How the computer behaves. A test may change `connection.script` at any time. */
export interface FakeConnectionScript extends FakeFrameScript {
  mode: DisplayMode;
  /** The mirrored display. Null gives a picture of the tablet's own size. */
  displaySize: Size | null;
  /** What the computer tells the tablet in the handshake. */
  trustsTablet: boolean;
  /** When false, the computer's user has not confirmed yet; call `accept()`. */
  acceptsAtOnce: boolean;
  answersOffers: boolean;
  /** Replaces fields of each answer. */
  answerOverrides: Partial<Answer>;
  /** Makes the connection automatic. */
  requiredFingerprint?: string;
}

const DEFAULT_SCRIPT: FakeConnectionScript = {
  ...DEFAULT_FRAME_SCRIPT,
  mode: 'mirror',
  displaySize: null,
  trustsTablet: true,
  acceptsAtOnce: true,
  answersOffers: true,
  answerOverrides: {},
};

/** The computer's end of the control channel: it follows `script` and records what it receives. */
export class FakeConnection {
  readonly script: FakeConnectionScript;
  /** The code that the computer computed. Null if the handshake failed. */
  pairingCode: string | null = null;
  tabletFingerprint: string | null = null;
  /** The tablet's reason, or the failure. Null while the connection is open. */
  endReason: EndReason | null = null;
  readonly receivedMessages: TabletMessage[] = [];
  /** The stream of the latest answer. */
  stream: FakeStream | null = null;

  private connection: ConnectionToTablet | null = null;
  private socket: RecordSocket | null = null;
  private rtpSocket: DatagramSocket | null = null;

  constructor(
    private readonly identity: ComputerIdentity,
    private readonly udpSockets: UdpSockets,
    script: Partial<FakeConnectionScript>,
  ) {
    this.script = { ...DEFAULT_SCRIPT, ...script };
  }

  get receivedInput(): InputMessage[] {
    return this.receivedMessages.flatMap(
      (message) => inputMessageSchema.safeParse(message).data ?? [],
    );
  }

  get receivedOffers(): Offer[] {
    return this.receivedMessages.filter((message) => message.type === 'offer');
  }

  async open(socket: RecordSocket): Promise<void> {
    this.socket = socket;
    try {
      const { connection, pairingCode, tablet } = await initiateHandshake(socket, {
        identity: this.identity,
        crypto: portableCrypto,
        isTrusted: () => this.script.trustsTablet,
        requiredFingerprint: this.script.requiredFingerprint,
      });
      this.connection = connection;
      this.pairingCode = pairingCode;
      this.tabletFingerprint = tablet.fingerprint;
      this.rtpSocket = await this.udpSockets.openSocket(() => undefined);
      if (this.script.acceptsAtOnce) this.accept();
      connection.setListener({
        onMessage: (message) => this.handleMessage(message),
        onClose: (reason) => this.release(reason),
      });
    } catch (error) {
      this.release(getEndReason(error, 'unknown'));
    }
  }

  accept(): void {
    this.send({ type: 'accept' });
  }

  send(message: ComputerMessage): void {
    this.connection?.send(message);
  }

  pauseFrames(): void {
    this.script.sendsFrames = false;
  }

  resumeFrames(): void {
    this.script.sendsFrames = true;
  }

  /** Answers the latest offer with the first codec and transport that it lists. */
  answerOffer(): void {
    const { connection, rtpSocket, script } = this;
    const offer = this.receivedOffers.at(-1);
    const offeredCodec = offer?.codecs[0];
    const transport = offer?.transports[0];
    if (!connection || !rtpSocket || !offer || !offeredCodec || !transport) {
      throw new Error('There is no offer to answer');
    }
    this.stream?.stop();
    this.stream = new FakeStream({
      script,
      transport,
      connection,
      rtpSocket,
      rtpPort: offer.rtpPort ?? 0,
      fps: offer.maxFps,
    });
    const displaySize = script.mode === 'mirror' ? script.displaySize : null;
    this.send({
      type: 'answer',
      offerIndex: offer.offerIndex,
      mode: script.mode,
      codec: offeredCodec.codec,
      transport,
      ...fitSize(displaySize ?? offer.nativeSize, offeredCodec.maxSize),
      fps: offer.maxFps,
      ssrc: this.stream.ssrc,
      mediaKey: this.stream.mediaKey,
      ...script.answerOverrides,
    });
  }

  end(reason: EndReason): void {
    this.connection?.close(reason);
    this.release(reason);
  }

  /** Closes the socket without an `end` message, as a killed process does. */
  resetSocket(): void {
    this.socket?.close();
    this.release('connection-lost');
  }

  private handleMessage(message: TabletMessage): void {
    this.receivedMessages.push(message);
    if (message.type === 'ping') {
      const computerTimeMs = performance.now() + this.script.clockOffsetMs;
      this.send({ type: 'pong', tabletTimeMs: message.tabletTimeMs, computerTimeMs });
    } else if (message.type === 'offer' && this.script.answersOffers) {
      this.answerOffer();
    } else if (message.type === 'keyframeRequest' && message.ssrc === this.stream?.ssrc) {
      this.stream.requestKeyframe();
    }
  }

  private release(reason: EndReason): void {
    this.endReason = reason;
    this.stream?.stop();
    this.rtpSocket?.close();
  }
}
