import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

interface StatsRowProps {
  label: string;
  value: string;
  unit?: string;
  /** The large figure above a sparkline. */
  isProminent?: boolean;
}

/** A screen reader reads the label, value and unit as one element. */
export function StatsRow({ label, value, unit, isProminent }: StatsRowProps): ReactElement {
  const unitSuffix = unit ? ` ${unit}` : '';
  return (
    <View
      accessible
      aria-label={`${label}: ${value}${unitSuffix}`}
      className="flex-row flex-wrap items-baseline justify-between gap-x-3"
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant={isProminent ? 'heading' : 'caption'} font="mono" className="grow text-right">
        {value}
        <Text variant="caption" font="mono" tone="secondary">
          {unitSuffix}
        </Text>
      </Text>
    </View>
  );
}

/** Stands in for a prominent row, at the same height, when a state replaces its figure. */
export function StatsBadgeRow({
  label,
  value,
}: Pick<StatsRowProps, 'label' | 'value'>): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-h-[28px] flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Badge label={value} icon="pause" tint="success" />
    </View>
  );
}
