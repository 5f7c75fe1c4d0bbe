import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RowLabel } from '@/components/ui/RowLabel';
import { Section } from '@/components/ui/Section';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';

import type { Topic } from './topics';

function TopicRow({ name, icon }: Topic): ReactElement {
  const { t } = useTranslation('help');
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron: IconName = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <View>
      <SpringPressable
        aria-label={t(`topics.${name}.title`)}
        aria-expanded={isExpanded}
        pressedScale={1}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 py-2"
      >
        <Icon name={icon} tone="accent" />
        <RowLabel label={t(`topics.${name}.title`)} />
        <Icon name={chevron} size={18} tone="muted" />
      </SpringPressable>
      {isExpanded && (
        <Text variant="detail" tone="secondary" className="pb-4 pl-8">
          {t(`topics.${name}.message`)}
        </Text>
      )}
    </View>
  );
}

/** Topics that open one by one, so that their titles can be scanned. */
export function TopicSection({ title, topics }: { title: string; topics: Topic[] }): ReactElement {
  return (
    <Section title={title}>
      {topics.map((topic) => (
        <TopicRow key={topic.name} {...topic} />
      ))}
    </Section>
  );
}
