import { useEffect, useMemo, useState } from 'react';

import {
  INITIAL_KEYBOARD_STATE,
  KeyboardController,
  type KeyboardState,
} from '@/domain/input/KeyboardController';
import { useServices, useSessionStore } from '@/hooks/appContext';

import type { DisplaySession } from './useDisplaySession';

export interface RemoteKeyboard extends KeyboardState {
  controller: KeyboardController;
  isOpen: boolean;
  setIsOpen(isOpen: boolean): void;
}

/** Releases every key when the keyboard closes, the stream stalls or the app is interrupted. */
export function useRemoteKeyboard({ phase, isInputEnabled }: DisplaySession): RemoteKeyboard {
  const { lifecycle } = useServices();
  const sendInput = useSessionStore((state) => state.sendInput);
  const [state, setState] = useState(INITIAL_KEYBOARD_STATE);
  const controller = useMemo(() => new KeyboardController(sendInput, setState), [sendInput]);

  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && !isInputEnabled) setIsOpen(false);

  useEffect(() => {
    if (!isOpen) return;
    const unsubscribe = lifecycle.subscribe(() => controller.reset());
    return () => {
      unsubscribe();
      controller.reset();
    };
  }, [controller, lifecycle, isOpen, phase]);

  return { ...state, controller, isOpen, setIsOpen };
}
