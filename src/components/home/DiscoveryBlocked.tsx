import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Tint } from '@/components/ui/tints';
import { useServices } from '@/hooks/appContext';
import type { TabletStatus } from '@/hooks/useHomeState';

type BlockedStatus = Exclude<TabletStatus, 'starting' | 'advertising'>;

const SYMBOLS: Record<BlockedStatus, { icon: IconName; tint: Tint }> = {
  offline: { icon: 'pause-outline', tint: 'neutral' },
  'permission-denied': { icon: 'hand-left-outline', tint: 'warning' },
  failed: { icon: 'radio-outline', tint: 'danger' },
  'identity-unavailable': { icon: 'key-outline', tint: 'danger' },
};

interface DiscoveryBlockedProps {
  status: BlockedStatus;
  isRetrying: boolean;
  onRetry(): void;
}

/** Takes the place of the list, and says why there is none. */
export function DiscoveryBlocked({
  status,
  isRetrying,
  onRetry,
}: DiscoveryBlockedProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const services = useServices();
  return (
    <View className="pt-8">
      <StateMessage
        {...SYMBOLS[status]}
        title={t(`blocked.${status}.title`)}
        message={t(`blocked.${status}.message`)}
      >
        {status === 'permission-denied' && (
          <Button
            size="large"
            icon="settings-outline"
            label={t('openSettings')}
            onPress={() => services.openSystemSettings()}
          />
        )}
        {(status === 'failed' || status === 'identity-unavailable') && (
          <Button
            size="large"
            icon="refresh"
            label={t('common:tryAgain')}
            isBusy={isRetrying}
            onPress={onRetry}
          />
        )}
      </StateMessage>
    </View>
  );
}
