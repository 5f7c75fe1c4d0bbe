import type { Key } from '@outboard/protocol';

export const NO_SYMBOL = 0;
export const SHIFT_KEYSYM = 0xffe1;

const RETURN_KEYSYM = 0xff0d;
const TAB_KEYSYM = 0xff09;
/** A Latin-1 character is its own keysym. Any other is its code point plus this. */
const UNICODE_KEYSYM_OFFSET = 0x01000000;
const MAX_LATIN1_CODE_POINT = 0xff;

const KEYSYMS_BY_KEY_NAME: Partial<Record<Key, number>> = {
  shift: SHIFT_KEYSYM,
  control: 0xffe3,
  alt: 0xffe9,
  /** Super_L: the Windows or Command key. */
  meta: 0xffeb,
  escape: 0xff1b,
  tab: TAB_KEYSYM,
  enter: RETURN_KEYSYM,
  backspace: 0xff08,
  delete: 0xffff,
  space: 0x20,
  arrowLeft: 0xff51,
  arrowUp: 0xff52,
  arrowRight: 0xff53,
  arrowDown: 0xff54,
};

function convertCharacterToKeysym(character: string): number {
  if (character === '\n') return RETURN_KEYSYM;
  if (character === '\t') return TAB_KEYSYM;
  const codePoint = character.codePointAt(0)!;
  return codePoint <= MAX_LATIN1_CODE_POINT ? codePoint : UNICODE_KEYSYM_OFFSET + codePoint;
}

export function convertKeyToKeysym(key: Key): number {
  return KEYSYMS_BY_KEY_NAME[key] ?? convertCharacterToKeysym(key);
}

/** Skips what no key types: lone surrogates, and control characters but for tab and line breaks. */
export function convertTextToKeysyms(text: string): number[] {
  const typeableText = text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, '');
  return Array.from(typeableText, convertCharacterToKeysym);
}
