import type { Point } from '@outboard/protocol';

import type { InputBackend, Keymap, KeysymPair } from '../input/inputBackend';

const toKeysyms = (levels: string): KeysymPair => [levels.charCodeAt(0), levels.charCodeAt(1)];

export const KEYCODES = { digitOne: 10, control: 37, a: 38, shift: 50 };
export const SPARE_KEYCODES = [200, 201];

/** A small French keyboard, on which "1" needs Shift. */
const LAYOUT: [number, KeysymPair][] = [
  [KEYCODES.digitOne, toKeysyms('&1')],
  [KEYCODES.control, [0xffe3, 0xffe3]],
  [KEYCODES.a, toKeysyms('aA')],
  [KEYCODES.shift, [0xffe1, 0xffe1]],
];

/** Records each request as a line such as "key 38 down". */
export class FakeInputBackend implements InputBackend {
  readonly requests: string[] = [];
  readonly keysymsByKeycode = new Map<number, KeysymPair>([
    ...LAYOUT,
    ...SPARE_KEYCODES.map((keycode): [number, KeysymPair] => [keycode, [0, 0]]),
  ]);
  isOpen = true;
  hasCapsLock = false;
  private pointerPosition: Point = { x: 0, y: 0 };

  getPointerPosition(): Point {
    return this.pointerPosition;
  }

  movePointer(position: Point): void {
    this.pointerPosition = position;
    this.record(`move ${position.x},${position.y}`);
  }

  setButton(button: number, isPressed: boolean): void {
    this.record(`button ${button} ${isPressed ? 'down' : 'up'}`);
  }

  setKeycode(keycode: number, isPressed: boolean): void {
    this.record(`key ${keycode} ${isPressed ? 'down' : 'up'}`);
  }

  getKeymap(): Keymap {
    const unusedEntries = [...this.keysymsByKeycode].filter(([, [keysym]]) => keysym === 0);
    return {
      keysymsByKeycode: new Map(this.keysymsByKeycode),
      unusedKeycodes: unusedEntries.map(([keycode]) => keycode),
    };
  }

  mapKeycode(keycode: number, keysyms: KeysymPair): void {
    this.keysymsByKeycode.set(keycode, keysyms);
    this.record(`map ${keycode} ${keysyms[0].toString(16)}`);
  }

  isCapsLockOn(): boolean {
    return this.hasCapsLock;
  }

  setCapsLock(isOn: boolean): void {
    this.hasCapsLock = isOn;
    this.record(`capsLock ${isOn ? 'on' : 'off'}`);
  }

  flush(): void {}

  /** Returns the requests since the last call. */
  takeRequests(): string[] {
    return this.requests.splice(0);
  }

  private record(request: string): void {
    if (!this.isOpen) throw new Error('The connection is lost');
    this.requests.push(request);
  }
}
