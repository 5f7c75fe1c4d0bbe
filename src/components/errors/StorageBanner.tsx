import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useStorageProblem } from '@/hooks/useStorageProblem';

export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useStorageProblem();
  if (!problem) return null;
  return (
    <Banner
      icon="save-outline"
      title={t(`storage.${problem}.title`)}
      message={t(`storage.${problem}.message`)}
    />
  );
}
