import { SCROLL_STEP_PIXELS } from '../desktop/src/platforms/linux/input/X11Input';
import { startEventRecorder } from '../dev/harness/x11EventRecorder';
import { getPointerPosition } from '../dev/harness/x11Queries';
import { POLL_OPTIONS, setUpPlatform, setUpServer } from './x11Fixtures';

const SCREEN_SIZE = { width: 800, height: 600 };
const MIXED_TEXT = 'Grüße 你好 Ünal @{1} é^ привет 😀';

let server;
let platform;
let input;
let recorder;

beforeEach(async () => {
  server = await setUpServer({ size: SCREEN_SIZE });
  recorder = await startEventRecorder(server, { x: 0, y: 0, ...SCREEN_SIZE });
  platform = setUpPlatform(server);
  input = platform.input;
});

const pollText = () => expect.poll(recorder.getTypedText, POLL_OPTIONS);
const pollPressedButtons = () =>
  expect.poll(
    () => recorder.getButtonEvents().flatMap(({ button, isPressed }) => (isPressed ? button : [])),
    POLL_OPTIONS,
  );
const pollLastKeyPress = () =>
  expect.poll(() => recorder.getKeyEvents().findLast(({ isPressed }) => isPressed), POLL_OPTIONS);

function clickButton(button) {
  input.setButton(button, true);
  input.setButton(button, false);
}

function pressKeys(...keys) {
  for (const key of keys) input.setKey(key, true);
  for (const key of keys.toReversed()) input.setKey(key, false);
}

describe('pointer', () => {
  it('moves to the exact pixel', async () => {
    input.movePointer({ x: 799, y: 123 });
    await expect.poll(() => getPointerPosition(server), POLL_OPTIONS).toEqual({ x: 799, y: 123 });
  });

  it('reads its position right after a move', () => {
    input.movePointer({ x: 12, y: 345 });
    expect(input.getPointerPosition()).toEqual({ x: 12, y: 345 });
  });

  it.each(['default', '3 2 1'])(
    'clicks left and right with the button mapping %s',
    async (mapping) => {
      await server.runClient('xmodmap', '-e', `pointer = ${mapping}`);
      clickButton('left');
      clickButton('right');
      await pollPressedButtons().toEqual([1, 3]);
    },
  );

  it('scrolls on both axes', async () => {
    input.scrollBy(SCROLL_STEP_PIXELS, SCROLL_STEP_PIXELS);
    input.scrollBy(-SCROLL_STEP_PIXELS, -SCROLL_STEP_PIXELS);
    await pollPressedButtons().toEqual([5, 7, 4, 6]);
  });
});

describe.each(['us', 'de', 'fr', 'ru'])('on the layout %s', (layout) => {
  beforeEach(() => server.runClient('setxkbmap', layout));

  it('types any script', async () => {
    input.typeText(MIXED_TEXT);
    await pollText().toBe(MIXED_TEXT);
  });

  it.each([
    ['z', 'z'],
    ['1', '1'],
    ['[', 'bracketleft'],
  ])('sends Control+%s', async (key, keysym) => {
    pressKeys('control', key);
    await pollLastKeyPress().toMatchObject({ keysym, modifiers: ['control'] });
  });
});

describe('keyboard', () => {
  it('sends all four modifiers', async () => {
    pressKeys('control', 'shift', 'alt', 'meta', 'arrowLeft');
    await pollLastKeyPress().toMatchObject({
      keysym: 'Left',
      modifiers: ['shift', 'control', 'alt', 'meta'],
    });
  });

  it('sends Alt when it is pressed after Shift', async () => {
    pressKeys('shift', 'alt', 'tab');
    await pollLastKeyPress().toMatchObject({ modifiers: ['shift', 'alt'] });
  });

  it('types on the second of two layouts', async () => {
    await server.runClient('setxkbmap', 'us,ru', '-option', 'grp:alt_shift_toggle');
    pressKeys('alt', 'shift');
    input.typeText(MIXED_TEXT);
    await pollText().toBe(MIXED_TEXT);
    expect(recorder.getKeyEvents().at(-1).layoutIndex).toBe(1);
  });

  it('types past Caps Lock, and leaves it on', async () => {
    await server.runClient('xdotool', 'key', 'Caps_Lock');
    input.typeText(MIXED_TEXT);
    pressKeys('a');
    await pollText().toBe(`${MIXED_TEXT}A`);
  });

  it('types past a held modifier, and leaves it held', async () => {
    input.setKey('shift', true);
    input.typeText(MIXED_TEXT);
    pressKeys('a');
    await pollText().toBe(`${MIXED_TEXT}A`);
  });

  it('types more distinct characters than there are spare keycodes, in order with keys', async () => {
    const text = String.fromCodePoint(...Array.from({ length: 60 }, (_, index) => 0x4e00 + index));
    input.typeText(text);
    pressKeys('a');
    await pollText().toBe(`${text}a`);
  });

  it('types characters that arrive one by one', async () => {
    for (const character of MIXED_TEXT) input.typeText(character);
    await pollText().toBe(MIXED_TEXT);
  });

  it('types into a client that reads the mapping late', async () => {
    recorder.process.kill('SIGSTOP');
    input.typeText('你好');
    input.typeText('世界');
    input.getPointerPosition();
    recorder.process.kill('SIGCONT');
    await pollText().toBe('你好世界');
  });

  it('restores the mapping after typing', async () => {
    const listUnusedKeycodes = async () =>
      (await server.runClient('xmodmap', '-pke')).match(/\d+ =$/gm);
    const unusedKeycodes = await listUnusedKeycodes();
    input.typeText('你好');
    await pollText().toBe('你好');
    await expect.poll(listUnusedKeycodes, POLL_OPTIONS).toEqual(unusedKeycodes);
  });

  it('releases a held key when the platform closes', async () => {
    input.setKey('control', true);
    await platform.close();
    await expect
      .poll(() => recorder.getKeyEvents().at(-1), POLL_OPTIONS)
      .toMatchObject({ keysym: 'Control_L', isPressed: false });
  });
});

it('ignores input after the X server exits', async () => {
  await server.stop();
  expect(() => {
    input.typeText(MIXED_TEXT);
    input.movePointer({ x: 1, y: 1 });
    clickButton('left');
  }).not.toThrow();
});
