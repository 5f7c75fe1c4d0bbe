import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useSetting } from '@/hooks/useSetting';

import { PointerSpeedRow } from './PointerSpeedRow';

export function TouchSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [directTouch, setDirectTouch] = useSetting('directTouch');
  return (
    <Section title={t('sections.touch')}>
      <PointerSpeedRow />
      <ToggleRow
        label={t('directTouch.label')}
        description={t('directTouch.description')}
        isOn={directTouch}
        onChange={setDirectTouch}
      />
    </Section>
  );
}
