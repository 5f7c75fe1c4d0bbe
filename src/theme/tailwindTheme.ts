import { colors, radii, sizes, typeScale } from './tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** The tokens as a Tailwind `theme.extend`. An ancestor must set getAccentVariables. */
export const tailwindTheme = {
  colors: {
    background: colors.background,
    sidebar: colors.sidebar,
    inset: colors.inset,
    surface: { DEFAULT: colors.surface, raised: colors.surfaceRaised },
    control: colors.control,
    track: colors.track,
    subtle: colors.border,
    divider: colors.divider,
    primary: colors.text,
    secondary: colors.textSecondary,
    muted: colors.textMuted,
    'on-accent': colors.onAccent,
    accent: {
      DEFAULT: 'rgb(var(--accent) / <alpha-value>)',
      light: 'rgb(var(--accent-light) / <alpha-value>)',
    },
    success: { DEFAULT: colors.success, light: colors.successLight },
    warning: { DEFAULT: colors.warning, light: colors.warningLight },
    danger: { DEFAULT: colors.danger, light: colors.dangerLight },
  },
  fontSize: mapValues(typeScale, ({ fontSize, lineHeight }): [string, string] => [
    `${fontSize}px`,
    `${lineHeight}px`,
  ]),
  borderRadius: mapValues(radii, (radius) => `${radius}px`),
  spacing: {
    touch: `${sizes.touchTarget}px`,
    sidebar: `${sizes.sidebarWidth}px`,
    'tab-bar': `${sizes.tabBarHeight}px`,
  },
};
