import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useIdentityStore } from '@/hooks/appContext';

export const SETUP_STEP_NAMES = ['install', 'network', 'open', 'pick'] as const;

type SetupStepName = (typeof SETUP_STEP_NAMES)[number];

const ICONS: Record<SetupStepName, IconName> = {
  install: 'download-outline',
  network: 'wifi',
  open: 'tablet-landscape-outline',
  pick: 'checkmark-circle-outline',
};

/** One of the steps to a first connection. Home and Help both list them. */
export function SetupStep({ name }: { name: SetupStepName }): ReactElement {
  const { t } = useTranslation('help');
  const displayName = useIdentityStore((state) => state.displayName);
  return (
    <View className="flex-row items-center gap-3.5 py-3" accessible>
      <IconTile icon={ICONS[name]} tint="accent" size="small" />
      <View className="flex-1">
        <Text font="semibold">{t(`steps.${name}.title`, { name: displayName })}</Text>
        <Text variant="detail" tone="muted">
          {t(`steps.${name}.message`)}
        </Text>
      </View>
      <Text variant="detail" font="mono" tone="muted">
        {SETUP_STEP_NAMES.indexOf(name) + 1}
      </Text>
    </View>
  );
}
