/** The lowest value of the last one to two windows. */
export class WindowedMinimum {
  private windowStartTimeMs = performance.now();
  private currentMinimum = Infinity;
  private previousMinimum = Infinity;

  constructor(private readonly windowMs: number) {}

  /** 0 until a value is added. */
  get value(): number {
    const minimum = Math.min(this.currentMinimum, this.previousMinimum);
    return minimum === Infinity ? 0 : minimum;
  }

  /** Returns the amount by which `value` exceeds the minimum. */
  addValue(value: number): number {
    const nowMs = performance.now();
    if (nowMs - this.windowStartTimeMs >= this.windowMs) {
      this.windowStartTimeMs = nowMs;
      this.previousMinimum = this.currentMinimum;
      this.currentMinimum = Infinity;
    }
    this.currentMinimum = Math.min(this.currentMinimum, value);
    return value - this.value;
  }
}
