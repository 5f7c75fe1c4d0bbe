import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { fontFamilies, typeScale } from '@/theme/tokens';
import { type Tone, useToneColor } from '@/theme/tones';

type Variant = keyof typeof typeScale;
type Font = keyof typeof fontFamilies;

/** `maxScale` limits the system's text size: large type is legible long before it doubles. */
const VARIANTS: Record<Variant, { className: string; font: Font; maxScale: number }> = {
  code: { className: 'text-code', font: 'mono', maxScale: 1 },
  hero: { className: 'text-hero tracking-[-0.8px]', font: 'bold', maxScale: 1.3 },
  title: { className: 'text-title tracking-[-0.5px]', font: 'bold', maxScale: 1.4 },
  heading: { className: 'text-heading tracking-[-0.2px]', font: 'bold', maxScale: 1.7 },
  headline: { className: 'text-headline', font: 'semibold', maxScale: 2 },
  body: { className: 'text-body', font: 'regular', maxScale: 2 },
  detail: { className: 'text-detail', font: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', font: 'regular', maxScale: 2 },
  label: { className: 'text-label', font: 'semibold', maxScale: 2 },
};

const FONT_CLASSES: Record<Font, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  mono: 'font-mono',
};

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  /** Replaces the variant's font. */
  font?: Font;
  tone?: Tone;
}

/** Size, font and colour come from the props. `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  font = VARIANTS[variant].font,
  tone = 'primary',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <NativeText
      className={`${VARIANTS[variant].className} ${FONT_CLASSES[font]} ${className}`}
      style={[{ color }, style]}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...props}
    />
  );
}
