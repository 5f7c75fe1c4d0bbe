import type { ReactElement } from 'react';

import type { Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';
import { TINTS } from './tints';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-control', tone: 'primary' },
  danger: TINTS.danger,
  link: { className: '', tone: 'accent' },
} satisfies Record<string, { className: string; tone: Tone }>;

const SIZES = {
  medium: { className: 'min-h-touch px-4', textVariant: 'detail' },
  large: { className: 'min-h-14 px-6', textVariant: 'headline' },
} as const;

interface ButtonProps extends Omit<SpringPressableProps, 'children' | 'className'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  isPill?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isPill = false,
  isBusy = false,
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const { className: fillClass, tone } = VARIANTS[variant];
  const { className: sizeClass, textVariant } = SIZES[size];
  const shapeClass = isPill ? 'rounded-full' : 'rounded-control';
  const stateClass = disabled ? 'opacity-40' : '';
  return (
    <SpringPressable
      className={`flex-row items-center justify-center gap-2 py-2 ${fillClass} ${sizeClass} ${shapeClass} ${stateClass}`}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...props}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={textVariant} font="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
    </SpringPressable>
  );
}
