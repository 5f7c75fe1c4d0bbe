import { processColor } from 'react-native';

import { accents, colors, getAccentVariables } from './tokens';

/** WCAG 2.2 AA for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;
/** The opacity of the fills in components/ui/tints.ts. */
const TINT_OPACITY = 0.15;

function parseColor(color: string) {
  const argb = Number(processColor(color));
  return {
    channels: [16, 8, 0].map((shift) => ((argb >>> shift) & 0xff) / 255),
    alpha: (argb >>> 24) / 255,
  };
}

function blendColor(color: string, background: number[], opacity = 1) {
  const { channels, alpha } = parseColor(color);
  return channels.map(
    (channel, index) => background[index] + (channel - background[index]) * alpha * opacity,
  );
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, background: number[]) {
  const luminances = [blendColor(textColor, background), background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getTint(color: string) {
  return blendColor(color, parseColor(colors.surface).channels, TINT_OPACITY);
}

describe('contrast', () => {
  it.each(Object.entries(accents))('meets AA for a label on the %s fill', (_name, { base }) => {
    expect(getContrastRatio(colors.onAccent, parseColor(base).channels)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each([
    ...Object.entries(accents),
    ['success', { base: colors.success, light: colors.successLight }],
    ['warning', { base: colors.warning, light: colors.warningLight }],
    ['danger', { base: colors.danger, light: colors.dangerLight }],
  ])('meets AA for %s text on its tint', (_name, { base, light }) => {
    expect(getContrastRatio(light, getTint(base))).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(['background', 'inset', 'surface', 'control'])(
    'meets AA for muted text on %s',
    (name) => {
      expect(
        getContrastRatio(colors.textMuted, parseColor(colors[name]).channels),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

it('gives the accent variables as RGB channels', () => {
  expect(getAccentVariables(accents.sky)).toEqual({
    '--accent': '14 165 233',
    '--accent-light': '56 189 248',
  });
});
