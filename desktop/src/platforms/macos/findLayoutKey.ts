import type { Key } from '@outboard/protocol';

import type { Pointer } from '../ffi';
import type { Macos } from './macos';

const NAMED_KEY_CODES: Partial<Record<Key, number>> = {
  enter: 0x24,
  tab: 0x30,
  space: 0x31,
  backspace: 0x33,
  escape: 0x35,
  meta: 0x37,
  shift: 0x38,
  alt: 0x3a,
  control: 0x3b,
  delete: 0x75,
  arrowLeft: 0x7b,
  arrowRight: 0x7c,
  arrowDown: 0x7d,
  arrowUp: 0x7e,
};

/** The main block of the US layout. The index of a character is its key code. */
const US_LAYOUT = "asdfhgzxcv§bqweryt123465=97-80]ou[ip\nlj'k;\\,/nm.\t `";

const UC_KEY_ACTION_DISPLAY = 3;
const UC_KEY_TRANSLATE_NO_DEAD_KEYS_MASK = 0x1;
/** UCKeyTranslate's modifier states: Carbon's cmdKey and shiftKey, shifted right by 8 bits. */
const COMMAND_STATE = 0x1;
const SHIFT_STATE = 0x2;

export interface LayoutKey {
  keyCode: number;
  needsShift: boolean;
}

/**
 * Finds `key` on the current layout, or at its US position if the layout lacks it. For a layout
 * without Latin letters, macOS supplies the Latin one that it matches shortcuts against.
 */
export function findLayoutKey(macos: Macos, key: Key, isCommandPressed: boolean): LayoutKey {
  const usKey = { keyCode: NAMED_KEY_CODES[key] ?? US_LAYOUT.indexOf(key), needsShift: false };
  // Shortcuts use the number row without Shift, even where its digits need it.
  if (key in NAMED_KEY_CODES || /\d/.test(key)) return usKey;

  const { frameworks, objc } = macos;
  const inputSource = frameworks.TISCopyCurrentASCIICapableKeyboardLayoutInputSource();
  if (!inputSource) return usKey;
  const property = frameworks.kTISPropertyUnicodeKeyLayoutData;
  const layout = objc.sendMessage(
    frameworks.TISGetInputSourceProperty(inputSource, property),
    'bytes',
  );
  const foundKey = layout && searchLayout(macos, layout, key, isCommandPressed);
  frameworks.CFRelease(inputSource);
  return foundKey || usKey;
}

function searchLayout(
  macos: Macos,
  layout: Pointer,
  character: string,
  isCommandPressed: boolean,
): LayoutKey | undefined {
  // Some layouts, such as "Dvorak - QWERTY ⌘", rearrange their keys while Command is pressed.
  for (const modifierState of [isCommandPressed ? COMMAND_STATE : 0, SHIFT_STATE]) {
    for (let keyCode = 0; keyCode < US_LAYOUT.length; keyCode++) {
      if (translateKey(macos, layout, keyCode, modifierState) === character) {
        return { keyCode, needsShift: modifierState === SHIFT_STATE };
      }
    }
  }
  return undefined;
}

function translateKey(
  { frameworks }: Macos,
  layout: Pointer,
  keyCode: number,
  modifierState: number,
): string {
  const deadKeyState = [0];
  const length = [0];
  const units = new Uint16Array(4);
  frameworks.UCKeyTranslate(
    layout,
    keyCode,
    UC_KEY_ACTION_DISPLAY,
    modifierState,
    frameworks.LMGetKbdType(),
    UC_KEY_TRANSLATE_NO_DEAD_KEYS_MASK,
    deadKeyState,
    units.length,
    length,
    units,
  );
  return String.fromCharCode(...units.subarray(0, length[0]));
}
