import { randomUUID } from 'node:crypto';

import type { AuthenticatedTablet, DisplayMode, EndReason } from '@outboard/protocol';

import type { Endpoint } from '../network/address';
import { DEFAULT_TABLET_SETTINGS } from '../storage/formats';
import type { Initiator } from './authenticateTablet';
import { RECONNECT_INTERVAL_MS, ReconnectPolicy } from './ReconnectPolicy';
import { SessionConnection } from './SessionConnection';
import type { SessionContext } from './sessionContext';
import { createSessionEnd } from './sessionEnd';
import type { SessionEnd, SessionSettings, SessionState, SessionTablet } from './sessionState';
import { areDisplaysAsleep, SleepDetector } from './SleepDetector';

export interface SessionRequest {
  initiator: Initiator;
  tablet: Pick<SessionTablet, 'id' | 'name'>;
  /** Called before each attempt, because the tablet's address can change. */
  listEndpoints(tabletId: string | null): Endpoint[];
  /** A setting that is omitted takes the value stored for the tablet. */
  settings: Partial<SessionSettings> & { mode: DisplayMode };
}

/** A session with one tablet, from the request to its end, across lost connections. */
export class Session {
  state: SessionState;
  /** Whether both sides have accepted, on any of its connections. */
  hasPaired = false;

  private readonly reconnectPolicy = new ReconnectPolicy(() => this.handleDeadline());
  private readonly sleepDetector = new SleepDetector(() => this.handleSleep());
  private connection: SessionConnection | null = null;
  private requestedEnd: SessionEnd | null = null;
  private cancelRetryDelay: (() => void) | null = null;
  private chosenSettings: SessionRequest['settings'];

  constructor(
    private readonly context: SessionContext,
    readonly request: SessionRequest,
    private readonly onChange: (state: SessionState) => void,
  ) {
    this.chosenSettings = request.settings;
    this.state = {
      id: randomUUID(),
      tablet: { ...request.tablet, fingerprint: null },
      settings: this.resolveSettings(null),
      status: { phase: 'connecting' },
    };
  }

  /** Call once. Resolves when the session has ended and released everything. Never rejects. */
  async run(): Promise<SessionEnd> {
    let end = await this.runConnection(this.request.initiator);
    const { fingerprint } = this.state.tablet;
    while (fingerprint && !this.requestedEnd && this.reconnectPolicy.shouldRetry(end.reason)) {
      this.updateState({ status: { phase: 'reconnecting' } });
      do await this.waitForRetryDelay();
      while (await this.shouldWaitForDisplays());
      if (this.requestedEnd) break;
      end = await this.runConnection({ type: 'automatic', requiredFingerprint: fingerprint });
    }
    end = this.requestedEnd ?? end;

    this.reconnectPolicy.stop();
    this.sleepDetector.stop();
    await this.context.virtualDisplays.release(this.state.id);
    this.updateState({ status: { phase: 'ended', end } });
    return end;
  }

  answerPrompt(isAccepted: boolean): void {
    if (this.state.status.phase !== 'pairing') return;
    if (isAccepted) this.connection?.acceptPrompt();
    else this.end('declined');
  }

  updateSettings(changes: Partial<SessionSettings>): void {
    this.chosenSettings = { ...this.chosenSettings, ...changes };
    this.updateState({ settings: { ...this.state.settings, ...changes } });
    this.connection?.updateSettings(this.state.settings);
  }

  /** Works in every phase, and no reconnection follows. */
  end(reason: EndReason): void {
    this.requestedEnd ??= createSessionEnd(reason);
    this.connection?.close(this.requestedEnd);
    this.cancelRetryDelay?.();
  }

  private async runConnection(initiator: Initiator): Promise<SessionEnd> {
    this.connection = new SessionConnection({
      context: this.context,
      sessionId: this.state.id,
      initiator,
      endpoints: this.request.listEndpoints(this.state.tablet.id),
      getSettings: () => this.state.settings,
      onAuthenticated: (tablet) =>
        this.updateState({ tablet, settings: this.resolveSettings(tablet) }),
      onPrompt: (prompt) => this.updateState({ status: { phase: 'pairing', prompt } }),
      onPaired: () => {
        this.hasPaired = true;
        if (!this.reconnectPolicy.isReconnecting)
          this.updateState({ status: { phase: 'negotiating' } });
      },
      onProgress: ({ displayId, ...progress }) => {
        this.reconnectPolicy.recordStream();
        // Mirror stays on this display even if another becomes the primary one.
        const { settings } = this.state;
        if (settings.mode === 'mirror' && settings.displayId === null)
          this.updateSettings({ displayId });
        this.updateState({ status: { phase: 'streaming', ...progress } });
      },
    });
    const end = await this.connection.run();
    this.connection = null;
    this.sleepDetector.checkForWake();
    if (end.reason === 'sleep') this.handleSleep();
    return end;
  }

  private resolveSettings(tablet: AuthenticatedTablet | null): SessionSettings {
    const storedTablet =
      tablet && this.context.trustedTablets.findByFingerprint(tablet.fingerprint);
    const { resolution, isViewOnly } = storedTablet ?? DEFAULT_TABLET_SETTINGS;
    return { displayId: null, resolution, isViewOnly, ...this.chosenSettings };
  }

  private async waitForRetryDelay(): Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => {
      this.cancelRetryDelay = resolve;
      timer = setTimeout(resolve, RECONNECT_INTERVAL_MS);
    });
    clearTimeout(timer);
    this.sleepDetector.checkForWake();
  }

  /** While the displays sleep there is nothing to stream, and the time counts as sleep. */
  private async shouldWaitForDisplays(): Promise<boolean> {
    if (!(await areDisplaysAsleep(this.context.platform))) return false;
    this.handleSleep();
    return !this.requestedEnd;
  }

  /** Extend resumes on a new connection. Mirror ends, since its audience may have changed. */
  private handleSleep(): void {
    if (this.state.settings.mode === 'mirror' || !this.reconnectPolicy.hasStreamed) {
      this.end('sleep');
    } else {
      if (this.reconnectPolicy.isReconnecting) this.reconnectPolicy.restartDeadline();
      this.connection?.close(createSessionEnd('sleep'));
    }
  }

  private handleDeadline(): void {
    // Time asleep does not count: a wake restarts the deadline.
    if (!this.sleepDetector.checkForWake()) this.end('connection-lost');
  }

  private updateState(changes: Partial<SessionState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }
}
