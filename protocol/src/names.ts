import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { encodeText } from './text';

export const MAX_DISPLAY_NAME_LENGTH = 32;
/** Holds 32 of the longest emoji sequences, and leaves a handshake record within its limit. */
export const MAX_NAME_BYTES = 1_200;
/** A computer's name is its host name, which DNS limits to 63. */
const MAX_PEER_NAME_LENGTH = 63;

/** Control characters, unpaired surrogates, line separators and bidirectional controls. */
const UNSAFE_CHARACTERS =
  /[\p{Cc}\p{Cs}\u2028\u2029\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

/** Removes what a terminal, a log or a text layout would interpret, and trims the result. */
export function sanitizeName(name: string): string {
  return name.replace(UNSAFE_CHARACTERS, '').trim();
}

/** Counts what a reader sees as characters: an emoji sequence or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Shortens `name` at a character boundary to `maxByteCount` bytes of UTF-8. */
export function truncateName(
  name: string,
  maxByteCount: number,
  maxLength = MAX_PEER_NAME_LENGTH,
): string {
  const characters: string[] = [];
  let byteCount = 0;
  for (const character of splitGraphemes(name)) {
    byteCount += encodeText(character).length;
    if (byteCount > maxByteCount || characters.length === maxLength) break;
    characters.push(character);
  }
  return characters.join('');
}

/** The name that a user gives the tablet. */
export const displayNameSchema = z
  .string()
  .transform(sanitizeName)
  .refine((name) => name.length > 0 && countCharacters(name) <= MAX_DISPLAY_NAME_LENGTH)
  .refine((name) => encodeText(name).length <= MAX_NAME_BYTES);

/** A name that a peer sent. It is sanitized here, so every later use can print it as text. */
export const peerNameSchema = z
  .string()
  .transform((name) => truncateName(sanitizeName(name), MAX_NAME_BYTES))
  .pipe(z.string().min(1));
