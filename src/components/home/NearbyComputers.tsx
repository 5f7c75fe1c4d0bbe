import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FadeInView } from '@/components/ui/FadeInView';
import { Text } from '@/components/ui/Text';
import type { DiscoveredComputer } from '@/domain/discovery/presence';
import { usePresenceStore } from '@/hooks/appContext';
import { useScreenLayout } from '@/hooks/useScreenLayout';

import { ComputerCard } from './ComputerCard';
import { ComputerSheet } from './ComputerSheet';
import { NoComputers } from './NoComputers';

const CARD_GAP = 12;

function SkeletonCard({ width }: { width: number }): ReactElement {
  return (
    <Card className="flex-row items-center gap-3.5 p-4 opacity-60" style={{ width }} aria-hidden>
      <View className="h-12 w-12 rounded-control bg-control" />
      <View className="gap-2.5">
        <View className="h-3.5 w-36 rounded-full bg-control" />
        <View className="h-2.5 w-24 rounded-full bg-control" />
      </View>
    </Card>
  );
}

export function NearbyComputers({ isInitialSearch }: { isInitialSearch: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const computers = usePresenceStore((state) => state.computers);
  const [selectedComputer, setSelectedComputer] = useState<DiscoveredComputer | null>(null);
  const { hasTwoColumns, contentWidth } = useScreenLayout();
  const width = hasTwoColumns ? Math.floor((contentWidth - CARD_GAP) / 2) : contentWidth;
  const isEmpty = computers.length === 0;
  return (
    <View className="mt-2 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="heading" role="heading">
          {t('nearby')}
        </Text>
        <Text variant="detail" tone="muted">
          {t('searching')}
        </Text>
      </View>
      <View className="flex-row flex-wrap" style={{ gap: CARD_GAP }}>
        {isEmpty &&
          isInitialSearch &&
          [0, 1].map((index) => <SkeletonCard key={index} width={width} />)}
        {computers.map((computer, index) => (
          <FadeInView key={computer.id} index={index} style={{ width }}>
            <ComputerCard computer={computer} onPress={() => setSelectedComputer(computer)} />
          </FadeInView>
        ))}
      </View>
      {isEmpty && !isInitialSearch && <NoComputers />}
      {selectedComputer && (
        <ComputerSheet
          selectedComputer={selectedComputer}
          onClose={() => setSelectedComputer(null)}
        />
      )}
    </View>
  );
}
