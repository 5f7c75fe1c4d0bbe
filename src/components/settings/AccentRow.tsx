import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { ACCENT_NAMES } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';
import { accents } from '@/theme/tokens';

export function AccentRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [selectedName, setAccent] = useSetting('accent');
  return (
    <View className="gap-2.5 pb-4 pt-3">
      <Text>{t('accent.label')}</Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-3">
        {ACCENT_NAMES.map((name) => {
          const isSelected = name === selectedName;
          return (
            <SpringPressable
              key={name}
              role="radio"
              aria-label={`${t('accent.label')}: ${t(`accent.${name}`)}`}
              aria-checked={isSelected}
              onPress={() => setAccent(name)}
            >
              <View
                className={`h-touch w-touch items-center justify-center rounded-full border-white ${isSelected ? 'border-[3px]' : ''}`}
                style={{ backgroundColor: accents[name].base }}
              >
                {isSelected && <Icon name="checkmark" tone="onAccent" />}
              </View>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}
