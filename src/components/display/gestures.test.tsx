import { screen } from '@testing-library/react-native';

import {
  createTouchScreen,
  swipeFromTop,
  tapWithThreeFingers,
} from '@/acceptance/testing/touchScreen';
import { LONG_PRESS_MS } from '@/domain/input/GestureRecognizer';
import {
  createMove,
  createMoveBy,
  createScroll,
  LEFT_CLICK,
  LEFT_DOWN,
  LEFT_UP,
  RIGHT_CLICK,
} from '@/domain/input/testing/messages';
import { advanceTime } from '@/testing/renderApp';

import { rotateToPortrait, setViewOnly, startDisplay } from './testing/startDisplay';

const CENTER = { x: 500, y: 400 };
const TWO_FINGERS = [
  { x: 450, y: 400 },
  { x: 550, y: 400 },
];
/** Spans y = 150 to 650 of the window. */
const WIDE_DISPLAY = { width: 2000, height: 1000 };
/** Longer than the interval at which moves are coalesced. */
const FRAME_MS = 16;

async function dragBy(touchScreen, dx, dy) {
  await advanceTime(FRAME_MS);
  touchScreen.moveBy(dx, dy);
  await advanceTime(FRAME_MS);
}

describe('in Mirror', () => {
  it('moves the pointer to a dragging finger', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.press(CENTER);
    await dragBy(touchScreen, 100, 0);
    await dragBy(touchScreen, 150, 200);
    touchScreen.lift();
    expect(await getInput()).toEqual([createMove(0.6, 0.5), createMove(0.75, 0.75)]);
  });

  it('clicks for a tap without any delay', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.tap({ x: 250, y: 600 });
    expect(await getInput()).toEqual([createMove(0.25, 0.75), ...LEFT_CLICK]);
  });

  it('double-clicks at one position for two taps that land apart', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.tap(CENTER);
    await advanceTime(150);
    touchScreen.tap({ x: 507, y: 394 });
    const click = [createMove(0.5, 0.5), ...LEFT_CLICK];
    expect(await getInput()).toEqual([...click, ...click]);
  });

  it('right-clicks between the fingers of a two-finger tap', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.tap(...TWO_FINGERS);
    expect(await getInput()).toEqual([createMove(0.5, 0.5), ...RIGHT_CLICK]);
  });

  it('scrolls under two dragging fingers, and does not click', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.press(...TWO_FINGERS);
    await dragBy(touchScreen, 0, -50);
    await advanceTime(200);
    touchScreen.lift();
    expect(await getInput()).toEqual([createMove(0.5, 0.5), createScroll(0, 100)]);
  });

  it('holds the button for a long press and a drag', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.press(CENTER);
    await advanceTime(LONG_PRESS_MS);
    await dragBy(touchScreen, 250, 0);
    touchScreen.lift();
    expect(await getInput()).toEqual([
      createMove(0.5, 0.5),
      LEFT_DOWN,
      createMove(0.75, 0.5),
      LEFT_UP,
    ]);
  });

  it('releases the button when the system cancels a drag', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.press(CENTER);
    await advanceTime(LONG_PRESS_MS);
    touchScreen.cancel();
    expect(await getInput()).toEqual([createMove(0.5, 0.5), LEFT_DOWN, LEFT_UP]);
  });

  it('maps a tap to the picture, not to the letterbox', async () => {
    const { touchScreen, getInput } = await startDisplay({ displaySize: WIDE_DISPLAY });
    touchScreen.tap({ x: 250, y: 275 });
    expect(await getInput()).toEqual([createMove(0.25, 0.25), ...LEFT_CLICK]);
  });

  it('sends nothing for a tap in the letterbox', async () => {
    const { touchScreen, getInput } = await startDisplay({ displaySize: WIDE_DISPLAY });
    touchScreen.tap({ x: 500, y: 700 });
    expect(await getInput()).toEqual([]);
  });

  it('clicks a menu bar at the top of the picture', async () => {
    const { touchScreen, getInput } = await startDisplay();
    touchScreen.tap({ x: 100, y: 8 });
    expect(await getInput()).toEqual([createMove(0.1, 0.01), ...LEFT_CLICK]);
  });
});

describe('in Extend', () => {
  it('moves the pointer by the distance in pixels times the pointer speed', async () => {
    const { touchScreen, getInput } = await startDisplay({
      mode: 'extend',
      settings: { pointerSpeed: 2.5 },
    });
    touchScreen.press(CENTER);
    await dragBy(touchScreen, 20, -10);
    touchScreen.lift();
    expect(await getInput()).toEqual([createMoveBy(100, -50)]);
  });

  it('keeps the pointer speed that the session began with', async () => {
    const { touchScreen, getInput, stores } = await startDisplay({
      mode: 'extend',
      settings: { pointerSpeed: 1 },
    });
    stores.settings.getState().updateSettings({ pointerSpeed: 3 });
    touchScreen.press(CENTER);
    await dragBy(touchScreen, 20, 0);
    expect(await getInput()).toEqual([createMoveBy(40, 0)]);
  });

  it('clicks where the pointer is', async () => {
    const { touchScreen, getInput } = await startDisplay({ mode: 'extend' });
    touchScreen.tap({ x: 250, y: 600 });
    expect(await getInput()).toEqual(LEFT_CLICK);
  });

  it('right-clicks where the pointer is', async () => {
    const { touchScreen, getInput } = await startDisplay({ mode: 'extend' });
    touchScreen.tap(...TWO_FINGERS);
    expect(await getInput()).toEqual(RIGHT_CLICK);
  });

  it('drags from where the pointer is', async () => {
    const { touchScreen, getInput } = await startDisplay({ mode: 'extend' });
    touchScreen.press(CENTER);
    await advanceTime(LONG_PRESS_MS);
    await dragBy(touchScreen, 10, 0);
    touchScreen.lift();
    expect(await getInput()).toEqual([LEFT_DOWN, createMoveBy(30, 0), LEFT_UP]);
  });

  it('clicks where the finger taps with direct touch', async () => {
    const { touchScreen, getInput } = await startDisplay({
      mode: 'extend',
      settings: { directTouch: true },
    });
    touchScreen.tap({ x: 1000, y: 800 });
    expect(await getInput()).toEqual([createMove(1, 1), ...LEFT_CLICK]);
  });

  it('draws with a stylus from its first contact, in absolute positions', async () => {
    const { touchScreen, getInput } = await startDisplay({ mode: 'extend' });
    touchScreen.pressStylus(CENTER);
    await dragBy(touchScreen, 2, 0);
    touchScreen.lift();
    expect(await getInput()).toEqual([
      createMove(0.5, 0.5),
      LEFT_DOWN,
      createMove(0.502, 0.5),
      LEFT_UP,
    ]);
  });
});

describe('momentum', () => {
  async function performFlick() {
    const display = await startDisplay({ mode: 'extend' });
    display.touchScreen.press(...TWO_FINGERS);
    await dragBy(display.touchScreen, 0, -64);
    display.touchScreen.lift();
    return display;
  }

  it('keeps scrolling after a flick', async () => {
    const { getInput } = await performFlick();
    await advanceTime(2 * FRAME_MS);
    expect(await getInput()).toEqual([
      createScroll(0, 128),
      createScroll(0, expect.closeTo(62.5, 1)),
      createScroll(0, expect.closeTo(59.45, 1)),
    ]);
  });

  it('stops at the next touch, which does not click', async () => {
    const { touchScreen, getInput } = await performFlick();
    touchScreen.tap(CENTER);
    await advanceTime(500);
    expect(await getInput()).toEqual([createScroll(0, 128)]);
  });
});

describe('gestures for the tablet', () => {
  it('shows the stats for a three-finger tap, and sends nothing', async () => {
    const { getInput } = await startDisplay();
    await tapWithThreeFingers();
    expect(screen.getByTestId('stats-panel')).toBeOnTheScreen();
    expect(await getInput()).toEqual([]);
  });

  it('hides the stats for a second three-finger tap', async () => {
    await startDisplay();
    await tapWithThreeFingers();
    await tapWithThreeFingers();
    expect(screen.queryByTestId('stats-panel')).not.toBeOnTheScreen();
  });

  it('opens the toolbar for a top-edge swipe, and sends nothing', async () => {
    const { getInput } = await startDisplay();
    await swipeFromTop();
    expect(screen.getByTestId('toolbar')).toBeOnTheScreen();
    expect(await getInput()).toEqual([]);
  });

  it('ends the native gesture only when the last finger lifts', async () => {
    await startDisplay();
    const stateManager = { end: jest.fn() };
    createTouchScreen(stateManager).tap(...TWO_FINGERS);
    expect(stateManager.end).toHaveBeenCalledTimes(1);
  });
});

describe('during a rotation', () => {
  const DIRECT_EXTEND = { mode: 'extend', settings: { directTouch: true } };

  it('maps a tap to the previous picture until the next one decodes', async () => {
    const { touchScreen, getInput, connection } = await startDisplay(DIRECT_EXTEND);
    connection.pauseFrames();
    rotateToPortrait();
    await advanceTime(1_000);
    // The landscape picture now spans y = 180 to 820.
    touchScreen.tap({ x: 200, y: 340 });
    expect(await getInput()).toEqual([createMove(0.25, 0.25), ...LEFT_CLICK]);
  });

  it('maps a tap to the new picture afterwards', async () => {
    const { touchScreen, getInput } = await startDisplay(DIRECT_EXTEND);
    rotateToPortrait();
    await advanceTime(1_000);
    touchScreen.tap({ x: 200, y: 340 });
    expect(await getInput()).toEqual([createMove(0.25, 0.34), ...LEFT_CLICK]);
  });
});

describe('without control of the computer', () => {
  it('sends nothing in view only', async () => {
    const { touchScreen, getInput, connection } = await startDisplay();
    await setViewOnly(connection);
    touchScreen.tap(CENTER);
    expect(await getInput()).toEqual([]);
  });

  it('releases a drag when the picture freezes', async () => {
    const { touchScreen, getInput, connection } = await startDisplay({ mode: 'extend' });
    touchScreen.press(CENTER);
    connection.pauseFrames();
    await advanceTime(2_000);
    expect(await getInput()).toEqual([LEFT_DOWN, LEFT_UP]);
  });

  it('does not click on a frozen picture', async () => {
    const { touchScreen, getInput, connection } = await startDisplay();
    connection.pauseFrames();
    await advanceTime(2_000);
    touchScreen.tap(CENTER);
    expect(await getInput()).toEqual([]);
  });
});
