import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { StorageBanner } from '@/components/errors/StorageBanner';
import { DiscoveryBlocked } from '@/components/home/DiscoveryBlocked';
import { NearbyComputers } from '@/components/home/NearbyComputers';
import { TabletCard } from '@/components/home/TabletCard';
import { Banner } from '@/components/ui/Banner';
import { TabScreen } from '@/components/ui/TabScreen';
import { useHomeState } from '@/hooks/useHomeState';
import { useAccent } from '@/theme/AccentProvider';
import { colors } from '@/theme/tokens';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const accent = useAccent();
  const { status, isInitialSearch, isRefreshing, refresh } = useHomeState();
  return (
    <TabScreen
      title={t('common:tabs.index')}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={accent.light}
          colors={[accent.light]}
          progressBackgroundColor={colors.control}
        />
      }
    >
      {status === 'offline' && (
        <Banner icon="wifi" title={t('offline.title')} message={t('offline.message')} />
      )}
      <StorageBanner />
      <TabletCard status={status} />
      {status === 'starting' || status === 'advertising' ? (
        <NearbyComputers isInitialSearch={isInitialSearch} />
      ) : (
        <DiscoveryBlocked status={status} isRetrying={isRefreshing} onRetry={refresh} />
      )}
    </TabScreen>
  );
}
