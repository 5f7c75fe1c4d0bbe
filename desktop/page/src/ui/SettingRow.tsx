import type { ReactElement, ReactNode } from 'react';

interface SettingRowProps {
  label: string;
  description?: string;
  /** The control. */
  children: ReactNode;
}

export function SettingRow({ label, description, children }: SettingRowProps): ReactElement {
  return (
    <div className="flex min-h-16 items-center justify-between gap-6 border-t border-divider py-2.5">
      <div>
        <p className="text-[15px]">{label}</p>
        {description && <p className="text-caption text-muted">{description}</p>}
      </div>
      {children}
    </div>
  );
}
