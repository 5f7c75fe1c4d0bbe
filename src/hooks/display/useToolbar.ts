import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const HANDLE_TIMEOUT_MS = 3_000;
export const TOOLBAR_TIMEOUT_MS = 6_000;

export interface ToolbarState {
  /** `handle` is the first state, and never returns. */
  visibility: 'handle' | 'open' | 'hidden';
  /** Opens the toolbar, or restarts its timeout. */
  open(): void;
  close(): void;
}

/** The handle and the toolbar each hide after a timeout, which runs while `isPictureVisible`. */
export function useToolbar(isPictureVisible: boolean): ToolbarState {
  // An object, so that setting the same visibility again restarts the effect.
  const [state, setState] = useState<Pick<ToolbarState, 'visibility'>>({ visibility: 'handle' });
  const open = useCallback(() => setState({ visibility: 'open' }), []);
  const close = useCallback(() => setState({ visibility: 'hidden' }), []);

  useEffect(() => {
    if (!isPictureVisible || state.visibility === 'hidden') return;
    if (state.visibility === 'handle') {
      const timer = setTimeout(close, HANDLE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    // A screen reader needs longer than any timeout to pass through the controls.
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) close();
    }, TOOLBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPictureVisible, state, close]);

  return { visibility: state.visibility, open, close };
}
