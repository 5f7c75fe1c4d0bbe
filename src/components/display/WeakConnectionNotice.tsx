import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStatsStore } from '@/hooks/appContext';

import { GlassPanel } from './GlassPanel';
import { Layer } from './Layer';

/** Shown while the stream has a bottleneck. Touches pass through it. */
export function WeakConnectionNotice(): ReactElement | null {
  const { t } = useTranslation('display');
  const hasBottleneck = useStatsStore((stats) => stats.bottleneck !== null);
  if (!hasBottleneck) return null;

  return (
    <Layer className="items-start">
      <GlassPanel
        pointerEvents="none"
        className="flex-row items-center gap-2 rounded-full px-3 py-1.5"
      >
        <Icon name="wifi" size={15} tone="warning" />
        <Text variant="caption" font="medium" className="shrink">
          {t('weakConnection')}
        </Text>
      </GlassPanel>
    </Layer>
  );
}
