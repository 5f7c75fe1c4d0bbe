import type { Key } from '@outboard/protocol';

import { splitText } from '../splitText';
import type { EventSource } from './EventSource';
import { findLayoutKey, type LayoutKey } from './findLayoutKey';
import type { Macos } from './macos';

/** Each is the modifier's CGEventFlags mask and the device-dependent bit of its left key. */
const SHIFT_FLAGS = 0x02_0002;
const MODIFIER_FLAGS: Partial<Record<Key, number>> = {
  shift: SHIFT_FLAGS,
  control: 0x04_0001,
  alt: 0x08_0020,
  meta: 0x10_0008,
};

/** A real keyboard sets these, and shortcuts such as Control-Left do not match without them. */
const FUNCTION_FLAG = 0x80_0000;
const NUMERIC_PAD_FLAG = 0x20_0000;
const KEY_FLAGS: Partial<Record<Key, number>> = {
  delete: FUNCTION_FLAG,
  arrowLeft: FUNCTION_FLAG | NUMERIC_PAD_FLAG,
  arrowRight: FUNCTION_FLAG | NUMERIC_PAD_FLAG,
  arrowUp: FUNCTION_FLAG | NUMERIC_PAD_FLAG,
  arrowDown: FUNCTION_FLAG | NUMERIC_PAD_FLAG,
};

export class MacosKeyboard {
  /** A release repeats the key code of its press, even if the layout has changed in between. */
  private readonly pressedKeys = new Map<Key, LayoutKey>();

  constructor(
    private readonly macos: Macos,
    private readonly source: EventSource,
  ) {}

  /** macOS does not apply a posted modifier to later events, so each one carries these. */
  getModifierFlags(): number {
    return [...this.pressedKeys.keys()].reduce(
      (flags, key) => flags | (MODIFIER_FLAGS[key] ?? 0),
      0,
    );
  }

  setKey(key: Key, isPressed: boolean): void {
    const pressedKey = isPressed ? undefined : this.pressedKeys.get(key);
    const layoutKey = pressedKey ?? findLayoutKey(this.macos, key, this.pressedKeys.has('meta'));
    if (!layoutKey) return;
    if (isPressed) this.pressedKeys.set(key, layoutKey);
    else this.pressedKeys.delete(key);

    const { keyCode, needsShift } = layoutKey;
    const keyFlags = (KEY_FLAGS[key] ?? 0) | (needsShift ? SHIFT_FLAGS : 0);
    this.source.postEvent(
      this.macos.frameworks.CGEventCreateKeyboardEvent(this.source.handle, keyCode, isPressed),
      this.getModifierFlags() | keyFlags,
    );
  }

  typeText(text: string): void {
    for (const keystroke of splitText(text)) {
      for (const isPressed of [true, false]) {
        if ('key' in keystroke) this.setKey(keystroke.key, isPressed);
        else this.postCharacter(keystroke.character, isPressed);
      }
    }
  }

  private postCharacter(character: string, isPressed: boolean): void {
    const { frameworks } = this.macos;
    const event = frameworks.CGEventCreateKeyboardEvent(this.source.handle, 0, isPressed);
    frameworks.CGEventKeyboardSetUnicodeString(event, character.length, character);
    this.source.postEvent(event, 0);
  }
}
