import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/hooks/appContext';

/** Replaces the routes after a render error. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const hasSession = useSessionStore((state) => state.session.state !== 'idle');
  const disconnect = useSessionStore((state) => state.disconnect);

  // A session must not run without the screen that shows it and can end it.
  useEffect(() => {
    if (hasSession) disconnect();
  }, [hasSession, disconnect]);

  return (
    <CenteredScreen>
      <StateMessage
        icon="warning-outline"
        tint="danger"
        title={t('error.title')}
        message={t('error.message')}
      >
        <Button label={t('tryAgain')} icon="refresh" size="large" onPress={() => void retry()} />
        <Text
          variant="caption"
          font="mono"
          tone="muted"
          className="text-center"
          numberOfLines={4}
          selectable
        >
          {error.message}
        </Text>
      </StateMessage>
    </CenteredScreen>
  );
}
