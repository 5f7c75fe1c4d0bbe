import type { Tone } from '@/theme/tones';

/** A translucent fill, and the tone that has AA contrast on it. */
export const TINTS = {
  neutral: { className: 'bg-white/[0.07]', tone: 'primary' },
  accent: { className: 'bg-accent/15', tone: 'accent' },
  success: { className: 'bg-success/15', tone: 'success' },
  warning: { className: 'bg-warning/15', tone: 'warning' },
  danger: { className: 'bg-danger/15', tone: 'danger' },
} as const satisfies Record<string, { className: string; tone: Tone }>;

export type Tint = keyof typeof TINTS;
