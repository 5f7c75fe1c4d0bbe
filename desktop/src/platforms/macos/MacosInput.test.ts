import { CHARACTER_KEYS } from '@outboard/protocol';
import koffi from 'koffi';

import { MacosInput } from './MacosInput';
import { createFakeMacos } from './testing/createFakeMacos';

const COMMAND = 0x100008;
const SHIFT = 0x20002;

/** `layout` maps UCKeyTranslate's modifier state and a key code to a character. */
function createInput(layout = {}) {
  const { macos, heap, postedEvents } = createFakeMacos({
    functions: {
      TISCopyCurrentASCIICapableKeyboardLayoutInputSource: () =>
        heap.createObject({ className: 'TISInputSource' }),
      TISGetInputSourceProperty: (_source, property) => property,
      LMGetKbdType: () => 40,
      UCKeyTranslate(
        _layout,
        keyCode,
        _action,
        state,
        _type,
        _options,
        _dead,
        _max,
        length,
        units,
      ) {
        const character = layout[state]?.[keyCode];
        koffi.encode(length, 'size_t', character ? 1 : 0);
        if (character) koffi.encode(units, 'uint16', character.charCodeAt(0));
        return 0;
      },
    },
  });
  return { input: new MacosInput(macos), events: postedEvents, heap };
}

function clickButton(input, button = 'left') {
  input.setButton(button, true);
  input.setButton(button, false);
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('pointer', () => {
  test('moves to negative and fractional points', () => {
    const { input, events } = createInput();

    input.movePointer({ x: -100.25, y: -30 });

    expect(events).toEqual([
      { type: 5, position: { x: -100.25, y: -30 }, button: 0, deltaX: -110, deltaY: -50 },
    ]);
  });

  test('releases a button that another process pressed', () => {
    const { input, events } = createInput();

    input.setButton('left', false);

    expect(events).toMatchObject([{ type: 2, button: 0 }]);
  });

  test('presses where it has just moved, before macOS reports that position', () => {
    const { input, events } = createInput();

    input.movePointer({ x: 300, y: 400 });
    input.setButton('left', true);

    expect(events.at(-1).position).toEqual({ x: 300, y: 400 });
  });

  test("follows the Mac's own mouse after that", () => {
    const { input } = createInput();
    input.movePointer({ x: 300, y: 400 });

    vi.advanceTimersByTime(100);

    expect(input.getPointerPosition()).toEqual({ x: 10, y: 20 });
  });

  test.each([
    ['left', 0, [1, 6, 2]],
    ['right', 1, [3, 7, 4]],
  ])('drags with the %s button under one event number', (name, button, types) => {
    const { input, events } = createInput();

    input.setButton(name, true);
    input.movePointer({ x: 50, y: 50 });
    input.setButton(name, false);

    expect(events).toMatchObject(
      types.map((type) => ({ type, button, eventNumber: 43, clickState: 1 })),
    );
  });

  test('counts a triple click on presses and releases', () => {
    const { input, events } = createInput();

    for (let count = 0; count < 3; count++) clickButton(input);

    expect(events.map(({ clickState }) => clickState)).toEqual([1, 1, 2, 2, 3, 3]);
  });

  test.each([
    ['the double-click interval', () => vi.advanceTimersByTime(501)],
    ['a move', (input) => input.movePointer({ x: 16, y: 20 })],
    ['another button', (input) => clickButton(input, 'right')],
  ])('starts a new click sequence after %s', (_case, interrupt) => {
    const { input, events } = createInput();

    clickButton(input);
    interrupt(input);
    clickButton(input);

    expect(events.at(-1).clickState).toBe(1);
  });

  test('scrolls both axes in pixels, vertical first, with the signs of a wheel', () => {
    const { input, events } = createInput();

    input.scrollBy(3, -7);

    expect(events).toEqual([
      { unit: 0, axisCount: 2, wheels: [7, -3, 0], position: { x: 10, y: 20 } },
    ]);
  });

  test('accumulates fractions of a point', () => {
    const { input, events } = createInput();

    input.scrollBy(0, 0.5);
    input.scrollBy(0, 0.5);

    expect(events).toMatchObject([{ wheels: [-1, 0, 0] }]);
  });

  test("applies the tablet's modifiers to a click", () => {
    const { input, events } = createInput();

    input.setKey('meta', true);
    input.setButton('left', true);

    expect(events.at(-1)).toMatchObject({ type: 1, flags: COMMAND });
  });
});

describe('keyboard', () => {
  test('sends a shortcut with the key code of the layout and the modifier flags', () => {
    const { input, events } = createInput({ 1: { 16: 'z' } });

    input.setKey('meta', true);
    input.setKey('z', true);
    input.setKey('z', false);
    input.setKey('meta', false);

    expect(events).toEqual([
      { keyCode: 0x37, isDown: true, flags: COMMAND },
      { keyCode: 16, isDown: true, flags: COMMAND },
      { keyCode: 16, isDown: false, flags: COMMAND },
      { keyCode: 0x37, isDown: false, flags: 0 },
    ]);
  });

  test('releases a key that another process pressed', () => {
    const { input, events } = createInput();

    input.setKey('meta', false);

    expect(events).toEqual([{ keyCode: 0x37, isDown: false, flags: 0 }]);
  });

  test('adds Shift where the layout needs it, as for the German slash', () => {
    const { input, events } = createInput({ 2: { 26: '/' } });

    input.setKey('/', true);

    expect(events).toEqual([{ keyCode: 26, isDown: true, flags: SHIFT }]);
  });

  test('does not add Shift to a digit on the French layout', () => {
    const { input, events } = createInput({ 2: { 20: '3' } });

    input.setKey('3', true);

    expect(events).toEqual([{ keyCode: 20, isDown: true, flags: 0 }]);
  });

  test('uses the US key code of a character that the layout lacks', () => {
    const { input, events } = createInput();

    for (const key of CHARACTER_KEYS) input.setKey(key, true);

    expect(events.map(({ keyCode }) => keyCode)).toEqual([
      ...[0, 11, 8, 2, 14, 3, 5, 4, 34, 38, 40, 37, 46], // a to m
      ...[45, 31, 35, 12, 15, 1, 17, 32, 9, 13, 7, 16, 6], // n to z
      ...[29, 18, 19, 20, 21, 23, 22, 26, 28, 25], // 0 to 9
      ...[27, 24, 33, 30, 41, 39, 43, 47, 44, 42, 50], // - = [ ] ; ' , . / \ `
    ]);
  });

  test('gives an arrow the function and numeric pad flags', () => {
    const { input, events } = createInput();

    input.setKey('arrowLeft', true);

    expect(events).toEqual([{ keyCode: 0x7b, isDown: true, flags: 0xa00000 }]);
  });

  test('types each code point as a Unicode string, and a line break as Return', () => {
    const { input, events } = createInput();

    input.typeText('ü😀\n');

    expect(events.filter(({ isDown }) => isDown)).toEqual([
      { keyCode: 0, isDown: true, flags: 0, length: 1, text: 'ü' },
      { keyCode: 0, isDown: true, flags: 0, length: 2, text: '😀' },
      { keyCode: 0x24, isDown: true, flags: 0 },
    ]);
  });
});

test('releases every object that it creates', () => {
  const { input, heap } = createInput();

  input.movePointer({ x: 1, y: 1 });
  clickButton(input);
  input.scrollBy(1, 1);
  input.setKey('a', true);
  input.typeText('a');

  expect(heap.listLiveClassNames()).toEqual([]);
});
