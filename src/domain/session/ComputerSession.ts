import {
  type ComputerMessage,
  type EndReason,
  type InputMessage,
  PAIRING_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
  type Size,
} from '@outboard/protocol';

import { IdleTimer } from '../IdleTimer';
import type { ConnectRequest } from '../services';
import type { Settings } from '../settings';
import type { Stats } from '../stats/stats';
import type { TrustLevel } from '../trust';
import { ClockSync } from './ClockSync';
import { InputCoalescer } from './InputCoalescer';
import type { Pairing, Session, SessionComputer, SessionEnd } from './session';
import { type VideoServices, VideoSession } from './VideoSession';

/** Dragging a window's edge reports many sizes; only the one that it rests at is offered. */
const RESIZE_DEBOUNCE_MS = 150;

export interface ComputerSessionOptions {
  request: ConnectRequest;
  trustLevel: TrustLevel;
  isStartedByTablet: boolean;
  services: VideoServices;
  settings: Settings;
  getScreenSize(): Size;
  /** Both sides accepted. `shouldTrust` is the state of the prompt's Trust toggle. */
  onPaired(shouldTrust: boolean): void;
  onChange(session: Session): void;
  onStats(stats: Stats): void;
  /** The last call. Everything has been released. */
  onEnd(end: SessionEnd): void;
}

function getFirstStep({ trustLevel, request }: ComputerSessionOptions): Pairing['step'] {
  if (trustLevel !== 'trusted') return 'prompt';
  return request.isTrustedByPeer ? 'trusted' : 'waiting';
}

/** One connection to one computer, from the end of the handshake to the end of the session. */
export class ComputerSession {
  private readonly computer: SessionComputer;
  private readonly clock: ClockSync;
  private readonly input: InputCoalescer;
  private readonly pairingTimer = new IdleTimer(PAIRING_TIMEOUT_MS, () => this.end('timeout'));
  /** Runs during pairing only. Afterwards the deadlines on frames detect a silent computer. */
  private readonly silenceTimer = new IdleTimer(SILENCE_TIMEOUT_MS, () =>
    this.end('connection-lost'),
  );
  private readonly resizeTimer = new IdleTimer(
    RESIZE_DEBOUNCE_MS,
    () => void this.video?.negotiator.sendOffer(),
  );
  private pairing: Pairing;
  private shouldTrust = false;
  private hasComputerAccepted = false;
  private isInputEnabled = true;
  /** Null until both sides have accepted. */
  private video: VideoSession | null = null;
  private isEnded = false;

  constructor(private readonly options: ComputerSessionOptions) {
    const { connection, computer, pairingCode } = options.request;
    this.computer = { id: computer.id, name: computer.name, os: computer.os };
    this.clock = new ClockSync((message) => connection.send(message));
    this.input = new InputCoalescer((message) => connection.send(message));
    this.pairing = {
      step: getFirstStep(options),
      code: pairingCode,
      hasKeyChanged: options.trustLevel === 'key-changed',
      isStartedByTablet: options.isStartedByTablet,
      expiryTimeMs: performance.now() + PAIRING_TIMEOUT_MS,
    };
  }

  start(): void {
    const { request, trustLevel } = this.options;
    request.revealNonce(trustLevel === 'trusted');
    this.clock.start();
    if (trustLevel === 'trusted') request.connection.send({ type: 'accept' });
    this.pairingTimer.restart();
    this.silenceTimer.restart();
    this.publishSession();
    request.connection.setListener({
      onMessage: (message) => this.handleMessage(message),
      onFrame: (frame) => this.video?.receiveFrame(frame),
      onClose: (reason) => this.release(reason, false),
    });
  }

  acceptPairing(shouldTrust: boolean): void {
    if (this.pairing.step !== 'prompt') return;
    this.shouldTrust = shouldTrust;
    this.pairing = { ...this.pairing, step: 'waiting' };
    this.options.request.connection.send({ type: 'accept' });
    if (this.hasComputerAccepted) this.startVideo();
    else this.publishSession();
  }

  sendInput(message: InputMessage): void {
    if (this.isInputEnabled && this.video && this.video.state !== 'negotiating')
      this.input.push(message);
  }

  handleResize(): void {
    if (this.video) this.resizeTimer.restart();
  }

  /** Ends the session from this side, and tells the computer why. */
  end(reason: EndReason): void {
    this.options.request.connection.close(reason);
    this.release(reason, true);
  }

  private handleMessage(message: ComputerMessage): void {
    if (!this.video) this.silenceTimer.restart();
    switch (message.type) {
      case 'accept':
        this.hasComputerAccepted = true;
        if (!this.video && this.pairing.step !== 'prompt') this.startVideo();
        break;
      case 'pong':
        this.clock.handlePong(message);
        break;
      case 'answer':
        if (this.video) this.video.negotiator.handleAnswer(message);
        else this.end('protocol-error');
        break;
      case 'streamStop':
        this.video?.stopReception();
        break;
      case 'inputState':
        this.isInputEnabled = message.isEnabled;
        this.input.clear();
        this.publishSession();
        break;
    }
  }

  private startVideo(): void {
    const { request, services, settings, getScreenSize, onStats } = this.options;
    this.pairingTimer.cancel();
    this.silenceTimer.cancel();
    this.options.onPaired(this.shouldTrust);
    this.video = new VideoSession({
      services,
      settings,
      getScreenSize,
      onStats,
      computerCodecs: request.computer.codecs,
      connection: request.connection,
      clock: this.clock,
      onChange: () => this.publishSession(),
      onFailure: (reason) => this.end(reason),
    });
    void this.video.negotiator.sendOffer();
    this.publishSession();
  }

  private publishSession(): void {
    if (this.isEnded) return;
    const { computer, pairing, video, isInputEnabled } = this;
    this.options.onChange(
      video
        ? { state: video.state, computer, stream: video.stream, isInputEnabled }
        : { state: 'pairing', computer, pairing },
    );
  }

  private release(reason: EndReason, isLocal: boolean): void {
    if (this.isEnded) return;
    this.isEnded = true;
    this.pairingTimer.cancel();
    this.silenceTimer.cancel();
    this.resizeTimer.cancel();
    this.clock.stop();
    this.input.clear();
    this.video?.close();
    this.options.onEnd({
      reason,
      isLocal,
      wasPairing: this.video === null,
      computer: this.computer,
    });
  }
}
