import type { EndReason } from '@outboard/protocol';

/** The virtual display stays this long, so that windows keep their positions. */
export const RECONNECT_TIMEOUT_MS = 60_000;
export const RECONNECT_INTERVAL_MS = 1_000;
/** The tablet's stale session expires after SILENCE_TIMEOUT_MS. After that, `busy` is real. */
export const BUSY_RETRY_TIMEOUT_MS = 15_000;

/** A stream that ends for one of these reasons was not ended by a user. */
const INTERRUPTIONS: EndReason[] = ['connection-lost', 'stalled', 'sleep'];
/** An attempt that fails for one of these reasons may succeed once the network is back. */
const TRANSIENT_FAILURES: EndReason[] = [
  ...INTERRUPTIONS,
  'unreachable',
  'outside-subnet',
  'handshake-timeout',
  'negotiation-timeout',
  'rate-limited',
];

/** Decides whether a session connects again, and for how long it tries. */
export class ReconnectPolicy {
  hasStreamed = false;

  private deadlineTimer: NodeJS.Timeout | undefined;
  private firstBusyTimeMs: number | null = null;

  /** `onDeadline` is called RECONNECT_TIMEOUT_MS after an interruption without a new stream. */
  constructor(private readonly onDeadline: () => void) {}

  get isReconnecting(): boolean {
    return this.deadlineTimer !== undefined;
  }

  recordStream(): void {
    this.hasStreamed = true;
    this.stop();
  }

  /** Call with the reason for which each connection, or attempt, ended. */
  shouldRetry(reason: EndReason): boolean {
    if (!this.isReconnecting) {
      if (!this.hasStreamed || !INTERRUPTIONS.includes(reason)) return false;
      this.restartDeadline();
      return true;
    }
    if (reason !== 'busy') return TRANSIENT_FAILURES.includes(reason);
    this.firstBusyTimeMs ??= performance.now();
    return performance.now() - this.firstBusyTimeMs < BUSY_RETRY_TIMEOUT_MS;
  }

  restartDeadline(): void {
    this.stop();
    this.deadlineTimer = setTimeout(this.onDeadline, RECONNECT_TIMEOUT_MS);
  }

  stop(): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
    this.firstBusyTimeMs = null;
  }
}
