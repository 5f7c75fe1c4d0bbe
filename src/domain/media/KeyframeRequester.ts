/** The companion encodes at most two requested keyframes a second. */
export const KEYFRAME_REQUEST_INTERVAL_MS = 500;

/** Repeats a keyframe request until it is cancelled, at most once per interval. */
export class KeyframeRequester {
  private isKeyframeNeeded = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendRequest: () => void) {}

  requestKeyframe(): void {
    this.isKeyframeNeeded = true;
    if (this.timer === undefined) this.sendIfNeeded();
  }

  cancelRequest(): void {
    this.isKeyframeNeeded = false;
  }

  close(): void {
    clearTimeout(this.timer);
  }

  private sendIfNeeded(): void {
    this.timer = undefined;
    if (!this.isKeyframeNeeded) return;
    this.timer = setTimeout(() => this.sendIfNeeded(), KEYFRAME_REQUEST_INTERVAL_MS);
    this.sendRequest();
  }
}
