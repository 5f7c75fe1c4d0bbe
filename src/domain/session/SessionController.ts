import {
  type AuthenticatedComputer,
  type EndReason,
  RateLimiter,
  type Size,
} from '@outboard/protocol';

import type { ConnectRequest, TabletServices } from '../services';
import type { Settings } from '../settings';
import { EMPTY_STATS, type Stats } from '../stats/stats';
import { getTrustLevel, type TrustedComputer } from '../trust';
import { ComputerSession } from './ComputerSession';
import type { Session, SessionEnd } from './session';

/** Enough for a user who declines by mistake a few times, and too few to keep the screen covered. */
export const PROMPT_LIMIT = { maxCount: 5, windowMs: 60_000 };

export interface SessionControllerOptions {
  services: TabletServices;
  getSettings(): Settings;
  getScreenSize(): Size;
  getTrustedComputers(): readonly TrustedComputer[];
  onStart(settings: Settings): void;
  onPaired(computer: AuthenticatedComputer, shouldTrust: boolean): void;
  onChange(session: Session): void;
  onStats(stats: Stats): void;
  onEnd(end: SessionEnd): void;
}

/** Decides which request becomes the tablet's one session. */
export class SessionController {
  current: ComputerSession | null = null;

  private readonly promptLimiter = new RateLimiter(PROMPT_LIMIT);
  /**
   * The computer that the user disconnected. If the network dropped the `end` message, it tries to
   * reconnect, and gets that message then. The next session, or leaving the app, clears this.
   */
  private disconnectedFingerprint: string | null = null;

  constructor(private readonly options: SessionControllerOptions) {}

  /**
   * Starts a session and returns true, or closes the connection and returns false.
   * `selectedId` is the id of the list entry that the user pressed Connect on, if any.
   */
  admitRequest(request: ConnectRequest, selectedId?: string): boolean {
    const { services, getScreenSize, onChange, onStats } = this.options;
    const trustLevel = getTrustLevel(
      this.options.getTrustedComputers(),
      request.computer,
      selectedId,
    );
    const isStartedByTablet = selectedId !== undefined;
    const refusal = this.getRefusal(request, trustLevel !== 'trusted', isStartedByTablet);
    if (refusal) {
      request.connection.close(refusal);
      return false;
    }

    this.disconnectedFingerprint = null;
    const settings = this.options.getSettings();
    this.options.onStart(settings);
    this.current = new ComputerSession({
      request,
      trustLevel,
      isStartedByTablet,
      services,
      settings,
      getScreenSize,
      onChange,
      onStats,
      onPaired: (shouldTrust) => {
        this.promptLimiter.resetCount(request.connection.remoteAddress);
        this.options.onPaired(request.computer, shouldTrust);
      },
      onEnd: (end) => this.finishSession(end, request.computer.fingerprint),
    });
    this.current.start();
    return true;
  }

  handleBackground(): void {
    this.current?.end('backgrounded');
    this.disconnectedFingerprint = null;
  }

  private getRefusal(
    request: ConnectRequest,
    needsPrompt: boolean,
    isStartedByTablet: boolean,
  ): EndReason | null {
    if (this.current) return 'busy';
    // The app can leave the foreground while a handshake is under way.
    if (this.options.services.lifecycle.getState() === 'background') return 'backgrounded';
    if (request.isAutomatic && request.computer.fingerprint === this.disconnectedFingerprint) {
      return 'disconnected';
    }
    if (!needsPrompt || isStartedByTablet) return null;
    if (request.isAutomatic) return 'not-trusted';
    return this.promptLimiter.tryAcquire(request.connection.remoteAddress) ? null : 'rate-limited';
  }

  private finishSession(end: SessionEnd, fingerprint: string): void {
    this.current = null;
    if (end.isLocal && end.reason === 'disconnected') this.disconnectedFingerprint = fingerprint;
    this.options.onEnd(end);
    if (!end.wasPairing) {
      this.options.onChange({ state: 'ended', computer: end.computer, endReason: end.reason });
    }
    this.options.onChange({ state: 'idle' });
    this.options.onStats(EMPTY_STATS);
  }
}
