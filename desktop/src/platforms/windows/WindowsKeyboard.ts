import type { Key } from '@outboard/protocol';

import type { Pointer } from '../ffi';
import { splitText } from '../splitText';
import type { KeyboardInput } from './structs';
import type { Win32 } from './win32';

const KEYEVENTF_EXTENDEDKEY = 0x1;
const KEYEVENTF_KEYUP = 0x2;
const KEYEVENTF_UNICODE = 0x4;
const MAPVK_VK_TO_VSC = 0;
/** The high byte of VkKeyScanExW's result for a character that needs Shift and nothing else. */
const SHIFT_STATE = 1;

const VIRTUAL_KEYS: Partial<Record<Key, number>> = {
  shift: 0xa0,
  control: 0xa2,
  alt: 0xa4,
  meta: 0x5b,
  escape: 0x1b,
  tab: 0x09,
  enter: 0x0d,
  backspace: 0x08,
  delete: 0x2e,
  space: 0x20,
  arrowLeft: 0x25,
  arrowUp: 0x26,
  arrowRight: 0x27,
  arrowDown: 0x28,
};

/** The VK_OEM keys of the US layout, for a layout that lacks the character or needs AltGr for it. */
const US_PUNCTUATION_KEYS: Partial<Record<Key, number>> = {
  ';': 0xba,
  '=': 0xbb,
  ',': 0xbc,
  '-': 0xbd,
  '.': 0xbe,
  '/': 0xbf,
  '`': 0xc0,
  '[': 0xdb,
  '\\': 0xdc,
  ']': 0xdd,
  "'": 0xde,
};

/** Without the extended flag, the arrows and Delete are those of the numeric keypad. */
const EXTENDED_KEYS: Key[] = ['meta', 'delete', 'arrowLeft', 'arrowUp', 'arrowRight', 'arrowDown'];

/** Translates keys and text to KEYBDINPUT structs for the layout of the foreground window. */
export class WindowsKeyboard {
  /** A release repeats its press, even if the layout has changed in between. */
  private readonly presses = new Map<Key, KeyboardInput>();

  constructor(private readonly win32: Win32) {}

  pressKey(key: Key): KeyboardInput[] {
    const { press, needsShift } = this.createPress(key);
    this.presses.set(key, press);
    if (!needsShift || this.presses.has('shift')) return [press];
    return [...this.pressKey('shift'), press, ...this.releaseKey('shift')];
  }

  releaseKey(key: Key): KeyboardInput[] {
    const press = this.presses.get(key) ?? this.createPress(key).press;
    this.presses.delete(key);
    return [createRelease(press)];
  }

  typeText(text: string): KeyboardInput[] {
    return splitText(text).flatMap((keystroke) => {
      if ('key' in keystroke) {
        return [...this.pressKey(keystroke.key), ...this.releaseKey(keystroke.key)];
      }
      // Both halves of a surrogate pair go down before either goes up.
      const presses = keystroke.character
        .split('')
        .map((unit) => ({ wVk: 0, wScan: unit.charCodeAt(0), dwFlags: KEYEVENTF_UNICODE }));
      return [...presses, ...presses.map(createRelease)];
    });
  }

  private createPress(key: Key): { press: KeyboardInput; needsShift: boolean } {
    const layout = this.getLayout();
    const { virtualKey, needsShift } = this.findVirtualKey(key, layout);
    const press = {
      wVk: virtualKey,
      wScan: this.win32.MapVirtualKeyExW(virtualKey, MAPVK_VK_TO_VSC, layout),
      dwFlags: EXTENDED_KEYS.includes(key) ? KEYEVENTF_EXTENDEDKEY : 0,
    };
    return { press, needsShift };
  }

  private getLayout(): Pointer {
    const window = this.win32.GetForegroundWindow();
    return this.win32.GetKeyboardLayout(this.win32.GetWindowThreadProcessId(window, null));
  }

  private findVirtualKey(key: Key, layout: Pointer): { virtualKey: number; needsShift: boolean } {
    const usVirtualKey = US_PUNCTUATION_KEYS[key];
    if (usVirtualKey === undefined) {
      // On every layout, the virtual key of a letter or digit is its uppercase ASCII code.
      const virtualKey = VIRTUAL_KEYS[key] ?? key.toUpperCase().charCodeAt(0);
      return { virtualKey, needsShift: false };
    }
    const result = this.win32.VkKeyScanExW(key.charCodeAt(0), layout);
    const shiftState = result >> 8;
    return shiftState === 0 || shiftState === SHIFT_STATE
      ? { virtualKey: result & 0xff, needsShift: shiftState === SHIFT_STATE }
      : { virtualKey: usVirtualKey, needsShift: false };
  }
}

function createRelease(press: KeyboardInput): KeyboardInput {
  return { ...press, dwFlags: press.dwFlags | KEYEVENTF_KEYUP };
}
