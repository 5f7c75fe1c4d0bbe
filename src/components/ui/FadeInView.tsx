import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

/** Later items enter together, so that a long list is not slow to appear. */
const MAX_STAGGERED_INDEX = 5;

interface FadeInViewProps {
  /** The position in a list, which delays the entrance. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides in on mount. Reanimated skips this when the system reduces motion. */
export function FadeInView({ index = 0, style, children }: FadeInViewProps): ReactElement {
  const delayMs = Math.min(index, MAX_STAGGERED_INDEX) * motion.staggerDelayMs;
  return (
    <Animated.View
      entering={FadeInDown.duration(motion.fadeDurationMs).delay(delayMs)}
      style={style}
    >
      {children}
    </Animated.View>
  );
}
