import { MAX_TEXT_LENGTH } from '@outboard/protocol';

import {
  INITIAL_KEYBOARD_STATE,
  KEY_REPEAT_INTERVAL_MS,
  KeyboardController,
} from './KeyboardController';
import { createKeyDown, createKeystroke, createKeyUp, createText } from './testing/messages';
import { getTypedText } from './textField';

function setUp() {
  const messages = [];
  const state = { ...INITIAL_KEYBOARD_STATE };
  const controller = new KeyboardController(
    (message) => messages.push(message),
    (nextState) => Object.assign(state, nextState),
  );
  return {
    controller,
    messages,
    state,
    typeText: (text) => controller.handleFieldText(state.fieldText + text),
    pressBackspace: () => controller.handleFieldText(state.fieldText.slice(0, -1)),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('text', () => {
  it('deletes a composition before it inserts the result', () => {
    const { controller, typeText, state, messages } = setUp();
    typeText('ni');
    controller.handleFieldText(state.fieldText.replace('ni', '你'));
    expect(messages).toEqual([
      createText('ni'),
      ...createKeystroke('backspace'),
      ...createKeystroke('backspace'),
      createText('你'),
    ]);
  });

  it('splits text at MAX_TEXT_LENGTH', () => {
    const { typeText, messages } = setUp();
    typeText('a'.repeat(MAX_TEXT_LENGTH + 1));
    expect(messages).toEqual([createText('a'.repeat(MAX_TEXT_LENGTH)), createText('a')]);
  });

  it('sends every Backspace when the key is held in an empty field', () => {
    const { pressBackspace, messages } = setUp();
    for (let index = 0; index < 100; index += 1) pressBackspace();
    expect(messages).toEqual(Array(100).fill(createKeystroke('backspace')).flat());
  });

  it('repeats nothing when the field ignores a reset', () => {
    const { controller, typeText, state, messages } = setUp();
    typeText('ls');
    const textBeforeReset = state.fieldText;
    controller.typeKey('enter');
    controller.handleFieldText(`${textBeforeReset}c`);
    expect(messages).toEqual([createText('ls'), ...createKeystroke('enter'), createText('c')]);
  });

  it('empties the field after a key that moves the caret', () => {
    const { controller, typeText, state } = setUp();
    typeText('하');
    controller.typeKey('arrowLeft');
    expect(getTypedText(state.fieldText)).toBe('');
  });

  it('empties a long field between words', () => {
    const { typeText, state } = setUp();
    typeText('word '.repeat(200));
    expect(getTypedText(state.fieldText)).toBe('');
  });
});

describe('modifiers', () => {
  it.each([
    ['c', createKeystroke('c')],
    [' ', createKeystroke('space')],
    ['Z', [createKeyDown('shift'), ...createKeystroke('z'), createKeyUp('shift')]],
  ])('turn "%s" into a shortcut', (text, expectedMessages) => {
    const { controller, typeText, messages } = setUp();
    controller.toggleModifier('meta');
    typeText(text);
    expect(messages).toEqual([createKeyDown('meta'), ...expectedMessages, createKeyUp('meta')]);
  });

  it('apply to Backspace', () => {
    const { controller, pressBackspace, messages } = setUp();
    controller.toggleModifier('alt');
    pressBackspace();
    expect(messages).toEqual([
      createKeyDown('alt'),
      ...createKeystroke('backspace'),
      createKeyUp('alt'),
    ]);
  });

  it('press a held Shift once for a capital letter', () => {
    const { controller, typeText, messages } = setUp();
    controller.toggleModifier('shift');
    typeText('Z');
    expect(messages).toEqual([
      createKeyDown('shift'),
      ...createKeystroke('z'),
      createKeyUp('shift'),
    ]);
  });

  it('combine, and release in reverse order', () => {
    const { controller, messages } = setUp();
    controller.toggleModifier('control');
    controller.toggleModifier('shift');
    controller.typeKey('tab');
    expect(messages).toEqual([
      createKeyDown('control'),
      createKeyDown('shift'),
      ...createKeystroke('tab'),
      createKeyUp('shift'),
      createKeyUp('control'),
    ]);
  });

  it('release before text that has no key', () => {
    const { controller, typeText, messages } = setUp();
    controller.toggleModifier('control');
    typeText('ü');
    expect(messages).toEqual([...createKeystroke('control'), createText('ü')]);
  });

  it('release on a second toggle', () => {
    const { controller, messages } = setUp();
    controller.toggleModifier('control');
    controller.toggleModifier('control');
    expect(messages).toEqual(createKeystroke('control'));
  });
});

describe('key repeat', () => {
  it('holds the modifiers until it stops', () => {
    const { controller, messages } = setUp();
    controller.toggleModifier('shift');
    controller.startRepeat('arrowLeft');
    vi.advanceTimersByTime(KEY_REPEAT_INTERVAL_MS);
    controller.stopRepeat();
    expect(messages).toEqual([
      createKeyDown('shift'),
      ...createKeystroke('arrowLeft'),
      ...createKeystroke('arrowLeft'),
      createKeyUp('shift'),
    ]);
  });

  it('stops at a reset', () => {
    const { controller, messages } = setUp();
    controller.startRepeat('arrowUp');
    controller.reset();
    vi.advanceTimersByTime(1_000);
    expect(messages).toEqual(createKeystroke('arrowUp'));
  });

  it('leaves the modifiers held when a short press ends', () => {
    const { controller, state } = setUp();
    controller.toggleModifier('shift');
    controller.stopRepeat();
    expect(state.heldModifiers).toEqual(['shift']);
  });
});
