import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useAccent } from '@/theme/AccentProvider';
import { colors } from '@/theme/tokens';

export function Logo(): ReactElement {
  const accent = useAccent();
  return (
    <Svg width={40} height={40} viewBox="0 0 40 40" aria-hidden>
      <Rect width={40} height={40} rx={10} fill={accent.base} />
      <Rect
        x={8}
        y={10}
        width={19}
        height={15}
        rx={2.5}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={2.4}
      />
      <Rect
        x={19}
        y={16}
        width={15}
        height={16}
        rx={3}
        fill={colors.text}
        stroke={accent.base}
        strokeWidth={2}
      />
    </Svg>
  );
}
