import { useAccent } from './AccentProvider';
import { colors } from './tokens';

/** The role of a foreground colour. */
export type Tone =
  'primary' | 'secondary' | 'muted' | 'accent' | 'onAccent' | 'success' | 'warning' | 'danger';

const FIXED_TONE_COLORS: Record<Exclude<Tone, 'accent'>, string> = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  onAccent: colors.onAccent,
  success: colors.successLight,
  warning: colors.warningLight,
  danger: colors.dangerLight,
};

export function useToneColor(tone: Tone): string {
  const accent = useAccent();
  return tone === 'accent' ? accent.light : FIXED_TONE_COLORS[tone];
}
