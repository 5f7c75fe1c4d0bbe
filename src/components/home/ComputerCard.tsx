import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CARD_CLASSES } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { OS_ICON_NAMES } from '@/components/ui/OsIcon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { DiscoveredComputer } from '@/domain/discovery/presence';
import { useClock } from '@/hooks/useClock';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTrustedComputer } from '@/hooks/useTrustedComputer';
import { formatAge } from '@/i18n/formatTime';

interface ComputerCardProps {
  computer: DiscoveredComputer;
  onPress(): void;
}

export function ComputerCard({ computer, onPress }: ComputerCardProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { isCompact } = useScreenLayout();
  const isTrusted = useTrustedComputer(computer.id) !== undefined;
  const age = formatAge(useClock(Date.now) - computer.lastSeen.getTime());
  const summary = `${t(`common:os.${computer.os}`)} · ${t('seen', { age })}`;
  return (
    <SpringPressable
      aria-label={[computer.name, summary, ...(isTrusted ? [t('trusted')] : [])].join(', ')}
      pressedScale={0.98}
      onPress={onPress}
      className={`flex-row items-center gap-3.5 p-4 ${CARD_CLASSES}`}
    >
      <IconTile icon={OS_ICON_NAMES[computer.os]} />
      <View className="flex-1">
        <View className={`flex-row items-center gap-x-2 ${isCompact ? 'flex-wrap' : ''}`}>
          <Text variant="headline" numberOfLines={1} className="shrink">
            {computer.name}
          </Text>
          {isTrusted && <Badge icon="shield-checkmark" label={t('trusted')} />}
        </View>
        <Text variant="detail" tone="muted">
          {summary}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </SpringPressable>
  );
}
