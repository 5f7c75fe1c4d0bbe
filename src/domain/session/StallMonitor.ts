import { NEGOTIATION_TIMEOUT_MS, STALL_END_TIMEOUT_MS, STALL_TIMEOUT_MS } from '@outboard/protocol';

import { IdleTimer } from '../IdleTimer';

export type VideoState = 'negotiating' | 'streaming' | 'reconnecting';

export interface StallListener {
  onStateChange(state: VideoState): void;
  /** No first frame decoded in time, or a stall outlasted STALL_END_TIMEOUT_MS. */
  onTimeout(): void;
}

/** The states that decoded frames drive. Both stall deadlines count from the last decoded frame. */
export class StallMonitor {
  state: VideoState = 'negotiating';

  private readonly firstFrameTimer = new IdleTimer(NEGOTIATION_TIMEOUT_MS, () =>
    this.listener.onTimeout(),
  );
  private readonly stallTimer = new IdleTimer(STALL_TIMEOUT_MS, () =>
    this.setState('reconnecting'),
  );
  private readonly endTimer = new IdleTimer(STALL_END_TIMEOUT_MS, () => this.listener.onTimeout());

  constructor(private readonly listener: StallListener) {}

  /** Call at the first answer. */
  start(): void {
    this.firstFrameTimer.restart();
  }

  handleDecodedFrame(): void {
    if (this.endTimer.isOverdue) {
      this.listener.onTimeout();
      return;
    }
    this.firstFrameTimer.cancel();
    this.stallTimer.restart();
    this.endTimer.restart();
    this.setState('streaming');
  }

  stop(): void {
    this.firstFrameTimer.cancel();
    this.stallTimer.cancel();
    this.endTimer.cancel();
  }

  private setState(state: VideoState): void {
    if (state === this.state) return;
    this.state = state;
    this.listener.onStateChange(state);
  }
}
