import type { Point } from '@outboard/protocol';

/** One finger or stylus, in points from the view's top left corner. */
export interface Touch extends Point {
  /** Unique among the touches that are down. */
  id: number;
}

export interface TouchUpdate {
  phase: 'down' | 'move' | 'up' | 'cancel';
  /** The touches that changed. */
  touches: Touch[];
  isStylus: boolean;
  /** When the UI thread saw the update. Comparable only with other updates. */
  timeMs: number;
}

/** What GestureRecognizer reports. Positions are in the coordinates of Touch. */
export type Gesture =
  /** The first touch of any gesture went down. */
  | { type: 'begin' }
  | { type: 'tap'; touchCount: number; position: Point; timeMs: number }
  /** One finger moved, or a drag did. */
  | { type: 'move'; from: Point; to: Point; isStylus: boolean }
  /** A long press, or the first contact of a stylus. A `dragEnd` always follows. */
  | { type: 'dragStart'; position: Point; isStylus: boolean; timeMs: number }
  | { type: 'dragEnd' }
  | { type: 'scrollStart'; position: Point; timeMs: number }
  | { type: 'scroll'; from: Point; to: Point; timeMs: number }
  /** A finger lifted. A cancelled scroll has no `scrollEnd`. */
  | { type: 'scrollEnd'; timeMs: number }
  | { type: 'edgeSwipe' };
