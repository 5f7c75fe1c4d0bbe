import type { ReactElement } from 'react';

export function Spinner(): ReactElement {
  return (
    <span
      aria-hidden
      className="inline-block size-3.5 shrink-0 rounded-full border-2 border-accent/25 border-t-accent-light motion-safe:animate-spin"
    />
  );
}
