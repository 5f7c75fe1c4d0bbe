import { type ReactElement, type ReactNode, useId } from 'react';

export const CARD_CLASSES = 'rounded-card border border-subtle bg-surface';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className="flex flex-col gap-2.5">
      <h2
        id={titleId}
        className="text-label font-semibold uppercase tracking-wider text-accent-light"
      >
        {title}
      </h2>
      {children}
    </section>
  );
}
