import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ForgetConfirmation } from '@/components/settings/ForgetConfirmation';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DiscoveredComputer } from '@/domain/discovery/presence';
import { usePresenceStore, useSessionStore } from '@/hooks/appContext';
import { useTrustedComputer } from '@/hooks/useTrustedComputer';

import { ComputerDetails } from './ComputerDetails';

interface ComputerSheetProps {
  /** As it was when tapped. It stays on show if the computer leaves the network. */
  selectedComputer: DiscoveredComputer;
  onClose(): void;
}

export function ComputerSheet({ selectedComputer, onClose }: ComputerSheetProps): ReactElement {
  const { t } = useTranslation(['home', 'settings']);
  const { id } = selectedComputer;
  const nearbyComputer = usePresenceStore((state) =>
    state.computers.find((computer) => computer.id === id),
  );
  const trustedComputer = useTrustedComputer(id);
  const dialingComputerId = useSessionStore((state) => state.dialingComputerId);
  const connectToComputer = useSessionStore((state) => state.connectToComputer);
  const [isConfirming, setIsConfirming] = useState(false);
  const computer = nearbyComputer ?? selectedComputer;
  const isDialing = dialingComputerId === id;
  const isDialingAnother = dialingComputerId !== null && !isDialing;

  async function handleConnect(): Promise<void> {
    await connectToComputer(computer);
    // The sheet would cover the toast of a failure.
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      {isConfirming && trustedComputer ? (
        <ForgetConfirmation target={trustedComputer} onDone={() => setIsConfirming(false)} />
      ) : (
        <View className="gap-5">
          <ComputerDetails computer={computer} trustedComputer={trustedComputer} />
          <View className="gap-3">
            <Text
              variant="caption"
              tone={nearbyComputer ? 'muted' : 'warning'}
              className="text-center"
            >
              {nearbyComputer ? t('details.connectHint') : t('details.gone')}
            </Text>
            <Button
              size="large"
              label={isDialing ? t('details.connecting') : t('details.connect')}
              isBusy={isDialing}
              disabled={!nearbyComputer || isDialingAnother}
              onPress={() => void handleConnect()}
            />
            {trustedComputer && (
              <Button
                size="large"
                variant="danger"
                label={t('settings:forget.confirm')}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </View>
        </View>
      )}
    </Sheet>
  );
}
