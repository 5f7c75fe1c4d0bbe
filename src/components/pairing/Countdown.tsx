import { PAIRING_TIMEOUT_MS } from '@outboard/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { CLOCK_INTERVAL_MS, useClock } from '@/hooks/useClock';

const WARNING_SECONDS = 10;
const BAR_TIMING = { duration: CLOCK_INTERVAL_MS, easing: Easing.linear };

function readMonotonicClock(): number {
  return performance.now();
}

export function Countdown({ expiryTimeMs }: { expiryTimeMs: number }): ReactElement {
  const { t } = useTranslation('pairing');
  const remainingMs = Math.max(expiryTimeMs - useClock(readMonotonicClock), 0);
  const seconds = Math.ceil(remainingMs / 1_000);
  const remainingFraction = remainingMs / PAIRING_TIMEOUT_MS;
  const isExpiring = seconds <= WARNING_SECONDS;
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(remainingFraction, BAR_TIMING) }],
  }));
  return (
    <View className="gap-3">
      <View className="overflow-hidden rounded-full bg-control">
        <Animated.View style={[{ transformOrigin: 'left' }, barStyle]}>
          <View className={`h-1 ${isExpiring ? 'bg-warning' : 'bg-accent'}`} />
        </Animated.View>
      </View>
      <Text
        variant="detail"
        tone={isExpiring ? 'warning' : 'muted'}
        className="text-center"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {t('expiresIn', { seconds })}
      </Text>
    </View>
  );
}
