import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import type { Pairing, SessionComputer } from '@/domain/session/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Countdown } from './Countdown';
import { PairingCode } from './PairingCode';
import { PairingDevices } from './PairingDevices';

interface PairingPromptProps {
  computer: SessionComputer;
  pairing: Pairing;
  onAccept(shouldTrust: boolean): void;
  onDecline(): void;
}

function getHeadingKey({ step, isStartedByTablet }: Pairing): 'waiting' | 'outgoing' | 'incoming' {
  if (step === 'waiting') return 'waiting';
  return isStartedByTablet ? 'outgoing' : 'incoming';
}

export function PairingPrompt({
  computer,
  pairing,
  onAccept,
  onDecline,
}: PairingPromptProps): ReactElement {
  const { t } = useTranslation(['pairing', 'common']);
  // Replacing a trusted key takes a deliberate choice.
  const [shouldTrust, setShouldTrust] = useState(!pairing.hasKeyChanged);
  const isWaiting = pairing.step === 'waiting';
  const headingKey = getHeadingKey(pairing);
  const title = t(`${headingKey}.title`, { name: computer.name });
  useAnnouncement(title);

  return (
    <View className="gap-7">
      <PairingDevices os={computer.os} />
      <View className="gap-1.5">
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="headline" font="regular" tone="secondary" className="text-center">
          {t(`${headingKey}.message`)}
        </Text>
      </View>
      <PairingCode code={pairing.code} />
      <View className="gap-4">
        {pairing.hasKeyChanged && (
          <Banner
            icon="warning-outline"
            title={t('keyChanged.title')}
            message={t('keyChanged.message')}
          />
        )}
        {!isWaiting && (
          <Card className="px-5 py-1">
            <ToggleRow
              label={t('trust.label')}
              description={t('trust.description')}
              isOn={shouldTrust}
              onChange={setShouldTrust}
            />
          </Card>
        )}
        <ButtonRow>
          <Button
            size="large"
            variant="secondary"
            label={isWaiting ? t('common:cancel') : t('decline')}
            onPress={onDecline}
          />
          <Button
            size="large"
            variant={isWaiting ? 'link' : 'primary'}
            label={isWaiting ? t('waiting.status') : t('accept')}
            isBusy={isWaiting}
            onPress={() => onAccept(shouldTrust)}
          />
        </ButtonRow>
      </View>
      <Countdown expiryTimeMs={pairing.expiryTimeMs} />
    </View>
  );
}
