import type { Answer, Codec, ConnectionToComputer, EndReason, Size } from '@outboard/protocol';

import { createStreamReceiver } from '../media/createStreamReceiver';
import type { StreamListener, StreamReceiver } from '../media/streamReceiver';
import type { DatagramSocket, TabletServices } from '../services';
import type { Settings } from '../settings';
import type { Stats } from '../stats/stats';
import { StatsCollector } from '../stats/StatsCollector';
import type { ClockSync } from './ClockSync';
import { FallbackMonitor } from './FallbackMonitor';
import { Negotiator } from './Negotiator';
import type { Stream } from './session';
import { StallMonitor, type VideoState } from './StallMonitor';

export type VideoServices = Pick<TabletServices, 'videoDecoder' | 'udpSockets' | 'crypto'>;

export interface VideoSessionOptions {
  services: VideoServices;
  settings: Settings;
  computerCodecs: readonly Codec[];
  connection: ConnectionToComputer;
  clock: ClockSync;
  getScreenSize(): Size;
  /** `state` or `stream` changed. */
  onChange(): void;
  onStats(stats: Stats): void;
  onFailure(reason: EndReason): void;
}

interface Reception {
  answer: Answer;
  receiver: StreamReceiver;
  fallbackMonitor: FallbackMonitor;
}

function toStream({ mode, codec, transport, width, height, fps }: Answer): Stream {
  return { mode, codec, transport, width, height, targetFps: fps };
}

/** The part of a session after both sides accept: one stream after another, until a failure. */
export class VideoSession {
  /** What the surface shows: a later answer replaces it when that stream's first frame decodes. */
  stream: Stream | null = null;
  readonly negotiator: Negotiator;

  private readonly stallMonitor: StallMonitor;
  private readonly statsCollector: StatsCollector;
  private reception: Reception | null = null;
  private rtpSocketOpening: Promise<DatagramSocket | null> | null = null;
  private rtpSocket: DatagramSocket | null = null;
  /** Whether frames have arrived, or the decoder has failed, since the last decoded frame. */
  private isDecoderBehind = false;

  constructor(private readonly options: VideoSessionOptions) {
    this.negotiator = new Negotiator({
      ...options,
      decoder: options.services.videoDecoder,
      getRtpPort: () => this.openRtpPort(),
      onOffer: (offer) => options.connection.send(offer),
      onAnswer: (answer) => this.startReception(answer),
    });
    this.stallMonitor = new StallMonitor({
      onStateChange: options.onChange,
      onTimeout: () => options.onFailure(this.getTimeoutReason()),
    });
    this.statsCollector = new StatsCollector(options.onStats);
  }

  get state(): VideoState {
    return this.stallMonitor.state;
  }

  receiveFrame(frame: Uint8Array): void {
    this.reception?.receiver.receiveFrame(frame);
  }

  /** Keeps the last picture. The silence that follows is not a reason for a fallback. */
  stopReception(): void {
    this.reception?.receiver.close();
    this.reception?.fallbackMonitor.stop();
    this.reception = null;
  }

  close(): void {
    this.negotiator.close();
    this.stallMonitor.stop();
    this.statsCollector.stop();
    this.stopReception();
    this.options.services.videoDecoder.stop();
    void this.rtpSocketOpening?.then((socket) => socket?.close());
  }

  private async openRtpPort(): Promise<number | null> {
    this.rtpSocketOpening ??= this.options.services.udpSockets
      .openSocket((datagram, source) => this.reception?.receiver.receiveDatagram(datagram, source))
      .catch(() => null);
    this.rtpSocket = await this.rtpSocketOpening;
    return this.rtpSocket?.port ?? null;
  }

  private startReception(answer: Answer): void {
    const { services, connection, clock } = this.options;
    this.stopReception();
    const fallbackMonitor = new FallbackMonitor(answer, {
      // When the control channel is silent too, the whole network is down and TCP cannot help.
      onRtpSilent: () => {
        if (clock.isPeerResponsive) this.negotiator.fallBackToTcp();
      },
      onH265Undecodable: () => this.negotiator.fallBackToH264(),
    });
    const stream = toStream(answer);
    const receiver = createStreamReceiver({
      answer,
      computerAddress: connection.remoteAddress,
      decoder: services.videoDecoder,
      crypto: services.crypto,
      sendMessage: (message) => connection.send(message),
      sendDatagram: (datagram, destination) => this.rtpSocket?.send(datagram, destination),
      getClockOffsetMs: () => clock.offsetMs,
      getRoundTripMs: () => clock.roundTripMs,
      listener: this.createStreamListener(stream, fallbackMonitor),
    });
    this.reception = { answer, receiver, fallbackMonitor };

    const isFirstAnswer = this.stream === null;
    if (isFirstAnswer) {
      this.stallMonitor.start();
      this.statsCollector.start();
      this.setStream(stream);
    }
  }

  private createStreamListener(stream: Stream, fallbackMonitor: FallbackMonitor): StreamListener {
    return {
      onKeyframeRequested: () => fallbackMonitor.handleKeyframeRequest(),
      onFrameReceived: (frame) => {
        this.isDecoderBehind = true;
        fallbackMonitor.handleReceivedFrame();
        this.statsCollector.addReceivedFrame(frame);
      },
      onFrameDecoded: () => {
        this.isDecoderBehind = false;
        fallbackMonitor.handleDecodedFrame();
        this.statsCollector.addDecodedFrame();
        this.setStream(stream);
        this.stallMonitor.handleDecodedFrame();
      },
      onFramesDropped: (frameCount) => this.statsCollector.addDroppedFrames(frameCount),
      onDecoderError: () => {
        this.isDecoderBehind = true;
      },
    };
  }

  private setStream(stream: Stream): void {
    if (stream === this.stream) return;
    this.stream = stream;
    this.options.onChange();
  }

  private getTimeoutReason(): EndReason {
    if (!this.options.clock.isPeerResponsive) return 'connection-lost';
    if (this.isDecoderBehind) return 'decoder-failed';
    if (this.state !== 'negotiating') return 'stalled';
    const isRtpBlocked =
      this.reception?.answer.transport === 'rtp' && !this.reception.receiver.hasReceivedData;
    return isRtpBlocked ? 'rtp-blocked' : 'no-video';
  }
}
