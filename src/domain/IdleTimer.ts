/**
 * Calls `onTimeout` once `timeoutMs` has passed since the latest `restart`. A restart of a running
 * timer only stores the time, because React Native crosses into native code for every setTimeout.
 */
export class IdleTimer {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private deadlineMs = 0;

  constructor(
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  /** True when the deadline has passed but a blocked event loop has not run `onTimeout` yet. */
  get isOverdue(): boolean {
    return this.timer !== null && performance.now() >= this.deadlineMs;
  }

  restart(): void {
    this.deadlineMs = performance.now() + this.timeoutMs;
    this.timer ??= setTimeout(() => this.checkDeadline(), this.timeoutMs);
  }

  cancel(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private checkDeadline(): void {
    const remainingMs = this.deadlineMs - performance.now();
    if (remainingMs > 0) {
      this.timer = setTimeout(() => this.checkDeadline(), Math.ceil(remainingMs));
    } else {
      this.timer = null;
      this.onTimeout();
    }
  }
}
