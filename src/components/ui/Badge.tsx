import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tint, TINTS } from './tints';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tint?: Tint;
}

/** A short status, such as "Trusted" or "H.265". */
export function Badge({ label, icon, tint = 'accent' }: BadgeProps): ReactElement {
  const { className, tone } = TINTS[tint];
  return (
    <View className={`flex-row items-center gap-1 rounded-badge px-2 py-[3px] ${className}`}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
