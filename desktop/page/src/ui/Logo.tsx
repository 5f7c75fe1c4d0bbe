import type { ReactElement } from 'react';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <svg width={size} height={size} viewBox="0 0 40 40" className="shrink-0" aria-hidden>
      <rect width={40} height={40} rx={10} className="fill-accent" />
      <rect
        x={8}
        y={10}
        width={19}
        height={15}
        rx={2.5}
        strokeWidth={2.4}
        className="fill-none stroke-on-accent"
      />
      <rect
        x={19}
        y={16}
        width={15}
        height={16}
        rx={3}
        strokeWidth={2}
        className="fill-primary stroke-accent"
      />
    </svg>
  );
}
