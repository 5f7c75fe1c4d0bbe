import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

/** Most texts are those of the gesture guide on Display. */
const GESTURE_KEYS = [
  'display:guide.move',
  'display:guide.click',
  'gestures.doubleClick',
  'display:guide.rightClick',
  'display:guide.scroll',
  'display:guide.drag',
  'gestures.stats',
  'display:guide.toolbar',
] as const;

export function GesturesSection(): ReactElement {
  const { t } = useTranslation(['help', 'display']);
  return (
    <Section title={t('sections.gestures')}>
      {GESTURE_KEYS.map((key) => (
        <View
          key={key}
          className="flex-row flex-wrap items-center justify-between gap-x-4 py-3"
          accessible
        >
          <Text variant="detail" font="medium" className="shrink">
            {t(`${key}.action`)}
          </Text>
          <Text variant="detail" tone="secondary" className="shrink">
            {t(`${key}.gesture`)}
          </Text>
        </View>
      ))}
    </Section>
  );
}
