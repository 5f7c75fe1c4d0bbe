import type { Point } from '@outboard/protocol';

/** The keysyms that a keycode produces without and with Shift. 0 is none. */
export type KeysymPair = readonly [unshifted: number, shifted: number];

export interface Keymap {
  /** For the active layout, in keycode order. */
  keysymsByKeycode: Map<number, KeysymPair>;
  /** Keycodes without a keysym in any layout. */
  unusedKeycodes: number[];
}

/** What input needs of the X server. Requests take effect in call order. */
export interface InputBackend {
  /** False once the server is gone. The methods then throw. */
  readonly isOpen: boolean;
  getPointerPosition(): Point;
  movePointer(position: Point): void;

  /** `button` is the one that clients receive, whatever the pointer's button mapping. */
  setButton(button: number, isPressed: boolean): void;
  setKeycode(keycode: number, isPressed: boolean): void;
  getKeymap(): Keymap;
  mapKeycode(keycode: number, keysyms: KeysymPair): void;
  isCapsLockOn(): boolean;
  setCapsLock(isOn: boolean): void;
  /** Sends the buffered requests. */
  flush(): void;
}
