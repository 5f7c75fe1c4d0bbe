import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type Tone, useToneColor } from '@/theme/tones';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: Tone;
}

/** Decorative: put text beside it that says what is in progress. */
export function Spinner({ size = 'small', tone = 'accent' }: SpinnerProps): ReactElement {
  return <ActivityIndicator size={size} color={useToneColor(tone)} aria-hidden />;
}
