import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

export function Badge({ icon: Icon, label }: { icon: IconType; label: string }): ReactElement {
  return (
    <span className="inline-flex shrink-0 items-center gap-1 rounded-badge bg-accent/15 px-2 py-[3px] text-label font-semibold text-accent-light">
      <Icon size={12} aria-hidden />
      {label}
    </span>
  );
}
