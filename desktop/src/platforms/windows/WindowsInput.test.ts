import fc from 'fast-check';
import koffi from 'koffi';

import { createFakeWindows, LAPTOP } from './testing/createFakeWindows';
import { WindowsInput } from './WindowsInput';

const KEY_UP = 0x2;

/** A 4K monitor at 200% lies left of and above the laptop. */
function createInput(overrides) {
  const monitors = [
    { ...LAPTOP, bounds: { x: 0, y: 0, width: 1920, height: 1080 } },
    { id: 11, dpi: 192, bounds: { x: -3840, y: -500, width: 3840, height: 2160 } },
  ];
  const { win32, inputs } = createFakeWindows(monitors, overrides);
  return { input: new WindowsInput(win32), inputs };
}

function createCursorAt(position) {
  return {
    GetCursorPos(address) {
      koffi.encode(address, 'POINT', position);
      return 1;
    },
  };
}

describe('pointer', () => {
  test('moves in absolute coordinates of the virtual screen', () => {
    const { input, inputs } = createInput();

    input.movePointer({ x: -3840, y: -500 });

    expect(inputs).toEqual([
      { dx: 5, dy: 15, mouseData: 0, dwFlags: 0xc001, time: 0, dwExtraInfo: 0 },
    ]);
  });

  test('lands on the requested pixel', () => {
    const { input, inputs } = createInput();
    const pixel = fc.record({
      x: fc.integer({ min: -3840, max: 1919 }),
      y: fc.integer({ min: -500, max: 1659 }),
    });

    fc.assert(
      fc.property(pixel, ({ x, y }) => {
        input.movePointer({ x, y });
        const { dx, dy } = inputs.at(-1);
        expect([((dx * 5760) >> 16) - 3840, ((dy * 2160) >> 16) - 500]).toEqual([x, y]);
      }),
      { seed: 1 },
    );
  });

  test('reports a negative position', () => {
    const { input } = createInput(createCursorAt({ x: -7, y: -9 }));

    expect(input.getPointerPosition()).toEqual({ x: -7, y: -9 });
  });

  test.each([
    ['left', 0, [0x2, 0x4]],
    ['right', 0, [0x8, 0x10]],
    ['left', 1, [0x8, 0x10]],
  ])('clicks %s with SM_SWAPBUTTON %i', (button, isSwapped, expectedFlags) => {
    const { input, inputs } = createInput({
      GetSystemMetrics: (index) => (index === 23 ? isSwapped : 0),
    });

    input.setButton(button, true);
    input.setButton(button, false);

    expect(inputs.map(({ dwFlags }) => dwFlags)).toEqual(expectedFlags);
  });

  test('scrolls right with a positive and down with a negative wheel distance', () => {
    const { input, inputs } = createInput();

    input.scrollBy(50.5, 100.5);

    expect(inputs).toMatchObject([
      { dwFlags: 0x1000, mouseData: 60 },
      { dwFlags: 0x800, mouseData: -120 },
    ]);
  });

  test('scrolls half as many units on a monitor at 200%', () => {
    const { input, inputs } = createInput(createCursorAt({ x: -3840, y: -500 }));

    input.scrollBy(0, 101);

    expect(inputs).toMatchObject([{ dwFlags: 0x800, mouseData: -60 }]);
  });
});

describe('keyboard', () => {
  const listKeyEvents = (inputs) => inputs.map(({ wVk, dwFlags }) => [wVk, dwFlags]);

  test('sends a shortcut as virtual keys with their scan codes', () => {
    const { input, inputs } = createInput();

    input.setKey('control', true);
    input.setKey('z', true);
    input.setKey('z', false);

    expect(inputs).toMatchObject([
      { wVk: 0xa2, wScan: 0x1a2, dwFlags: 0 },
      { wVk: 0x5a, wScan: 0x15a, dwFlags: 0 },
      { wVk: 0x5a, wScan: 0x15a, dwFlags: KEY_UP },
    ]);
  });

  test.each([
    ['arrowLeft', 0x25],
    ['delete', 0x2e],
    ['meta', 0x5b],
  ])('marks %s as an extended key', (key, virtualKey) => {
    const { input, inputs } = createInput();

    input.setKey(key, true);

    expect(listKeyEvents(inputs)).toEqual([[virtualKey, 0x1]]);
  });

  test("looks punctuation up on the foreground window's layout", () => {
    const VkKeyScanExW = vi.fn(() => 0xbf);
    const { input, inputs } = createInput({ VkKeyScanExW });

    input.setKey('-', true);

    expect(VkKeyScanExW).toHaveBeenCalledWith(0x2d, 102n);
    expect(listKeyEvents(inputs)).toEqual([[0xbf, 0]]);
  });

  test('adds Shift where the layout needs it, as for the German slash', () => {
    const { input, inputs } = createInput({ VkKeyScanExW: () => 0x137 });

    input.setKey('/', true);

    expect(listKeyEvents(inputs)).toEqual([
      [0xa0, 0],
      [0x37, 0],
      [0xa0, KEY_UP],
    ]);
  });

  test.each([
    ['lacks the character', -1],
    ['needs AltGr', 0x638],
  ])('uses the US key when the layout %s', (_case, result) => {
    const { input, inputs } = createInput({ VkKeyScanExW: () => result });

    input.setKey('[', true);

    expect(listKeyEvents(inputs)).toEqual([[0xdb, 0]]);
  });

  test('releases a key that another process pressed', () => {
    const { input, inputs } = createInput();

    input.setKey('c', false);

    expect(inputs).toMatchObject([{ wVk: 0x43, dwFlags: KEY_UP }]);
  });

  test('releases the key that it pressed after a change of layout', () => {
    const VkKeyScanExW = vi.fn().mockReturnValueOnce(0xbd).mockReturnValue(0xbf);
    const { input, inputs } = createInput({ VkKeyScanExW });

    input.setKey('-', true);
    input.setKey('-', false);

    expect(listKeyEvents(inputs).at(-1)).toEqual([0xbd, KEY_UP]);
  });

  test('types text as UTF-16 units, with a surrogate pair kept together', () => {
    const { input, inputs } = createInput();

    input.typeText('你😀');

    expect(inputs.map(({ wVk, wScan, dwFlags }) => [wVk, wScan, dwFlags])).toEqual([
      [0, 0x4f60, 0x4],
      [0, 0x4f60, 0x6],
      [0, 0xd83d, 0x4],
      [0, 0xde00, 0x4],
      [0, 0xd83d, 0x6],
      [0, 0xde00, 0x6],
    ]);
  });

  test('types a line break with the Enter key', () => {
    const { input, inputs } = createInput();

    input.typeText('\n');

    expect(listKeyEvents(inputs)).toEqual([
      [0x0d, 0],
      [0x0d, KEY_UP],
    ]);
  });
});
