import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useSetting } from '@/hooks/useSetting';

import { DisplayNameField } from './DisplayNameField';

export function TabletSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [keepAwake, setKeepAwake] = useSetting('keepAwake');
  return (
    <Section title={t('sections.tablet')}>
      <DisplayNameField />
      <ToggleRow
        label={t('keepAwake.label')}
        description={t('keepAwake.description')}
        isOn={keepAwake}
        onChange={setKeepAwake}
      />
    </Section>
  );
}
