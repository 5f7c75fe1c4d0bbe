import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tint, TINTS } from './tints';

const SIZES = {
  small: { className: 'h-10 w-10 rounded-control', iconSize: 20 },
  medium: { className: 'h-12 w-12 rounded-control', iconSize: 24 },
  large: { className: 'h-[72px] w-[72px] rounded-[20px]', iconSize: 34 },
};

interface IconTileProps {
  icon: IconName;
  size?: keyof typeof SIZES;
  tint?: Tint;
}

export function IconTile({ icon, size = 'medium', tint = 'neutral' }: IconTileProps): ReactElement {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${TINTS[tint].className}`}>
      <Icon name={icon} size={iconSize} tone={TINTS[tint].tone} />
    </View>
  );
}
