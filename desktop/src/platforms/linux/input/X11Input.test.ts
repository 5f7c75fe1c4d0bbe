import { FakeInputBackend, KEYCODES, SPARE_KEYCODES } from '../testing/FakeInputBackend';
import { REUSE_DELAY_MS } from './SpareKeycodes';
import { MAX_QUEUE_LENGTH, RESTORE_DELAY_MS, SCROLL_STEP_PIXELS, X11Input } from './X11Input';

/** One character more than the keyboard has spare keycodes. */
const OVERFLOWING_TEXT = 'äöü';

let backend;
let input;

beforeEach(() => {
  vi.useFakeTimers();
  backend = new FakeInputBackend();
  input = new X11Input(backend);
});

afterEach(() => vi.useRealTimers());

const listKeyEvents = (keycode) => [`key ${keycode} down`, `key ${keycode} up`];
const listButtonEvents = (button) => [`button ${button} down`, `button ${button} up`];

describe('pointer', () => {
  it('moves to the nearest pixel', () => {
    input.movePointer({ x: 10.4, y: 19.6 });
    expect(backend.requests).toEqual(['move 10,20']);
  });

  it.each([
    ['up', 0, -1, 4],
    ['down', 0, 1, 5],
    ['left', -1, 0, 6],
    ['right', 1, 0, 7],
  ])('scrolls %s', (_, xSign, ySign, button) => {
    input.scrollBy(2 * xSign * SCROLL_STEP_PIXELS, 2 * ySign * SCROLL_STEP_PIXELS);
    expect(backend.requests).toEqual([...listButtonEvents(button), ...listButtonEvents(button)]);
  });

  it('accumulates fractions of a scroll step', () => {
    for (let count = 0; count < 3; count++) input.scrollBy(0, SCROLL_STEP_PIXELS / 2);
    expect(backend.requests).toEqual(listButtonEvents(5));
  });
});

describe('keys', () => {
  it('uses the keycode of the layout', () => {
    input.setKey('a', true);
    input.setKey('a', false);
    expect(backend.requests).toEqual(listKeyEvents(KEYCODES.a));
  });

  it('uses a spare keycode for a key that needs Shift on the layout', () => {
    input.setKey('1', true);
    expect(backend.requests).toEqual(['map 201 31', 'key 201 down']);
  });

  it('releases the pressed keycode after a layout change', () => {
    input.setKey('a', true);
    backend.keysymsByKeycode.set(KEYCODES.a, [0x71, 0x51]);
    input.setKey('a', false);
    expect(backend.requests).toEqual(listKeyEvents(KEYCODES.a));
  });

  it('releases a key that another process pressed', () => {
    input.setKey('control', false);
    expect(backend.requests).toEqual(['key 37 up']);
  });

  it('keeps the mapping of a spare keycode while it is pressed', () => {
    input.setKey('1', true);
    backend.takeRequests();
    vi.advanceTimersByTime(RESTORE_DELAY_MS);
    expect(backend.requests).toEqual([]);
  });
});

describe('text', () => {
  it('uses the layout, with Shift where needed', () => {
    input.typeText('a1');
    const shiftedOne = ['key 50 down', ...listKeyEvents(KEYCODES.digitOne), 'key 50 up'];
    expect(backend.requests).toEqual([...listKeyEvents(KEYCODES.a), ...shiftedOne]);
  });

  it('maps each missing character once, before the first keystroke', () => {
    input.typeText('ü你ü');
    const keystrokes = [...listKeyEvents(201), ...listKeyEvents(200), ...listKeyEvents(201)];
    expect(backend.requests).toEqual(['map 201 fc', 'map 200 1004f60', ...keystrokes]);
  });

  it('suspends Caps Lock', () => {
    backend.hasCapsLock = true;
    input.typeText('a');
    expect(backend.requests).toEqual(['capsLock off', ...listKeyEvents(KEYCODES.a), 'capsLock on']);
  });

  it('suspends a pressed modifier', () => {
    input.setKey('control', true);
    backend.takeRequests();
    input.typeText('a');
    expect(backend.requests).toEqual(['key 37 up', ...listKeyEvents(KEYCODES.a), 'key 37 down']);
  });

  it('remaps a spare keycode only after the reuse delay', () => {
    input.typeText(OVERFLOWING_TEXT);
    backend.takeRequests();
    vi.advanceTimersByTime(REUSE_DELAY_MS - 1);
    expect(backend.requests).toEqual([]);
    vi.advanceTimersByTime(1);
    expect(backend.requests).toEqual(['map 201 fc', ...listKeyEvents(201)]);
  });

  it('restores the mapping once typing pauses', () => {
    input.typeText('ü');
    backend.takeRequests();
    vi.advanceTimersByTime(RESTORE_DELAY_MS);
    expect(backend.requests).toEqual(['map 201 0']);
  });

  it('leaves a spare keycode that a new layout took over', () => {
    input.typeText('ü');
    backend.takeRequests();
    backend.keysymsByKeycode.set(201, [0x71, 0x51]);
    vi.advanceTimersByTime(RESTORE_DELAY_MS);
    expect(backend.requests).toEqual([]);
  });

  it('skips a missing character when the keyboard has no spare keycode', () => {
    for (const keycode of SPARE_KEYCODES) backend.keysymsByKeycode.delete(keycode);
    input.typeText('üa');
    expect(backend.requests).toEqual(listKeyEvents(KEYCODES.a));
  });
});

describe('behind text that waits for a spare keycode', () => {
  beforeEach(() => {
    input.typeText(OVERFLOWING_TEXT);
    backend.takeRequests();
  });

  it('keeps later calls in order', () => {
    input.setButton('left', true);
    input.setKey('a', true);
    vi.advanceTimersByTime(REUSE_DELAY_MS);
    expect(backend.requests).toEqual([
      'map 201 fc',
      ...listKeyEvents(201),
      'button 1 down',
      'key 38 down',
    ]);
  });

  it('reports the position of the last queued move', () => {
    input.movePointer({ x: 5, y: 6 });
    expect(input.getPointerPosition()).toEqual({ x: 5, y: 6 });
  });

  it('drops the text, and no button release, when the queue overflows', () => {
    for (let count = 0; count < MAX_QUEUE_LENGTH; count++) input.setButton('left', false);
    expect(backend.requests).toEqual(Array(MAX_QUEUE_LENGTH).fill('button 1 up'));
  });
});

describe('close', () => {
  it('releases pressed keys and buttons', async () => {
    input.setKey('control', true);
    input.setButton('right', true);
    backend.takeRequests();
    await input.close();
    expect(backend.requests).toEqual(['key 37 up', 'button 3 up']);
  });

  it('restores the mapping after the reuse delay', async () => {
    input.typeText('ü');
    backend.takeRequests();
    input.close();
    await vi.advanceTimersByTimeAsync(REUSE_DELAY_MS - 1);
    expect(backend.requests).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);
    expect(backend.requests).toEqual(['map 201 0']);
  });

  it('succeeds after the connection is lost', async () => {
    input.setButton('left', true);
    backend.isOpen = false;
    await expect(input.close()).resolves.toBeUndefined();
  });
});
