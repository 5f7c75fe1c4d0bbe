import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '../ui/Logo';
import { Spinner } from '../ui/Spinner';

/** Fills the page while it has no companion to show. */
export function StatusScreen({
  status,
}: {
  status: 'loading' | 'unauthorized' | 'stopped';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <main className="flex min-h-screen flex-col items-center justify-center gap-6 p-6 text-center">
      <Logo size={72} />
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <>
          <div className="max-w-md">
            <h1 className="text-title font-bold">{t(`${status}.title`)}</h1>
            <p className="mt-2 text-secondary">{t(`${status}.message`)}</p>
          </div>
          <code className="select-all rounded-control border border-subtle bg-surface px-5 py-3 font-mono text-detail text-accent-light">
            npm run desktop
          </code>
        </>
      )}
    </main>
  );
}
