import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { StateMessage } from '@/components/ui/StateMessage';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <StateMessage
        icon="compass-outline"
        tint="accent"
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button
          size="large"
          icon="home-outline"
          label={t('notFound.action')}
          onPress={() => router.dismissTo('/')}
        />
      </StateMessage>
    </CenteredScreen>
  );
}
