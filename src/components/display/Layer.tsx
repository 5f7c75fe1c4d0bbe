import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from '@/theme/tokens';

const MARGIN = 16;
/** The status bar is hidden, so it has no inset, but a swipe from the top shows it for a moment. */
const STATUS_BAR_HEIGHT = 24;

interface LayerProps {
  /** Aligns the children. */
  className: string;
  /**
   * Drawn under the children, edge to edge. To block the picture's gestures it needs a background
   * colour: on Android, gesture-handler passes touches through a view without one.
   */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** Fades in over the picture, and keeps its children in the safe area. Other touches pass through. */
export function Layer({ className, backdrop, children }: LayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top, STATUS_BAR_HEIGHT) + MARGIN / 2,
    paddingRight: insets.right + MARGIN,
    paddingBottom: insets.bottom + MARGIN,
    paddingLeft: insets.left + MARGIN,
  };
  return (
    <Animated.View
      entering={FadeIn.duration(motion.fadeDurationMs)}
      exiting={FadeOut.duration(motion.fadeDurationMs)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {backdrop}
      <View pointerEvents="box-none" className={`flex-1 ${className}`} style={padding}>
        {children}
      </View>
    </Animated.View>
  );
}
