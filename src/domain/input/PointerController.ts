import type { InputMessage, Point, PointerButton, Rectangle } from '@outboard/protocol';

import { getDistance, isPointWithin, normalizePoint } from './geometry';
import type { Gesture } from './gestures';
import { ScrollMomentum } from './ScrollMomentum';

/** Within the default double-click interval of macOS and Windows (500 ms) and of GTK (400 ms). */
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** Two taps of one finger land up to this far apart; a computer allows about 4 pixels. */
const FINGER_DOUBLE_TAP_RADIUS_POINTS = 20;
/** Small enough that it does not displace the strokes of handwriting. */
const STYLUS_DOUBLE_TAP_RADIUS_POINTS = 4;

export interface PointerMapping {
  /** Where the picture is drawn, in the coordinates of the touches. */
  pictureBounds: Rectangle;
  /** Pixels of the picture in one point of the view. */
  pixelsPerPoint: number;
  /** Whether the pointer goes to the finger, or moves by the finger's distance. */
  isAbsolute: boolean;
  /** Multiplies relative movement. */
  pointerSpeed: number;
}

/** Translates gestures into the protocol's pointer messages. */
export class PointerController {
  private readonly momentum = new ScrollMomentum((dx, dy) => this.scrollBy(dx, dy));
  private mapping: PointerMapping | null = null;
  private lastPress: { position: Point; timeMs: number } | null = null;
  private isDragging = false;
  /** A tap that stops momentum does not click what happens to be passing under the pointer. */
  private hasStoppedMomentum = false;

  constructor(private readonly sendInput: (message: InputMessage) => void) {}

  /** Releases the button and stops momentum. While `mapping` is null, nothing is sent. */
  setMapping(mapping: PointerMapping | null): void {
    this.momentum.stop();
    this.endDrag();
    this.lastPress = null;
    this.mapping = mapping;
  }

  handleGesture(gesture: Gesture): void {
    const { mapping } = this;
    if (!mapping) return;

    switch (gesture.type) {
      case 'begin':
        this.hasStoppedMomentum = this.momentum.isRunning;
        return this.momentum.stop();
      case 'tap':
        return this.click(gesture, mapping);
      case 'move':
        return this.move(gesture, mapping);
      case 'dragStart':
        return this.startDrag(gesture, mapping);
      case 'dragEnd':
        return this.endDrag();
      case 'scrollStart':
        this.momentum.stop();
        this.momentum.addSample(gesture.position, gesture.timeMs);
        // The computer scrolls the window under its pointer.
        if (mapping.isAbsolute) this.moveTo(gesture.position, mapping);
        return;
      case 'scroll':
        this.momentum.addSample(gesture.to, gesture.timeMs);
        return this.scrollBy(gesture.to.x - gesture.from.x, gesture.to.y - gesture.from.y);
      case 'scrollEnd':
        return this.momentum.start(gesture.timeMs);
      case 'edgeSwipe':
        return;
    }
  }

  private click(tap: Extract<Gesture, { type: 'tap' }>, mapping: PointerMapping): void {
    if (tap.touchCount > 2 || this.hasStoppedMomentum) return;
    if (!isPointWithin(tap.position, mapping.pictureBounds)) return;

    const button = tap.touchCount === 1 ? 'left' : 'right';
    if (mapping.isAbsolute) {
      const radius = FINGER_DOUBLE_TAP_RADIUS_POINTS;
      const position =
        button === 'left' ? this.recordPress(tap.position, tap.timeMs, radius) : tap.position;
      this.moveTo(position, mapping);
    }
    this.setButton(button, true);
    this.setButton(button, false);
  }

  private move(move: Extract<Gesture, { type: 'move' }>, mapping: PointerMapping): void {
    if (mapping.isAbsolute || move.isStylus) return this.moveTo(move.to, mapping);
    const scale = mapping.pixelsPerPoint * mapping.pointerSpeed;
    this.sendInput({
      type: 'pointerMoveBy',
      dx: (move.to.x - move.from.x) * scale,
      dy: (move.to.y - move.from.y) * scale,
    });
  }

  private startDrag(start: Extract<Gesture, { type: 'dragStart' }>, mapping: PointerMapping): void {
    if (!isPointWithin(start.position, mapping.pictureBounds)) return;
    if (start.isStylus) {
      const radius = STYLUS_DOUBLE_TAP_RADIUS_POINTS;
      this.moveTo(this.recordPress(start.position, start.timeMs, radius), mapping);
    } else if (mapping.isAbsolute) {
      this.moveTo(start.position, mapping);
    }
    this.isDragging = true;
    this.setButton('left', true);
  }

  private endDrag(): void {
    if (this.isDragging) this.setButton('left', false);
    this.isDragging = false;
  }

  /** Returns where to press: for the second tap of a double tap, the position of the first. */
  private recordPress(position: Point, timeMs: number, radius: number): Point {
    const previous = this.lastPress;
    const isRepeated =
      previous !== null &&
      timeMs - previous.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
      getDistance(previous.position, position) <= radius;
    this.lastPress = { position: isRepeated ? previous.position : position, timeMs };
    return this.lastPress.position;
  }

  /** The content follows the fingers, so the message has the opposite sign. */
  private scrollBy(fingerDx: number, fingerDy: number): void {
    if (!this.mapping) return;
    const scale = this.mapping.pixelsPerPoint;
    this.sendInput({ type: 'scroll', dx: 0 - fingerDx * scale, dy: 0 - fingerDy * scale });
  }

  private moveTo(position: Point, mapping: PointerMapping): void {
    this.sendInput({ type: 'pointerMove', ...normalizePoint(position, mapping.pictureBounds) });
  }

  private setButton(button: PointerButton, isPressed: boolean): void {
    this.sendInput({ type: 'pointerButton', button, isPressed });
  }
}
