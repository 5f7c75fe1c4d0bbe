import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageBanner } from '@/components/errors/StorageBanner';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { TabletSection } from '@/components/settings/TabletSection';
import { TouchSection } from '@/components/settings/TouchSection';
import { TrustedComputersSection } from '@/components/settings/TrustedComputersSection';
import { VideoSection } from '@/components/settings/VideoSection';
import { Columns } from '@/components/ui/Columns';
import { TabScreen } from '@/components/ui/TabScreen';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.settings')}>
      <StorageBanner />
      <Columns
        first={
          <>
            <TabletSection />
            <VideoSection />
          </>
        }
        second={
          <>
            <TouchSection />
            <TrustedComputersSection />
            <AppearanceSection />
          </>
        }
      />
    </TabScreen>
  );
}
