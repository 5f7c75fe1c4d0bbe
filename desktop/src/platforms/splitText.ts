import type { Key } from '@outboard/protocol';

export type Keystroke = { key: Key } | { character: string };

/** Applications ignore these characters unless they come from their keys. */
const KEYS_BY_CHARACTER: Partial<Record<string, Key>> = { '\n': 'enter', '\t': 'tab' };

/** Returns one keystroke for each code point of `text`. Other control characters are dropped. */
export function splitText(text: string): Keystroke[] {
  return [...text.replace(/\r\n?/g, '\n')].flatMap<Keystroke>((character) => {
    const key = KEYS_BY_CHARACTER[character];
    if (key) return { key };
    return /\p{Cc}/u.test(character) ? [] : { character };
  });
}
