import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { OS_ICON_NAMES } from '@/components/ui/OsIcon';
import { Text } from '@/components/ui/Text';
import type { DiscoveredComputer } from '@/domain/discovery/presence';
import type { TrustedComputer } from '@/domain/trust';
import { useClock } from '@/hooks/useClock';
import { formatAge, formatRelativeDay } from '@/i18n/formatTime';

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 py-1.5" accessible>
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <Text variant="detail" font="medium">
        {value}
      </Text>
    </View>
  );
}

interface ComputerDetailsProps {
  computer: DiscoveredComputer;
  trustedComputer: TrustedComputer | undefined;
}

export function ComputerDetails({ computer, trustedComputer }: ComputerDetailsProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const age = formatAge(useClock(Date.now) - computer.lastSeen.getTime());
  return (
    <View className="gap-5">
      <View className="items-center gap-3">
        <IconTile icon={OS_ICON_NAMES[computer.os]} size="large" />
        <Text variant="heading" role="heading" className="max-w-full text-center">
          {computer.name}
        </Text>
        {trustedComputer ? (
          <Badge icon="shield-checkmark" label={t('trusted')} />
        ) : (
          <Badge tint="neutral" label={t('details.notPaired')} />
        )}
      </View>
      <View className="rounded-card bg-inset px-4 py-2.5">
        <DetailRow label={t('details.system')} value={t(`common:os.${computer.os}`)} />
        <DetailRow label={t('details.address')} value={computer.host} />
        <DetailRow label={t('details.lastSeen')} value={age} />
        {trustedComputer && (
          <DetailRow
            label={t('details.paired')}
            value={formatRelativeDay(trustedComputer.pairedAt)}
          />
        )}
        {trustedComputer?.lastConnectedAt && (
          <DetailRow
            label={t('details.lastConnected')}
            value={formatRelativeDay(trustedComputer.lastConnectedAt)}
          />
        )}
      </View>
    </View>
  );
}
