/** Converts distances on one axis to whole scroll steps, and carries the remainder forward. */
export class ScrollAccumulator {
  private remainder = 0;

  /** @param stepDistance The distance that one of the system's scroll steps covers. */
  constructor(private readonly stepDistance: number) {}

  /** Returns the signed number of steps that `distance` completes. */
  addDistance(distance: number): number {
    const totalDistance = this.remainder + distance;
    // Adding 0 turns -0 into 0.
    const stepCount = Math.trunc(totalDistance / this.stepDistance) + 0;
    this.remainder = totalDistance - stepCount * this.stepDistance;
    return stepCount;
  }
}
