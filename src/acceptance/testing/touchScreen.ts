import { act } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TouchScreen } from '@/domain/input/testing/TouchScreen';
import { TOUCH_GESTURE_TEST_ID } from '@/hooks/display/useTouchGesture';
import { advanceTime } from '@/testing/renderApp';

const CALLBACK_NAMES = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
} as const;

/**
 * Touches the Display screen. The library's fireGestureHandler cannot send touch events, so this
 * calls the mounted gesture's callbacks as the native side does.
 */
export function createTouchScreen(stateManager = { end: jest.fn() }) {
  let touchCount = 0;
  return new TouchScreen(({ phase, touches, isStylus }) => {
    if (phase !== 'move') touchCount += phase === 'down' ? touches.length : -touches.length;
    const event = {
      changedTouches: touches,
      numberOfTouches: touchCount,
      pointerType: isStylus ? PointerType.STYLUS : PointerType.TOUCH,
    };
    act(() => {
      getByGestureTestId(TOUCH_GESTURE_TEST_ID).handlers[CALLBACK_NAMES[phase]](
        event,
        stateManager,
      );
      // Runs what the worklet scheduled on the JavaScript thread.
      jest.runAllTicks();
    });
  });
}

export async function tapWithThreeFingers() {
  createTouchScreen().tap({ x: 400, y: 400 }, { x: 460, y: 380 }, { x: 520, y: 400 });
  await advanceTime();
}

export async function swipeFromTop() {
  const touchScreen = createTouchScreen();
  touchScreen.press({ x: 300, y: 30 });
  touchScreen.moveBy(0, 60);
  touchScreen.lift();
  await advanceTime();
}
