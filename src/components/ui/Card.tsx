import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASSES = 'rounded-card border border-subtle bg-surface';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASSES} ${className}`} {...props} />;
}
