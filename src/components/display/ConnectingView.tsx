import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { OS_ICON_NAMES } from '@/components/ui/OsIcon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DisplaySession } from '@/hooks/display/useDisplaySession';

import { Layer } from './Layer';

interface ConnectingViewProps {
  session: DisplaySession;
  onCancel(): void;
}

export function ConnectingView({ session, onCancel }: ConnectingViewProps): ReactElement {
  const { t } = useTranslation(['display', 'common']);
  const { name, os } = session.computer;
  useAnnouncement(t('connecting.title'));

  return (
    <Layer
      className="items-center justify-center"
      backdrop={<View className="absolute inset-0 bg-background" />}
    >
      <ScrollView className="w-full max-w-[440px] grow-0" contentContainerClassName="items-center">
        <View className="flex-row items-center gap-4">
          <IconTile icon={OS_ICON_NAMES[os]} size="large" />
          <View className="h-px w-5 bg-white/20" />
          <Spinner />
          <View className="h-px w-5 bg-white/20" />
          <IconTile icon="tablet-landscape-outline" size="large" tint="accent" />
        </View>
        <Text variant="title" role="heading" className="mt-8 text-center">
          {t('connecting.title')}
        </Text>
        <Text tone="secondary" className="mb-8 mt-2 text-center">
          {t(session.isAwaitingComputer ? 'connecting.confirm' : 'connecting.detail', { name })}
        </Text>
        <Button
          label={t('common:cancel')}
          variant="secondary"
          isPill
          onPress={onCancel}
          containerStyle={{ minWidth: 140 }}
        />
      </ScrollView>
    </Layer>
  );
}
