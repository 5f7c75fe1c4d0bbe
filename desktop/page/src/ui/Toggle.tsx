import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onClick={() => onChange(!isOn)}
      className="group h-7 w-12 shrink-0 rounded-full bg-track p-0.5 transition aria-checked:bg-accent"
    >
      <span className="block size-6 rounded-full bg-primary transition group-aria-checked:translate-x-5" />
    </button>
  );
}
