import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrustedTablet } from '../../../src/control/api';
import { Section } from '../ui/Section';
import { TrustedTabletCard } from './TrustedTabletCard';

export function TrustedTablets({ tablets }: { tablets: TrustedTablet[] }): ReactElement | null {
  const { t } = useTranslation();
  if (tablets.length === 0) return null;
  return (
    <Section title={t('trusted.title')}>
      <ul className="flex flex-col gap-2.5">
        {tablets.map((tablet) => (
          <TrustedTabletCard key={tablet.fingerprint} tablet={tablet} />
        ))}
      </ul>
    </Section>
  );
}
