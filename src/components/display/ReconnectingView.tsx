import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { SessionComputer } from '@/domain/session/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { GlassPanel } from './GlassPanel';
import { Layer } from './Layer';

interface ReconnectingViewProps {
  computer: SessionComputer;
  onDisconnect(): void;
}

/** Dims the frozen frame. The toolbar and stats gestures still work through it. */
export function ReconnectingView({ computer, onDisconnect }: ReconnectingViewProps): ReactElement {
  const { t } = useTranslation('display');
  useAnnouncement(t('reconnecting.title'));

  return (
    <Layer
      className="items-center justify-center"
      backdrop={<View pointerEvents="none" className="absolute inset-0 bg-black/40" />}
    >
      <GlassPanel testID="reconnecting" className="w-full max-w-[340px] shrink rounded-sheet">
        <ScrollView
          className="grow-0"
          keyboardShouldPersistTaps="always"
          contentContainerClassName="items-center px-6 pb-6 pt-8"
        >
          <Spinner size="large" />
          <Text variant="heading" role="heading" className="mt-5 text-center">
            {t('reconnecting.title')}
          </Text>
          <Text variant="detail" tone="secondary" className="mb-6 mt-1 text-center">
            {t('reconnecting.detail', { name: computer.name })}
          </Text>
          <Button
            label={t('disconnect')}
            variant="danger"
            icon="close"
            isPill
            onPress={onDisconnect}
          />
        </ScrollView>
      </GlassPanel>
    </Layer>
  );
}
