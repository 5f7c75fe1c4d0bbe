import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComputerSetupSection } from '@/components/help/ComputerSetupSection';
import { GesturesSection } from '@/components/help/GesturesSection';
import { PrivacySection } from '@/components/help/PrivacySection';
import { SETUP_STEP_NAMES, SetupStep } from '@/components/help/SetupStep';
import { FEATURE_TOPICS, TROUBLESHOOTING_TOPICS } from '@/components/help/topics';
import { TopicSection } from '@/components/help/TopicSection';
import { Columns } from '@/components/ui/Columns';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';

export default function HelpScreen(): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  return (
    <TabScreen title={t('common:tabs.help')}>
      <Columns
        first={
          <>
            <Section title={t('sections.start')}>
              {SETUP_STEP_NAMES.map((name) => (
                <SetupStep key={name} name={name} />
              ))}
            </Section>
            <ComputerSetupSection />
            <TopicSection title={t('sections.troubleshooting')} topics={TROUBLESHOOTING_TOPICS} />
          </>
        }
        second={
          <>
            <GesturesSection />
            <TopicSection title={t('sections.features')} topics={FEATURE_TOPICS} />
            <PrivacySection />
          </>
        }
      />
    </TabScreen>
  );
}
