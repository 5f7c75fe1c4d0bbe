import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';

const MIN_SIDEBAR_WINDOW_WIDTH = 960;
const MIN_TABLET_WINDOW_WIDTH = 600;
const MAX_CONTENT_WIDTH = 1120;
/** Two settings groups, or two computer cards, fit without truncation. */
const MIN_TWO_COLUMN_WIDTH = 800;
/** Below this, text and an illustration do not fit side by side. */
const MIN_REGULAR_WIDTH = 620;

export interface ScreenLayout {
  hasSidebar: boolean;
  /** Between the content and each edge of the screen. */
  padding: number;
  contentWidth: number;
  isCompact: boolean;
  hasTwoColumns: boolean;
}

/** The breakpoints of the app. Large text counts as a narrower window. */
export function useScreenLayout(): ScreenLayout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasSidebar = width >= MIN_SIDEBAR_WINDOW_WIDTH;
  const padding = width >= MIN_TABLET_WINDOW_WIDTH ? 32 : 16;
  const reservedWidth = (hasSidebar ? sizes.sidebarWidth : 0) + insets.left + insets.right;
  const contentWidth = Math.min(width - reservedWidth - 2 * padding, MAX_CONTENT_WIDTH);
  const effectiveWidth = contentWidth / Math.max(fontScale, 1);
  return {
    hasSidebar,
    padding,
    contentWidth,
    isCompact: effectiveWidth < MIN_REGULAR_WIDTH,
    hasTwoColumns: effectiveWidth >= MIN_TWO_COLUMN_WIDTH,
  };
}
