import { useCallback, useState } from 'react';

import { useSessionStore, useSettingsStore } from '@/hooks/appContext';
import { useBackHandler } from '@/hooks/useBackHandler';

import type { DisplaySession } from './useDisplaySession';
import { type RemoteKeyboard, useRemoteKeyboard } from './useRemoteKeyboard';
import { type ToolbarState, useToolbar } from './useToolbar';

export interface DisplayControls {
  toolbar: ToolbarState;
  keyboard: RemoteKeyboard;
  isStatsVisible: boolean;
  isGuideVisible: boolean;
  toggleStats(): void;
  toggleKeyboard(): void;
  dismissGuide(): void;
  disconnect(): void;
}

/** What is shown over the picture, and the actions that change it, Android's Back included. */
export function useDisplayControls(session: DisplaySession): DisplayControls {
  const disconnect = useSessionStore((state) => state.disconnect);
  const statsDefault = useSessionStore((state) => state.sessionSettings.statsDefault);
  const hasSeenGuide = useSettingsStore((state) => state.settings.hasSeenGestureGuide);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  const { phase, stream, isInputEnabled } = session;
  const isGuideVisible =
    !hasSeenGuide && phase === 'streaming' && stream?.mode === 'extend' && isInputEnabled;
  const toolbar = useToolbar(phase !== 'connecting' && !isGuideVisible);
  const keyboard = useRemoteKeyboard(session);
  const [isStatsVisible, setIsStatsVisible] = useState(statsDefault);
  const toggleStats = useCallback(() => setIsStatsVisible((isVisible) => !isVisible), []);

  function toggleKeyboard(): void {
    keyboard.setIsOpen(!keyboard.isOpen);
    toolbar.close();
  }

  function dismissGuide(): void {
    updateSettings({ hasSeenGestureGuide: true });
  }

  // Back closes the topmost layer. With none, it opens the toolbar: it never ends a stream.
  useBackHandler(() => {
    if (phase === 'connecting') disconnect();
    else if (isGuideVisible) dismissGuide();
    else if (toolbar.visibility === 'open') toolbar.close();
    else if (keyboard.isOpen) keyboard.setIsOpen(false);
    else toolbar.open();
  });

  return {
    toolbar,
    keyboard,
    isStatsVisible,
    isGuideVisible,
    toggleStats,
    toggleKeyboard,
    dismissGuide,
    disconnect,
  };
}
