import type { Size } from '@outboard/protocol';
import { impactAsync } from 'expo-haptics';
import { useEffect, useMemo } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type ManualGesture,
  PointerType,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { TouchUpdate } from '@/domain/input/gestures';
import { TouchController } from '@/domain/input/TouchController';
import { useSessionStore } from '@/hooks/appContext';

import type { DisplayControls } from './useDisplayControls';
import type { DisplaySession } from './useDisplaySession';

export const TOUCH_GESTURE_TEST_ID = 'display-touch';

/**
 * Forwards raw touches. The library's tap, pan and long-press recognizers differ between iOS and
 * Android with several fingers, so GestureRecognizer classifies the touches for both.
 *
 * The callbacks are worklets: the JavaScript thread also receives the video, and its delays would
 * distort the timestamps.
 */
function createTouchGesture(onUpdate: (update: TouchUpdate) => void): ManualGesture {
  const stylusType = PointerType.STYLUS;

  function forwardEvent(phase: TouchUpdate['phase'], event: GestureTouchEvent): void {
    'worklet';
    scheduleOnRN(onUpdate, {
      phase,
      touches: event.changedTouches,
      isStylus: event.pointerType === stylusType,
      timeMs: performance.now(),
    });
  }

  return Gesture.Manual()
    .withTestId(TOUCH_GESTURE_TEST_ID)
    .onTouchesDown((event) => forwardEvent('down', event))
    .onTouchesMove((event) => forwardEvent('move', event))
    .onTouchesCancelled((event) => forwardEvent('cancel', event))
    .onTouchesUp((event, manager) => {
      forwardEvent('up', event);
      // Until the gesture ends, Android reports the next touch with this one's pointer type.
      if (event.numberOfTouches === 0) manager.end();
    });
}

/** Returns the gesture for a view of `viewSize` that shows the session's picture. */
export function useTouchGesture(
  session: DisplaySession,
  controls: DisplayControls,
  viewSize: Size,
): ManualGesture {
  const sendInput = useSessionStore((state) => state.sendInput);
  const settings = useSessionStore((state) => state.sessionSettings);
  const topInset = useSafeAreaInsets().top;
  const { toggleStats } = controls;
  const openToolbar = controls.toolbar.open;
  const keyboardController = controls.keyboard.controller;

  const controller = useMemo(
    () =>
      new TouchController({
        sendInput,
        onTouchBegin: () => keyboardController.resetField(),
        // Most tablets have no haptic engine.
        onLongPress: () => impactAsync().catch(() => undefined),
        onEdgeSwipe: openToolbar,
        onThreeFingerTap: toggleStats,
      }),
    [sendInput, keyboardController, openToolbar, toggleStats],
  );

  // A frozen picture no longer shows what a click would hit.
  const picture = session.phase === 'streaming' && session.isInputEnabled ? session.stream : null;
  useEffect(() => {
    controller.setLayout({ viewSize, topInset, picture, settings });
    return () => controller.setLayout(null);
  }, [controller, viewSize, topInset, picture, settings]);

  return useMemo(
    () => createTouchGesture((update) => controller.handleUpdate(update)),
    [controller],
  );
}
