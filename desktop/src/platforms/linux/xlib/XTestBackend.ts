import type { Point } from '@outboard/protocol';

import type { InputBackend, Keymap, KeysymPair } from '../input/inputBackend';
import { decodeLongs, EVENT_BYTE_LENGTH, passStruct, XkbStateRec } from './structs';
import type { X11Connection } from './X11Connection';

const NO_DELAY = 0;
const NO_SYMBOL = 0;
const MAX_BUTTON_COUNT = 256;
const SHIFT_MASK = 1;
const LOCK_MASK = 2;
const XKB_USE_CORE_KEYBOARD = 0x100;
/** XkbKeyTypesMask | XkbKeySymsMask */
const XKB_TYPES_AND_KEYSYMS_MASK = 3;
/** The position of the layout index in a core key state. */
const XKB_GROUP_SHIFT = 13;

/** Injects input through the XTEST extension, and reads the keyboard through XKB. */
export class XTestBackend implements InputBackend {
  private readonly discardedEvent = Buffer.alloc(EVENT_BYTE_LENGTH);

  constructor(private readonly connection: X11Connection) {}

  get isOpen(): boolean {
    return this.connection.isOpen;
  }

  getPointerPosition(): Point {
    return this.connection.getPointerPosition();
  }

  movePointer({ x, y }: Point): void {
    const { xlib, display, screen } = this.connection;
    xlib.XTestFakeMotionEvent(display, screen, x, y, NO_DELAY);
  }

  setButton(button: number, isPressed: boolean): void {
    const { xlib, display } = this.connection;
    // The server maps injected buttons too, and a left-handed mapping swaps 1 and 3.
    const mapping = Buffer.alloc(MAX_BUTTON_COUNT);
    xlib.XGetPointerMapping(display, mapping, mapping.length);
    const physicalButton = mapping.indexOf(button) + 1;
    if (physicalButton === 0) return;
    xlib.XTestFakeButtonEvent(this.connection.display, physicalButton, Number(isPressed), NO_DELAY);
  }

  setKeycode(keycode: number, isPressed: boolean): void {
    const { xlib, display } = this.connection;
    xlib.XTestFakeKeyEvent(display, keycode, Number(isPressed), NO_DELAY);
  }

  getKeymap(): Keymap {
    const { xlib } = this.connection;
    const coreKeysyms = this.getCoreKeysyms();
    const unusedKeycodes = [...coreKeysyms]
      .filter(([, keysyms]) => keysyms.every((keysym) => keysym === NO_SYMBOL))
      .map(([keycode]) => keycode);

    const groupState = this.getKeyboardState().group << XKB_GROUP_SHIFT;
    const { display } = this.connection;
    const keyboard = xlib.XkbGetMap(display, XKB_TYPES_AND_KEYSYMS_MASK, XKB_USE_CORE_KEYBOARD);
    if (!keyboard) throw new Error('XkbGetMap failed');
    const translateKeycode = (keycode: number, modifiers: number): number => {
      const keysym: [number] = [NO_SYMBOL];
      xlib.XkbTranslateKeyCode(keyboard, keycode, groupState | modifiers, [0], keysym);
      return keysym[0];
    };
    const keysymsByKeycode = new Map<number, KeysymPair>();
    for (const keycode of coreKeysyms.keys()) {
      const keysyms = [
        translateKeycode(keycode, 0),
        translateKeycode(keycode, SHIFT_MASK),
      ] as const;
      keysymsByKeycode.set(keycode, keysyms);
    }
    xlib.XkbFreeKeyboard(keyboard, 0, 1);
    return { keysymsByKeycode, unusedKeycodes };
  }

  mapKeycode(keycode: number, keysyms: KeysymPair): void {
    const { xlib, display } = this.connection;
    xlib.XChangeKeyboardMapping(display, keycode, keysyms.length, keysyms, 1);
  }

  isCapsLockOn(): boolean {
    return (this.getKeyboardState().locked_mods & LOCK_MASK) !== 0;
  }

  setCapsLock(isOn: boolean): void {
    const { xlib, display } = this.connection;
    xlib.XkbLockModifiers(display, XKB_USE_CORE_KEYBOARD, LOCK_MASK, isOn ? LOCK_MASK : 0);
  }

  flush(): void {
    const { connection } = this;
    // XPending flushes. Every client receives MappingNotify, and unread events would accumulate.
    while (connection.xlib.XPending(connection.display) > 0) {
      connection.xlib.XNextEvent(connection.display, this.discardedEvent);
    }
  }

  private getKeyboardState(): { group: number; locked_mods: number } {
    const state = { group: 0, locked_mods: 0 };
    const { xlib, display } = this.connection;
    xlib.XkbGetState(display, XKB_USE_CORE_KEYBOARD, passStruct(state, XkbStateRec));
    return state;
  }

  /** Returns each keycode's keysyms in all layouts and levels. */
  private getCoreKeysyms(): Map<number, number[]> {
    const { xlib, display } = this.connection;
    const minKeycode: [number] = [0];
    const maxKeycode: [number] = [0];
    xlib.XDisplayKeycodes(display, minKeycode, maxKeycode);
    const keycodeCount = maxKeycode[0] - minKeycode[0] + 1;
    const rowLength: [number] = [0];
    const pointer = xlib.XGetKeyboardMapping(display, minKeycode[0], keycodeCount, rowLength);
    if (!pointer) throw new Error('XGetKeyboardMapping failed');
    const keysyms = decodeLongs(pointer, keycodeCount * rowLength[0]);
    xlib.XFree(pointer);
    return new Map(
      Array.from({ length: keycodeCount }, (_, index) => [
        minKeycode[0] + index,
        keysyms.slice(index * rowLength[0], (index + 1) * rowLength[0]),
      ]),
    );
  }
}
