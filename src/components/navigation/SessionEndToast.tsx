import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '@/components/ui/Toast';
import type { SessionEnd } from '@/domain/session/session';
import { useSessionStore } from '@/hooks/appContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSessionRoute } from '@/hooks/useSessionRoute';

import { getEndNotice } from './endNotice';

export const TOAST_DURATION_MS = 8_000;

/**
 * Says why the last session ended. An error stays until it is dismissed or another session starts,
 * because nobody may be looking at the tablet when it happens.
 */
export function SessionEndToast(): ReactElement | null {
  const { t } = useTranslation('sessionEnd');
  const lastEnd = useSessionStore((state) => state.lastEnd);
  const isSessionOver = useSessionRoute() === 'tabs';
  const isAppActive = useIsAppActive();
  const [dismissedEnd, setDismissedEnd] = useState<SessionEnd | null>(null);
  const notice =
    lastEnd && lastEnd !== dismissedEnd && isSessionOver ? getEndNotice(lastEnd) : null;
  const shouldExpire = notice?.isError === false && isAppActive;

  useEffect(() => {
    if (!shouldExpire) return;
    const timeout = setTimeout(() => setDismissedEnd(lastEnd), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [shouldExpire, lastEnd]);

  if (!lastEnd || !notice) return null;
  const { name } = lastEnd.computer;
  return (
    <Toast
      icon={notice.isError ? 'alert-circle' : 'information-circle'}
      tint={notice.isError ? 'danger' : 'accent'}
      title={t(`${notice.key}.title`, { name })}
      message={t(`${notice.key}.message`, { name })}
      onDismiss={() => setDismissedEnd(lastEnd)}
    />
  );
}
