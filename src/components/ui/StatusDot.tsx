import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useToneColor } from '@/theme/tones';

import { type Tint, TINTS } from './tints';

export function StatusDot({ tint }: { tint: Tint }): ReactElement {
  const backgroundColor = useToneColor(TINTS[tint].tone);
  return (
    <View className={`h-4 w-4 items-center justify-center rounded-full ${TINTS[tint].className}`}>
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
    </View>
  );
}
