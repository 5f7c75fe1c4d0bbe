/**
 * The design tokens. Plain data, so that Tailwind, the tablet app and the companion's page all
 * read the same values. Sizes are in points.
 */

export const colors = {
  background: '#0a0a0a',
  sidebar: '#0f0f0f',
  /** Text fields, and the track of a segmented control. */
  inset: '#101010',
  surface: '#1c1c1c',
  surfaceRaised: '#242424',
  /** Icon tiles and secondary buttons. */
  control: '#2a2a2a',
  /** The unfilled part of a toggle or a slider. */
  track: '#3d3d3d',
  border: 'rgba(255, 255, 255, 0.06)',
  divider: 'rgba(255, 255, 255, 0.08)',
  text: '#ffffff',
  textSecondary: 'rgba(255, 255, 255, 0.7)',
  textMuted: 'rgba(255, 255, 255, 0.55)',
  /** Labels on an accent fill. White would fail AA contrast on every accent. */
  onAccent: '#0a0a0a',
  success: '#22c55e',
  successLight: '#4ade80',
  warning: '#f59e0b',
  warningLight: '#fbbf24',
  danger: '#ef4444',
  dangerLight: '#fca5a5',
} as const;

export interface Accent {
  /** Fills and strokes. */
  base: string;
  /** Text and icons on a dark surface. */
  light: string;
  /** The dark end of a gradient. */
  deep: string;
}

export const accents = {
  sky: { base: '#0ea5e9', light: '#38bdf8', deep: '#0c2d54' },
  teal: { base: '#14b8a6', light: '#2dd4bf', deep: '#083344' },
  green: { base: '#22c55e', light: '#4ade80', deep: '#053b32' },
  orange: { base: '#f97316', light: '#fb923c', deep: '#551a12' },
  red: { base: '#ef4444', light: '#f87171', deep: '#4c0519' },
  pink: { base: '#ec4899', light: '#f472b6', deep: '#3b0f54' },
} as const satisfies Record<string, Accent>;

export type AccentName = keyof typeof accents;

/** Android selects a custom font by family name only, so each weight is a family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const typeScale = {
  code: { fontSize: 44, lineHeight: 56 },
  hero: { fontSize: 36, lineHeight: 44 },
  title: { fontSize: 28, lineHeight: 36 },
  heading: { fontSize: 20, lineHeight: 28 },
  headline: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 23 },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16 },
} as const;

export const radii = { badge: 6, control: 12, card: 16, sheet: 24 } as const;

export const sizes = { touchTarget: 44, sidebarWidth: 240, tabBarHeight: 64 } as const;

export const motion = {
  fadeDurationMs: 200,
  /** Between the entrances of consecutive list items. */
  staggerDelayMs: 40,
  spring: { damping: 22, stiffness: 420, mass: 0.7 },
} as const;

/** Returns the channels of `#rrggbb` as `r g b`, the form that `rgb(var(…) / alpha)` takes. */
function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

/** Returns the CSS variables behind the `accent` and `accent-light` colours. */
export function getAccentVariables(accent: Accent): Record<`--${string}`, string> {
  return {
    '--accent': getRgbChannels(accent.base),
    '--accent-light': getRgbChannels(accent.light),
  };
}
