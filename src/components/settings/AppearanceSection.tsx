import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';

import { AccentRow } from './AccentRow';
import { LanguageRow } from './LanguageRow';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('sections.appearance')}>
      <AccentRow />
      <LanguageRow />
    </Section>
  );
}
