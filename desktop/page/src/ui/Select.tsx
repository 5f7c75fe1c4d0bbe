import type { ReactElement } from 'react';
import { IoChevronDown } from 'react-icons/io5';

interface SelectProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <span className="relative inline-flex min-w-0 items-center">
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
        className="h-touch w-full max-w-80 appearance-none truncate rounded-control bg-inset pl-4 pr-10 text-detail font-medium"
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <IoChevronDown className="pointer-events-none absolute right-3.5 text-muted" aria-hidden />
    </span>
  );
}
