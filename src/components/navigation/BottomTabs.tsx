import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';

import { type TabListProps, TABS } from './tabs';

export function BottomTabs({ selectedName, onSelect }: TabListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="items-center border-t border-divider bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-[600px] flex-row">
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = name === selectedName;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <SpringPressable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              containerStyle={{ flex: 1 }}
              className="min-h-tab-bar items-center justify-center gap-1"
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} tone={tone} />
              <Text variant="label" font="medium" tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}
