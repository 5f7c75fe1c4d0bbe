import { fireEvent, screen } from '@testing-library/react-native';

import { startSession } from '@/acceptance/testing/startApp';
import { createTouchScreen } from '@/acceptance/testing/touchScreen';
import { advanceTime, resizeWindow } from '@/testing/renderApp';

/** Round numbers, at two pixels a point. */
const WINDOW_SIZE = { width: 1000, height: 800 };

/** Streams a picture that fills the window, unless `computer.displaySize` letterboxes it. */
export async function startDisplay({ settings = {}, ...computer } = {}) {
  const session = await startSession({
    computer,
    settings: { hasSeenGestureGuide: true, ...settings },
    windowSize: WINDOW_SIZE,
  });
  return {
    ...session,
    touchScreen: createTouchScreen(),
    /** Delivers what has been sent, without any time passing. */
    async getInput() {
      await advanceTime();
      return session.connection.receivedInput;
    },
  };
}

/** Jest has no layout engine, so this also reports the picture view's new layout. */
export function rotateToPortrait() {
  const size = { width: WINDOW_SIZE.height, height: WINDOW_SIZE.width };
  resizeWindow(size);
  fireEvent(screen.getByTestId('display-picture'), 'layout', { nativeEvent: { layout: size } });
}

export async function setViewOnly(connection) {
  connection.send({ type: 'inputState', isEnabled: false });
  await advanceTime();
}
