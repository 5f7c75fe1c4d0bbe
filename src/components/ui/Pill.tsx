import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS } from './tints';

interface PillProps {
  icon: IconName;
  label: string;
}

/** A read-only value, such as an address. */
export function Pill({ icon, label }: PillProps): ReactElement {
  return (
    <View
      className={`min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1 ${TINTS.neutral.className}`}
    >
      <Icon name={icon} size={15} tone="secondary" />
      <Text variant="caption" font="medium" tone="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
