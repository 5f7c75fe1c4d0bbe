import type {
  Key,
  OperatingSystem,
  Point,
  PointerButton,
  Rectangle,
  Size,
} from '@outboard/protocol';
import type { Frame } from 'node-av';

export interface Display {
  /** Stays the same while the display is attached. */
  id: string;
  name: string;
  isPrimary: boolean;
  /** In the coordinates of InputDevice: points on macOS, pixels elsewhere. May be negative. */
  bounds: Rectangle;
  /** The size of a captured frame. */
  pixelSize: Size;
}

export interface CapturedFrame {
  /** A software frame with the cursor drawn. The capture owns it until the next `readFrame`. */
  frame: Frame;
  /** On the clock of `performance.now()`. */
  captureTimeMs: number;
  /** Covers all that differs from the previous read. Absent when the capture cannot tell. */
  changedRegion?: Rectangle;
}

export interface CaptureOptions {
  fps: number;
  /** A picture newer than the last read exists. Also called for the first picture. */
  onChange(): void;
  /** The capture stopped, and must be closed. */
  onError(error: Error): void;
}

export interface Capture {
  /** Returns the newest picture; older unread ones are dropped. Call it after `onChange`. */
  readFrame(): Promise<CapturedFrame>;
  close(): Promise<void>;
}

/** A release reaches the system even if another process sent the press; see InputWatchdog. */
export interface InputDevice {
  getPointerPosition(): Point;
  /** Drags while a button is pressed. */
  movePointer(position: Point): void;
  setButton(button: PointerButton, isPressed: boolean): void;
  /**
   * In the units of `Display.bounds`; positive values reveal content to the right and below.
   * Fractions of the system's scroll step accumulate across calls.
   */
  scrollBy(dx: number, dy: number): void;
  setKey(key: Key, isPressed: boolean): void;
  /** Types `text` whatever the keyboard layout, in order with the other calls. */
  typeText(text: string): void;
}

export interface VirtualDisplayOptions {
  /** The tablet's fingerprint. The same value gives the same display identity to the system. */
  fingerprint: string;
  name: string;
  size: Size;
}

/** A display that the system removes when the companion exits, even after a crash. */
export interface VirtualDisplay {
  /** Its entry in `listDisplays`. May change in `resize`. */
  readonly displayId: string;
  resize(size: Size): Promise<void>;
  remove(): Promise<void>;
}

/** A condition that the user can mend. The control page and the terminal each explain it. */
export type PlatformProblem =
  | 'screen-recording-denied'
  | 'accessibility-denied'
  | 'display-driver-missing'
  | 'display-driver-needs-setup'
  | 'virtual-display-unsupported'
  | 'no-space-for-virtual-display'
  | 'wayland-unsupported'
  | 'no-display-server'
  | 'x11-library-missing';

export class PlatformError extends Error {
  constructor(
    readonly problem: PlatformProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'PlatformError';
  }
}

/** One operating system. A method that fails for a PlatformProblem rejects with a PlatformError. */
export interface Platform {
  readonly os: OperatingSystem;
  readonly input: InputDevice;
  /** Includes virtual displays. */
  listDisplays(): Promise<Display[]>;
  openCapture(display: Display, options: CaptureOptions): Promise<Capture>;
  createVirtualDisplay(options: VirtualDisplayOptions): Promise<VirtualDisplay>;
  /** Reports missing permissions and drivers without prompting. Cheap enough to poll. */
  listProblems(): Promise<PlatformProblem[]>;
  /** Opens the system's prompt or settings page for `problem`, where one exists. */
  openSettings(problem: PlatformProblem): Promise<void>;
  close(): Promise<void>;
}
