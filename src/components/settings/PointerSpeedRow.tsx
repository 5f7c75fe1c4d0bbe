import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_POINTER_SPEED, MIN_POINTER_SPEED } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';
import { useAccent } from '@/theme/AccentProvider';
import { colors, sizes } from '@/theme/tokens';

const STEPS_PER_UNIT = 10;

export function PointerSpeedRow(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const accent = useAccent();
  const [speed, setSpeed] = useSetting('pointerSpeed');
  const speedText = `${speed.toLocaleString(i18n.language, { minimumFractionDigits: 1 })}×`;

  // The native sliders report 32-bit floats, such as 3.0000001, which the schema would reject.
  function handleChange(value: number): void {
    setSpeed(Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT);
  }

  return (
    <View className="pb-1 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text className="shrink">{t('pointerSpeed')}</Text>
        <Text font="mono" tone="secondary">
          {speedText}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('pointerSpeed')}
        accessibilityValue={{ text: speedText }}
        value={speed}
        minimumValue={MIN_POINTER_SPEED}
        maximumValue={MAX_POINTER_SPEED}
        step={1 / STEPS_PER_UNIT}
        onValueChange={handleChange}
        tapToSeek
        thumbSize={26}
        minimumTrackTintColor={accent.base}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        style={{ height: sizes.touchTarget }}
      />
    </View>
  );
}
