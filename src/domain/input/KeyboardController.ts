import {
  CHARACTER_KEYS,
  type InputMessage,
  type Key,
  MAX_TEXT_LENGTH,
  type ModifierKey,
} from '@outboard/protocol';

import { createResetText, getTextEdit, getTypedText, splitText, type TextEdit } from './textField';

/** About the default key repeat rate of macOS and Windows. */
export const KEY_REPEAT_INTERVAL_MS = 60;
/** Past this length the field is reset at the next space, where no composition is in progress. */
const MAX_FIELD_LENGTH = 512;

export interface KeyboardState {
  /** The value of the hidden text field. */
  fieldText: string;
  /** Pressed on the computer until the next key, so that they also modify a click. */
  heldModifiers: ModifierKey[];
}

export const INITIAL_KEYBOARD_STATE: KeyboardState = {
  fieldText: createResetText(''),
  heldModifiers: [],
};

/** Translates the hidden text field and the key row into the protocol's key and text messages. */
export class KeyboardController {
  private state = INITIAL_KEYBOARD_STATE;
  private reportedText = INITIAL_KEYBOARD_STATE.fieldText;
  private repeatTimer: ReturnType<typeof setInterval> | null = null;

  constructor(
    private readonly sendInput: (message: InputMessage) => void,
    private readonly onChange: (state: KeyboardState) => void,
  ) {}

  handleFieldText(text: string): void {
    const edit = getTextEdit(this.reportedText, text);
    this.reportedText = text;
    this.setState({ fieldText: text });

    const shortcutKeys = this.state.heldModifiers.length > 0 ? getShortcutKeys(edit) : null;
    if (shortcutKeys) {
      this.sendKeystroke(shortcutKeys.filter((key) => !this.isHeld(key)));
      return this.reset();
    }

    this.releaseModifiers();
    for (let index = 0; index < edit.deleteCount; index += 1) this.sendKeystroke(['backspace']);
    for (const chunk of splitText(edit.insertedText, MAX_TEXT_LENGTH)) {
      this.sendInput({ type: 'text', text: chunk });
    }
    const isFull = text.length > MAX_FIELD_LENGTH && text.endsWith(' ');
    if (isFull || getTypedText(text) === '') this.resetField();
  }

  typeKey(key: Key): void {
    this.sendKeystroke([key]);
    this.reset();
  }

  /** Types `key`, with the held modifiers, until `stopRepeat` or `reset`. */
  startRepeat(key: Key): void {
    this.clearRepeatTimer();
    this.sendKeystroke([key]);
    this.repeatTimer = setInterval(() => this.sendKeystroke([key]), KEY_REPEAT_INTERVAL_MS);
  }

  stopRepeat(): void {
    if (this.repeatTimer !== null) this.reset();
  }

  toggleModifier(modifier: ModifierKey): void {
    const isPressed = !this.isHeld(modifier);
    const others = this.state.heldModifiers.filter((key) => key !== modifier);
    this.sendInput({ type: 'key', key: modifier, isPressed });
    this.setState({ heldModifiers: isPressed ? [...others, modifier] : others });
    this.resetField();
  }

  /**
   * Forgets what was typed. Call it when the computer's caret may have moved, so that an input
   * method does not go on to revise text that is no longer before the caret.
   */
  resetField(): void {
    const fieldText = createResetText(this.reportedText);
    if (fieldText !== this.state.fieldText) this.setState({ fieldText });
  }

  /** Releases every key, and resets the field. */
  reset(): void {
    this.clearRepeatTimer();
    this.releaseModifiers();
    this.resetField();
  }

  private releaseModifiers(): void {
    this.releaseKeys(this.state.heldModifiers);
    this.setState({ heldModifiers: [] });
  }

  private sendKeystroke(keys: Key[]): void {
    for (const key of keys) this.sendInput({ type: 'key', key, isPressed: true });
    this.releaseKeys(keys);
  }

  private releaseKeys(keys: Key[]): void {
    for (const key of [...keys].reverse()) this.sendInput({ type: 'key', key, isPressed: false });
  }

  private isHeld(key: Key): boolean {
    return this.state.heldModifiers.some((modifier) => modifier === key);
  }

  private clearRepeatTimer(): void {
    if (this.repeatTimer !== null) clearInterval(this.repeatTimer);
    this.repeatTimer = null;
  }

  private setState(changes: Partial<KeyboardState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }
}

/** Returns the keys that produce `edit`, or null if it is not one keystroke of a shortcut. */
function getShortcutKeys({ deleteCount, insertedText }: TextEdit): Key[] | null {
  if (deleteCount > 0) return deleteCount === 1 && insertedText === '' ? ['backspace'] : null;
  if (insertedText === ' ') return ['space'];
  const key = CHARACTER_KEYS.find((character) => character === insertedText.toLowerCase());
  if (!key) return null;
  return key === insertedText ? [key] : ['shift', key];
}
