import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const PRESSED_OPACITY = 0.75;

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): void;
  /** 0.96 suits a button, 0.98 a card, and 1 a row inside a card. */
  pressedScale?: number;
  /** Positions the control in its parent. `className` styles the control itself. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks and dims while pressed, and gives a haptic tick. */
export function SpringPressable({
  onPress,
  pressedScale = 0.96,
  containerStyle,
  ...props
}: SpringPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function handlePress(): void {
    // Most tablets have no haptic engine.
    selectionAsync().catch(() => undefined);
    onPress();
  }

  // NativeWind and Reanimated both rewrite `style`, so each gets a view of its own.
  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role="button"
        onPress={handlePress}
        onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
        onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
        {...props}
      />
    </Animated.View>
  );
}
