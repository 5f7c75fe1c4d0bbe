import type { DisplayMode, InputMessage, Size } from '@outboard/protocol';

import type { Settings } from '../settings';
import { getPictureBounds } from './geometry';
import { GestureRecognizer } from './GestureRecognizer';
import type { Gesture, TouchUpdate } from './gestures';
import { PointerController, type PointerMapping } from './PointerController';

/**
 * iPadOS and Android both take swipes from the very edge, so the band extends well below it. Only
 * a downward swipe is claimed there: taps, long presses and sideways moves reach the computer.
 */
export const EDGE_BAND_HEIGHT_POINTS = 56;

export interface TouchLayout {
  viewSize: Size;
  /** The safe area's top inset. The edge band extends below it. */
  topInset: number;
  /** The picture that touches control. Null while they must not reach the computer. */
  picture: (Size & { mode: DisplayMode }) | null;
  settings: Pick<Settings, 'directTouch' | 'pointerSpeed'>;
}

export interface TouchListener {
  sendInput(message: InputMessage): void;
  onTouchBegin(): void;
  onLongPress(): void;
  onEdgeSwipe(): void;
  onThreeFingerTap(): void;
}

/** Routes each gesture to the computer's pointer or to the tablet's own controls. */
export class TouchController {
  private readonly recognizer: GestureRecognizer;
  private readonly pointer: PointerController;
  private layout: TouchLayout | null = null;

  constructor(private readonly listener: TouchListener) {
    this.pointer = new PointerController(listener.sendInput);
    this.recognizer = new GestureRecognizer({
      getEdgeHeight: () => (this.layout?.topInset ?? 0) + EDGE_BAND_HEIGHT_POINTS,
      onGesture: (gesture) => this.handleGesture(gesture),
    });
  }

  /** Cancels the gesture in progress, whose coordinates belong to the previous layout. */
  setLayout(layout: TouchLayout | null): void {
    this.recognizer.cancel();
    this.pointer.setMapping(layout && getPointerMapping(layout));
    this.layout = layout;
  }

  handleUpdate(update: TouchUpdate): void {
    if (this.layout) this.recognizer.handleUpdate(update);
  }

  private handleGesture(gesture: Gesture): void {
    this.pointer.handleGesture(gesture);
    if (gesture.type === 'begin') this.listener.onTouchBegin();
    if (gesture.type === 'edgeSwipe') this.listener.onEdgeSwipe();
    if (gesture.type === 'tap' && gesture.touchCount === 3) this.listener.onThreeFingerTap();
    if (gesture.type === 'dragStart' && !gesture.isStylus && this.layout?.picture) {
      this.listener.onLongPress();
    }
  }
}

function getPointerMapping({ viewSize, picture, settings }: TouchLayout): PointerMapping | null {
  if (!picture || viewSize.width === 0 || viewSize.height === 0) return null;
  const pictureBounds = getPictureBounds(picture, viewSize);
  return {
    pictureBounds,
    pixelsPerPoint: picture.width / pictureBounds.width,
    isAbsolute: picture.mode === 'mirror' || settings.directTouch,
    pointerSpeed: settings.pointerSpeed,
  };
}
