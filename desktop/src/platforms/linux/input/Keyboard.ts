import { MODIFIER_KEYS, type Key } from '@outboard/protocol';

import type { InputBackend, Keymap } from './inputBackend';
import { convertKeyToKeysym, SHIFT_KEYSYM } from './keysyms';
import { SpareKeycodes } from './SpareKeycodes';

interface Keystroke {
  keycode: number;
  /** Held around `keycode`. */
  shiftKeycode?: number;
}

/**
 * Turns keys and keysyms into keycodes of the active layout, or else into spare keycodes. On a
 * keyboard that has none to spare, it skips what the layout lacks.
 */
export class Keyboard {
  readonly spareKeycodes: SpareKeycodes;
  /** A release uses the keycode of its press, even if the layout changed in between. */
  private readonly keycodesByPressedKey = new Map<Key, number>();

  constructor(private readonly backend: InputBackend) {
    this.spareKeycodes = new SpareKeycodes(backend, (keycode) =>
      [...this.keycodesByPressedKey.values()].includes(keycode),
    );
  }

  /** Returns false, having sent nothing, when `key` must wait for a spare keycode. */
  pressKey(key: Key): boolean {
    if (this.keycodesByPressedKey.has(key)) this.releaseKey(key);
    const keysym = convertKeyToKeysym(key);
    const keymap = this.backend.getKeymap();
    const keycode = findKeycode(keymap, keysym) ?? this.spareKeycodes.bindKeysym(keysym, keymap);
    if (keycode === undefined) return !this.spareKeycodes.hasExpiringBinding;
    this.keycodesByPressedKey.set(key, keycode);
    this.sendKeycode(keycode, true);
    return true;
  }

  /** Also releases a key that another process pressed. */
  releaseKey(key: Key): void {
    const keycode =
      this.keycodesByPressedKey.get(key) ??
      findKeycode(this.backend.getKeymap(), convertKeyToKeysym(key));
    if (keycode === undefined) return;
    this.keycodesByPressedKey.delete(key);
    this.sendKeycode(keycode, false);
  }

  releaseAllKeys(): void {
    for (const key of this.keycodesByPressedKey.keys()) this.releaseKey(key);
  }

  /** Types `keysyms` until one must wait for a spare keycode, and returns the rest. */
  typeKeysyms(keysyms: number[]): number[] {
    // All mapping precedes all typing, so that a client reloads the mapping once.
    const keymap = this.backend.getKeymap();
    const keystrokes: Keystroke[] = [];
    let index = 0;
    for (; index < keysyms.length; index++) {
      const keystroke = this.resolveKeystroke(keysyms[index]!, keymap);
      if (keystroke) {
        this.spareKeycodes.recordUse(keystroke.keycode);
        keystrokes.push(keystroke);
      } else if (this.spareKeycodes.hasExpiringBinding) {
        break;
      }
    }
    if (keystrokes.length > 0) this.sendKeystrokes(keystrokes);
    return keysyms.slice(index);
  }

  private resolveKeystroke(keysym: number, keymap: Keymap): Keystroke | undefined {
    for (const [keycode, [unshifted, shifted]] of keymap.keysymsByKeycode) {
      if (unshifted === keysym) return { keycode };
      if (shifted === keysym) return { keycode, shiftKeycode: findKeycode(keymap, SHIFT_KEYSYM) };
    }
    const keycode = this.spareKeycodes.bindKeysym(keysym, keymap);
    return keycode === undefined ? undefined : { keycode };
  }

  /** Suspends Caps Lock and the pressed modifiers, which would change what the keystrokes type. */
  private sendKeystrokes(keystrokes: Keystroke[]): void {
    const modifierKeycodes = MODIFIER_KEYS.flatMap(
      (key) => this.keycodesByPressedKey.get(key) ?? [],
    );
    const isCapsLockOn = this.backend.isCapsLockOn();
    if (isCapsLockOn) this.backend.setCapsLock(false);
    for (const keycode of modifierKeycodes) this.sendKeycode(keycode, false);

    for (const { keycode, shiftKeycode } of keystrokes) {
      if (shiftKeycode) this.sendKeycode(shiftKeycode, true);
      this.sendKeycode(keycode, true);
      this.sendKeycode(keycode, false);
      if (shiftKeycode) this.sendKeycode(shiftKeycode, false);
    }

    for (const keycode of modifierKeycodes) this.sendKeycode(keycode, true);
    if (isCapsLockOn) this.backend.setCapsLock(true);
  }

  private sendKeycode(keycode: number, isPressed: boolean): void {
    this.backend.setKeycode(keycode, isPressed);
    this.spareKeycodes.recordUse(keycode);
  }
}

/** Finds the keycode that produces `keysym` without modifiers. */
function findKeycode(keymap: Keymap, keysym: number): number | undefined {
  return [...keymap.keysymsByKeycode].find(([, [unshifted]]) => unshifted === keysym)?.[0];
}
