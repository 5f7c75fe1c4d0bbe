import {
  type ComputerMessage,
  type ConnectionToTablet,
  type EndReason,
  PAIRING_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
  type TabletMessage,
} from '@outboard/protocol';

export interface TabletLinkListener {
  /** Both sides have accepted. Called at most once. */
  onPaired(): void;
  /** Called only after `onPaired`. */
  onMessage(message: TabletMessage): void;
  /** Called exactly once, whichever side closed. */
  onClose(reason: EndReason): void;
}

/** A connection after its handshake. It answers pings, and passes nothing on until both accept. */
export class TabletLink {
  private hasComputerAccepted = false;
  private hasTabletAccepted = false;
  private isClosed = false;
  private readonly pairingTimer = setTimeout(() => this.close('timeout'), PAIRING_TIMEOUT_MS);
  private silenceTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly connection: ConnectionToTablet,
    private readonly listener: TabletLinkListener,
  ) {}

  get isPaired(): boolean {
    return this.hasComputerAccepted && this.hasTabletAccepted;
  }

  /** Delivers the messages that have arrived since the handshake before it returns. */
  start(): void {
    this.restartSilenceTimer();
    this.connection.setListener({
      onMessage: (message) => this.handleMessage(message),
      onClose: (reason) => this.close(reason),
    });
  }

  accept(): void {
    if (this.hasComputerAccepted || this.isClosed) return;
    this.hasComputerAccepted = true;
    this.send({ type: 'accept' });
    this.completePairing();
  }

  send(message: ComputerMessage): void {
    this.connection.send(message);
  }

  /** Idempotent. */
  close(reason: EndReason): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.pairingTimer);
    clearTimeout(this.silenceTimer);
    this.connection.close(reason);
    this.listener.onClose(reason);
  }

  private handleMessage(message: TabletMessage): void {
    if (message.type === 'ping') {
      const { tabletTimeMs } = message;
      this.send({ type: 'pong', tabletTimeMs, computerTimeMs: performance.now() });
    }
    this.restartSilenceTimer();
    if (this.isPaired) {
      this.listener.onMessage(message);
    } else if (message.type === 'accept') {
      this.hasTabletAccepted = true;
      this.completePairing();
    }
  }

  private completePairing(): void {
    if (!this.isPaired) return;
    clearTimeout(this.pairingTimer);
    this.listener.onPaired();
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.close('connection-lost'), SILENCE_TIMEOUT_MS);
  }
}
