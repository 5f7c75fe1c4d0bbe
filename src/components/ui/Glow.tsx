import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useAccent } from '@/theme/AccentProvider';

/** A wash of the accent at the top of a screen. `centerX` is a fraction of the width. */
export function Glow({ centerX }: { centerX: number }): ReactElement {
  const accent = useAccent();
  const gradientId = useId();
  return (
    <View className="absolute left-0 right-0 top-0 h-[480px]" aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={centerX * 100}
            cy={10}
            r={80}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={accent.base} stopOpacity={0.13} />
            <Stop offset={0.5} stopColor={accent.base} stopOpacity={0.05} />
            <Stop offset={1} stopColor={accent.base} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
