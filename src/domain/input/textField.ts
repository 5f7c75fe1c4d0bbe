/**
 * Derives edits from the contents of a hidden text field.
 *
 * React Native reports no composition events, and its key events are guesses on Android. Only the
 * whole text is reliable, so each text is compared with the previous one. An input method that
 * replaces "ni" with "你" thus deletes two characters and inserts one, as does a correction.
 *
 * The field starts with padding, so that Backspace changes the text when nothing has been typed.
 * The native field ignores a reset that races with a keystroke. Each reset therefore switches the
 * padding character, and the next text shows whether the reset took effect.
 */

/** EN QUAD and EM QUAD: word separators that no keyboard types. */
const PADDING_CHARACTERS = ['\u2000', '\u2001'] as const;
const PADDING_PATTERN = /[\u2000\u2001]/g;
/** Outlasts a held Backspace while a reset is on its way to the native field. */
const PADDING_LENGTH = 32;

/** What one Backspace deletes on a computer: a flag, an emoji sequence or one code point. */
const CHARACTER_PATTERN =
  /\p{Regional_Indicator}{2}|\p{Emoji}(?:\p{Emoji_Modifier}|[\uFE0F\u20E3\u{E0020}-\u{E007F}]|\u200D\p{Emoji})*|[^]/gu;

export interface TextEdit {
  /** Characters to delete before the caret, ahead of the insertion. */
  deleteCount: number;
  insertedText: string;
}

/** Returns the text that replaces `reportedText`, the last that the field reported, in a reset. */
export function createResetText(reportedText: string): string {
  const [first, second] = PADDING_CHARACTERS;
  return (getPaddingCharacter(reportedText) === first ? second : first).repeat(PADDING_LENGTH);
}

export function getTypedText(fieldText: string): string {
  return fieldText.replace(PADDING_PATTERN, '');
}

export function getTextEdit(previousText: string, text: string): TextEdit {
  const wasReset = getPaddingCharacter(previousText) !== getPaddingCharacter(text);
  const previous = wasReset ? [] : splitCharacters(getTypedText(previousText));
  const current = splitCharacters(getTypedText(text));

  // Only padding was deleted. A keyboard can delete all of it as one word, which counts once.
  if (previous.length === 0 && current.length === 0) {
    return { deleteCount: text.length < PADDING_LENGTH ? 1 : 0, insertedText: '' };
  }

  let commonCount = 0;
  while (commonCount < previous.length && previous[commonCount] === current[commonCount]) {
    commonCount += 1;
  }
  return {
    deleteCount: previous.length - commonCount,
    insertedText: current.slice(commonCount).join(''),
  };
}

/** Splits `text` into chunks of at most `maxLength` UTF-16 code units, between code points. */
export function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let chunk = '';
  for (const codePoint of text) {
    if (chunk.length + codePoint.length > maxLength) {
      chunks.push(chunk);
      chunk = '';
    }
    chunk += codePoint;
  }
  return chunk ? [...chunks, chunk] : chunks;
}

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

function getPaddingCharacter(fieldText: string): string | undefined {
  return fieldText.match(PADDING_PATTERN)?.[0];
}
