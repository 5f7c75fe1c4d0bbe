import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { type Tint, TINTS } from './tints';

const NO_TINT = { className: '', tone: 'secondary' } as const;

interface IconButtonProps extends Omit<SpringPressableProps, 'children' | 'className'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** Without a tint, the button has no fill. */
  tint?: Tint;
}

export function IconButton({ icon, label, tint, ...props }: IconButtonProps): ReactElement {
  const { className, tone } = tint ? TINTS[tint] : NO_TINT;
  return (
    <SpringPressable
      className={`h-touch w-touch items-center justify-center rounded-full ${className}`}
      aria-label={label}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </SpringPressable>
  );
}
