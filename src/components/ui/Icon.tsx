import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type Tone, useToneColor } from '@/theme/tones';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: screen readers skip it, so the text or the control beside it carries the label. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps): ReactElement {
  const color = useToneColor(tone);
  return <Ionicons name={name} size={size} color={color} testID={`icon-${name}`} aria-hidden />;
}
