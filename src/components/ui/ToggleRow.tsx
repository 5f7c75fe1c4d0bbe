import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

import { RowLabel } from './RowLabel';
import { SpringPressable } from './SpringPressable';

const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A labelled switch. The whole row is the touch target. */
export function ToggleRow({ label, description, isOn, onChange }: ToggleRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      pressedScale={1}
      onPress={() => onChange(!isOn)}
      className="min-h-16 flex-row items-center gap-4 py-3"
    >
      <RowLabel label={label} description={description} />
      <View
        className={`w-[52px] items-start rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-track'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-7 w-7 rounded-full bg-white" />
        </Animated.View>
      </View>
    </SpringPressable>
  );
}
