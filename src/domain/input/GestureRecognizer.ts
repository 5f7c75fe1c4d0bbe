import type { Point } from '@outboard/protocol';

import { getCentroid, getDistance } from './geometry';
import type { Gesture, Touch, TouchUpdate } from './gestures';

/** A touch that stays within this distance of its origin is stationary. Android's default. */
export const TOUCH_SLOP_POINTS = 8;
/** A stationary finger starts a drag after this long. Android's default. */
export const LONG_PRESS_MS = 400;
/** The downward distance that completes a top-edge swipe. */
export const EDGE_SWIPE_DISTANCE_POINTS = 24;

interface TrackedTouch {
  origin: Point;
  position: Point;
}

type State =
  | { name: 'idle' }
  /** Every touch is stationary. `origins` includes the touches that have lifted. */
  | { name: 'undecided'; origins: Point[]; startTimeMs: number }
  | { name: 'moving' }
  | { name: 'swiping' }
  | { name: 'dragging'; isStylus: boolean }
  | { name: 'scrolling' }
  /** The gesture is over, and its remaining touches have no effect. */
  | { name: 'finished' };

interface GestureRecognizerOptions {
  /** A swipe that starts above this y coordinate is a top-edge swipe. */
  getEdgeHeight(): number;
  onGesture(gesture: Gesture): void;
}

/**
 * Classifies raw touches. One state machine decides between all gestures, so they exclude each
 * other and a tap is reported as its last finger lifts, without waiting for another to fail.
 */
export class GestureRecognizer {
  private readonly touches = new Map<number, TrackedTouch>();
  private state: State = { name: 'idle' };
  private longPressTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: GestureRecognizerOptions) {}

  handleUpdate(update: TouchUpdate): void {
    switch (update.phase) {
      case 'down':
        return update.touches.forEach((touch) => this.addTouch(touch, update));
      case 'move':
        return this.moveTouches(update);
      case 'up':
        // A lift can carry a position that no move reported.
        this.moveTouches(update);
        return update.touches.forEach((touch) => this.removeTouch(touch.id, update.timeMs));
      case 'cancel':
        return this.cancel();
    }
  }

  /** Ends a drag, and ignores the touches that are down until they lift. */
  cancel(): void {
    this.touches.clear();
    this.setState({ name: 'idle' });
  }

  private addTouch({ id, x, y }: Touch, { isStylus, timeMs }: TouchUpdate): void {
    // A drag ignores further touches, such as the hand that holds the stylus.
    if (this.state.name === 'dragging') return;
    if (isStylus) this.cancel();

    const position = { x, y };
    this.touches.set(id, { origin: position, position });
    const { state } = this;

    if (state.name === 'idle') {
      this.options.onGesture({ type: 'begin' });
      if (isStylus) return this.startDrag(position, true, timeMs);
      this.setState({ name: 'undecided', origins: [position], startTimeMs: timeMs });
      this.longPressTimer = setTimeout(
        () => this.startDrag(position, false, timeMs + LONG_PRESS_MS),
        LONG_PRESS_MS,
      );
    } else if (state.name === 'undecided') {
      this.setState({ ...state, origins: [...state.origins, position] });
    } else if (this.touches.size === 2) {
      this.startScroll(this.getCentroid('position'), timeMs);
    } else {
      this.setState({ name: 'finished' });
    }
  }

  private moveTouches({ touches, timeMs }: TouchUpdate): void {
    if (this.touches.size === 0) return;
    let from = this.getCentroid('position');
    for (const { id, x, y } of touches) {
      const touch = this.touches.get(id);
      if (touch) touch.position = { x, y };
    }
    const to = this.getCentroid('position');

    if (this.state.name === 'undecided' && this.hasLeftSlop()) {
      from = this.getCentroid('origin');
      this.classifyMovement(this.state.origins.length, from, to, this.state.startTimeMs);
    }
    if (getDistance(from, to) > 0) this.reportMovement(from, to, timeMs);
  }

  private classifyMovement(touchCount: number, from: Point, to: Point, startTimeMs: number): void {
    if (touchCount === 1) {
      const isDownward = to.y - from.y > Math.abs(to.x - from.x);
      const isSwipe = isDownward && from.y <= this.options.getEdgeHeight();
      this.setState({ name: isSwipe ? 'swiping' : 'moving' });
    } else if (this.touches.size === 2 && touchCount === 2) {
      this.startScroll(from, startTimeMs);
    } else {
      this.setState({ name: 'finished' });
    }
  }

  private reportMovement(from: Point, to: Point, timeMs: number): void {
    const { state } = this;
    if (state.name === 'moving' || state.name === 'dragging') {
      const isStylus = state.name === 'dragging' && state.isStylus;
      this.options.onGesture({ type: 'move', from, to, isStylus });
    } else if (state.name === 'scrolling') {
      this.options.onGesture({ type: 'scroll', from, to, timeMs });
    } else if (state.name === 'swiping') {
      if (to.y - this.getCentroid('origin').y < EDGE_SWIPE_DISTANCE_POINTS) return;
      this.setState({ name: 'finished' });
      this.options.onGesture({ type: 'edgeSwipe' });
    }
  }

  private removeTouch(id: number, timeMs: number): void {
    if (!this.touches.delete(id)) return;
    const { state } = this;

    if (state.name === 'scrolling') {
      this.setState({ name: 'finished' });
      this.options.onGesture({ type: 'scrollEnd', timeMs });
    }
    if (this.touches.size > 0) return;

    this.setState({ name: 'idle' });
    if (state.name !== 'undecided') return;
    const touchCount = state.origins.length;
    // Several fingers that rested on the screen were about to scroll, not to tap.
    if (touchCount > 1 && timeMs - state.startTimeMs > LONG_PRESS_MS) return;
    const position = getCentroid(state.origins);
    this.options.onGesture({ type: 'tap', touchCount, position, timeMs });
  }

  private startDrag(position: Point, isStylus: boolean, timeMs: number): void {
    this.setState({ name: 'dragging', isStylus });
    this.options.onGesture({ type: 'dragStart', position, isStylus, timeMs });
  }

  private startScroll(position: Point, timeMs: number): void {
    this.setState({ name: 'scrolling' });
    this.options.onGesture({ type: 'scrollStart', position, timeMs });
  }

  /** Every transition passes through here, so no drag is left without its `dragEnd`. */
  private setState(state: State): void {
    clearTimeout(this.longPressTimer);
    const wasDragging = this.state.name === 'dragging';
    this.state = state;
    if (wasDragging) this.options.onGesture({ type: 'dragEnd' });
  }

  private hasLeftSlop(): boolean {
    return [...this.touches.values()].some(
      ({ origin, position }) => getDistance(origin, position) > TOUCH_SLOP_POINTS,
    );
  }

  private getCentroid(field: keyof TrackedTouch): Point {
    return getCentroid([...this.touches.values()].map((touch) => touch[field]));
  }
}
