import type { Answer } from '@outboard/protocol';

import { IdleTimer } from '../IdleTimer';

/** Three still-screen intervals, and short enough for a fallback to beat the 2 s stall. */
export const FALLBACK_TIMEOUT_MS = 1_500;

export interface FallbackListener {
  /** An RTP stream delivered no frame for FALLBACK_TIMEOUT_MS. Repeats while that lasts. */
  onRtpSilent(): void;
  /** An H.265 stream delivered frames for FALLBACK_TIMEOUT_MS, and none decoded. */
  onH265Undecodable(): void;
}

/** Watches the stream of one answer for the two failures that another offer can mend. */
export class FallbackMonitor {
  private readonly rtpTimer = new IdleTimer(FALLBACK_TIMEOUT_MS, () => this.handleRtpTimeout());
  private readonly h265Timer = new IdleTimer(FALLBACK_TIMEOUT_MS, () =>
    this.listener.onH265Undecodable(),
  );
  private hasRequestedKeyframe = false;
  private hasReceivedFrame = false;

  constructor(
    private readonly answer: Pick<Answer, 'codec' | 'transport'>,
    private readonly listener: FallbackListener,
  ) {}

  handleKeyframeRequest(): void {
    if (this.answer.transport === 'rtp' && !this.hasRequestedKeyframe) this.rtpTimer.restart();
    this.hasRequestedKeyframe = true;
  }

  handleReceivedFrame(): void {
    if (this.answer.transport === 'rtp') this.rtpTimer.restart();
    if (this.answer.codec === 'h265' && !this.hasReceivedFrame) this.h265Timer.restart();
    this.hasReceivedFrame = true;
  }

  handleDecodedFrame(): void {
    this.h265Timer.cancel();
  }

  stop(): void {
    this.rtpTimer.cancel();
    this.h265Timer.cancel();
  }

  private handleRtpTimeout(): void {
    this.rtpTimer.restart();
    this.listener.onRtpSilent();
  }
}
