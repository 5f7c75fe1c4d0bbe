import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pressButton } from '@/acceptance/testing/startApp';
import { swipeFromTop } from '@/acceptance/testing/touchScreen';
import { KEY_REPEAT_INTERVAL_MS } from '@/domain/input/KeyboardController';
import {
  createKeyDown,
  createKeystroke,
  createKeyUp,
  createText,
  LEFT_CLICK,
} from '@/domain/input/testing/messages';
import { advanceTime } from '@/testing/renderApp';

import { setViewOnly, startDisplay } from './testing/startDisplay';

const getField = () => screen.getByLabelText('Type on MacBook Pro');

function typeText(text) {
  fireEvent.changeText(getField(), getField().props.value + text);
}

/** iOS blurs the field before its keyboard hides. Android only hides the keyboard. */
function dismissSystemKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  if (Platform.OS === 'ios') fireEvent(getField(), 'blur');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

async function openKeyboard(os = 'mac') {
  const display = await startDisplay({ os, mode: 'extend' });
  await swipeFromTop();
  await pressButton('Keyboard', 'switch');
  return display;
}

describe('typing', () => {
  it('sends text in any script', async () => {
    const { getInput } = await openKeyboard();
    typeText('Grüße ');
    typeText('你好');
    expect(await getInput()).toEqual([createText('Grüße '), createText('你好')]);
  });

  it('sends Backspace from an empty field', async () => {
    const { getInput } = await openKeyboard();
    fireEvent.changeText(getField(), getField().props.value.slice(0, -1));
    expect(await getInput()).toEqual(createKeystroke('backspace'));
  });

  it('sends Enter for the return key', async () => {
    const { getInput } = await openKeyboard();
    fireEvent(getField(), 'submitEditing');
    expect(await getInput()).toEqual(createKeystroke('enter'));
  });

  it('forgets the typed text when a touch may have moved the caret', async () => {
    const { touchScreen } = await openKeyboard();
    typeText('하');
    touchScreen.tap({ x: 500, y: 400 });
    expect(getField().props.value).not.toContain('하');
  });

  it('asks the system keyboard not to correct or store the text', async () => {
    await openKeyboard();
    expect(getField().props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
    });
  });
});

describe('key row', () => {
  it.each([
    ['Esc', 'escape'],
    ['Tab', 'tab'],
    ['Left arrow', 'arrowLeft'],
    ['Up arrow', 'arrowUp'],
    ['Down arrow', 'arrowDown'],
    ['Right arrow', 'arrowRight'],
  ])('sends %s', async (label, key) => {
    const { getInput } = await openKeyboard();
    await pressButton(label);
    expect(await getInput()).toEqual(createKeystroke(key));
  });

  it('repeats an arrow while it is held', async () => {
    const { getInput } = await openKeyboard();
    const arrow = screen.getByRole('button', { name: 'Up arrow' });
    fireEvent(arrow, 'longPress');
    await advanceTime(KEY_REPEAT_INTERVAL_MS);
    fireEvent(arrow, 'pressOut');
    await advanceTime(500);
    expect(await getInput()).toEqual([
      ...createKeystroke('arrowUp'),
      ...createKeystroke('arrowUp'),
    ]);
  });

  it.each([
    ['mac', '⇧ Shift⌃ Control⌥ Option⌘ Command'],
    ['windows', 'ShiftCtrlWinAlt'],
    ['linux', 'ShiftCtrlSuperAlt'],
  ])('labels the modifiers for %s', async (os, legends) => {
    await openKeyboard(os);
    expect(screen.getByTestId('key-row')).toHaveTextContent(legends, { exact: false });
  });

  it('marks a held modifier', async () => {
    await openKeyboard();
    await pressButton('Option', 'switch');
    const heldKey = within(screen.getByTestId('key-row')).getByRole('switch', { checked: true });
    expect(heldKey).toHaveAccessibleName('Option');
  });

  it('sends a shortcut as keys', async () => {
    const { getInput } = await openKeyboard();
    await pressButton('Command', 'switch');
    typeText('c');
    expect(await getInput()).toEqual([
      createKeyDown('meta'),
      ...createKeystroke('c'),
      createKeyUp('meta'),
    ]);
  });

  it('holds a modifier through a click', async () => {
    const { touchScreen, getInput } = await openKeyboard();
    await pressButton('Shift', 'switch');
    touchScreen.tap({ x: 500, y: 400 });
    expect(await getInput()).toEqual([createKeyDown('shift'), ...LEFT_CLICK]);
  });
});

describe('interruptions', () => {
  it.each([
    ['the key row closes', () => pressButton('Hide keyboard')],
    ['the system keyboard is dismissed', dismissSystemKeyboard],
    [
      'the app becomes inactive',
      ({ services }) => act(() => services.lifecycle.setState('inactive')),
    ],
    [
      'the stream stalls',
      ({ connection }) => {
        connection.pauseFrames();
        return advanceTime(2_000);
      },
    ],
  ])('releases a held modifier when %s', async (_name, interrupt) => {
    const display = await openKeyboard();
    await pressButton('Control', 'switch');
    await interrupt(display);
    expect(await display.getInput()).toEqual(createKeystroke('control'));
  });

  it('stays open when the field blurs with no keyboard on screen', async () => {
    await openKeyboard();
    fireEvent(getField(), 'blur');
    expect(screen.getByTestId('key-row')).toBeOnTheScreen();
  });

  it('closes in view only', async () => {
    const { connection } = await openKeyboard();
    await setViewOnly(connection);
    expect(screen.queryByTestId('key-row')).not.toBeOnTheScreen();
  });
});
