import type { ComponentProps, ReactElement } from 'react';
import type { IconType } from 'react-icons';

const VARIANT_CLASSES = {
  primary: 'bg-accent text-on-accent enabled:hover:bg-accent-light',
  secondary: 'bg-control text-primary enabled:hover:bg-track',
  danger: 'bg-danger/15 text-danger-light enabled:hover:bg-danger/25',
  link: 'text-accent-light enabled:hover:bg-accent/10',
};

const PRESS_CLASSES =
  'transition duration-150 disabled:opacity-40 motion-safe:enabled:active:scale-[0.97]';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconType;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      {...props}
      className={`inline-flex min-h-touch shrink-0 items-center justify-center gap-2 rounded-control px-5 text-[15px] font-semibold ${PRESS_CLASSES} ${VARIANT_CLASSES[variant]}`}
    >
      {Icon && <Icon size={18} aria-hidden />}
      {children}
    </button>
  );
}

interface IconButtonProps {
  icon: IconType;
  label: string;
  onClick(): void;
}

export function IconButton({ icon: Icon, label, onClick }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      onClick={onClick}
      className={`grid size-touch shrink-0 place-items-center rounded-full text-secondary hover:bg-divider hover:text-primary ${PRESS_CLASSES}`}
    >
      <Icon size={20} aria-hidden />
    </button>
  );
}
