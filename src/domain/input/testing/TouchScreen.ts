import type { Point } from '@outboard/protocol';

import type { Touch, TouchUpdate } from '../gestures';

/** Produces the updates of a touch screen. */
export class TouchScreen {
  private touches: Touch[] = [];
  private isStylus = false;

  constructor(private readonly onUpdate: (update: TouchUpdate) => void) {}

  /** Adds fingers, one update each, as both platforms report them. */
  press(...points: Point[]) {
    this.isStylus = false;
    points.forEach((point) => this.addTouch(point));
  }

  pressStylus(point: Point) {
    this.isStylus = true;
    this.addTouch(point);
  }

  moveBy(dx: number, dy: number) {
    this.touches = this.touches.map(({ id, x, y }) => ({ id, x: x + dx, y: y + dy }));
    this.emitUpdate('move', this.touches);
  }

  /** Lifts the latest `count` touches, one update each. */
  lift(count = this.touches.length) {
    for (const touch of this.touches.splice(-count).reverse()) this.emitUpdate('up', [touch]);
  }

  cancel() {
    this.emitUpdate('cancel', this.touches.splice(0));
  }

  tap(...points: Point[]) {
    this.press(...points);
    this.lift();
  }

  private addTouch(point: Point) {
    const touch = { id: this.touches.length, ...point };
    this.touches.push(touch);
    this.emitUpdate('down', [touch]);
  }

  private emitUpdate(phase: TouchUpdate['phase'], touches: Touch[]) {
    this.onUpdate({ phase, touches, isStylus: this.isStylus, timeMs: performance.now() });
  }
}
