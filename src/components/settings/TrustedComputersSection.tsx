import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { OS_ICON_NAMES } from '@/components/ui/OsIcon';
import { RowLabel } from '@/components/ui/RowLabel';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { TrustedComputer } from '@/domain/trust';
import { useTrustStore } from '@/hooks/appContext';
import { formatRelativeDay } from '@/i18n/formatTime';

import { ForgetConfirmation, type ForgetTarget } from './ForgetConfirmation';

interface TrustedComputerRowProps {
  computer: TrustedComputer;
  onForget(): void;
}

function TrustedComputerRow({ computer, onForget }: TrustedComputerRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { name, os, pairedAt, lastConnectedAt } = computer;
  const description = lastConnectedAt
    ? t('trusted.lastConnected', { day: formatRelativeDay(lastConnectedAt) })
    : t('trusted.paired', { day: formatRelativeDay(pairedAt) });
  return (
    <View className="-mr-2 flex-row items-center gap-3 py-3">
      <IconTile icon={OS_ICON_NAMES[os]} size="small" />
      <RowLabel label={name} description={description} />
      <IconButton icon="trash-outline" label={t('forget.one', { name })} onPress={onForget} />
    </View>
  );
}

export function TrustedComputersSection(): ReactElement {
  const { t } = useTranslation('settings');
  const computers = useTrustStore((state) => state.computers);
  const [forgetTarget, setForgetTarget] = useState<ForgetTarget | null>(null);
  const closeSheet = (): void => setForgetTarget(null);
  return (
    <View>
      <Section title={t('sections.trusted')}>
        {computers.map((computer) => (
          <TrustedComputerRow
            key={computer.publicKeyFingerprint}
            computer={computer}
            onForget={() => setForgetTarget(computer)}
          />
        ))}
        {computers.length > 0 ? (
          <SpringPressable
            pressedScale={1}
            onPress={() => setForgetTarget('all')}
            className="min-h-[52px] justify-center"
          >
            <Text font="medium" tone="danger">
              {t('forget.all')}
            </Text>
          </SpringPressable>
        ) : (
          <View className="flex-row items-center gap-3 py-4">
            <IconTile icon="shield-outline" size="small" />
            <RowLabel label={t('trusted.emptyTitle')} description={t('trusted.emptyMessage')} />
          </View>
        )}
      </Section>
      {forgetTarget && (
        <Sheet onClose={closeSheet}>
          <ForgetConfirmation target={forgetTarget} onDone={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}
