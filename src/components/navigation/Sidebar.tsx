import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';

import { type TabListProps, TABS } from './tabs';

/** The sidebar has a fixed width. */
const MAX_FONT_SCALE = 1.4;

export function Sidebar({ selectedName, onSelect }: TabListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-r border-divider bg-sidebar"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <View className="w-sidebar flex-1 px-3 pb-6 pt-[34px]">
        <View className="mb-7 flex-row items-center gap-3 px-2">
          <Logo />
          <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('appName')}
          </Text>
        </View>
        <View role="tablist" className="flex-1 gap-1">
          {TABS.map(({ name, icon, selectedIcon }) => {
            const isSelected = name === selectedName;
            const tone = isSelected ? 'accent' : 'secondary';
            return (
              <SpringPressable
                key={name}
                role="tab"
                aria-label={t(`tabs.${name}`)}
                aria-selected={isSelected}
                pressedScale={0.98}
                onPress={() => onSelect(name)}
                className={`min-h-12 flex-row items-center gap-3 rounded-control px-3.5 ${isSelected ? 'bg-accent/15' : 'bg-transparent'}`}
              >
                <Icon name={isSelected ? selectedIcon : icon} size={22} tone={tone} />
                <Text font="medium" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {t(`tabs.${name}`)}
                </Text>
              </SpringPressable>
            );
          })}
        </View>
        <View className="flex-row items-center gap-2 px-3">
          <Icon name="lock-closed-outline" size={16} tone="muted" />
          <Text
            variant="caption"
            tone="muted"
            className="flex-1"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('privacyNote')}
          </Text>
        </View>
      </View>
    </View>
  );
}
