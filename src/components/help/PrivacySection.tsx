import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation('help');
  return (
    <Section
      title={t('sections.privacy')}
      footer={t('version', { version: Constants.expoConfig?.version })}
    >
      <View className="flex-row gap-3.5 py-4" accessible>
        <IconTile icon="lock-closed" tint="success" size="small" />
        <View className="flex-1 gap-0.5">
          <Text font="semibold">{t('privacy.title')}</Text>
          <Text variant="detail" tone="secondary">
            {t('privacy.message')}
          </Text>
        </View>
      </View>
    </Section>
  );
}
