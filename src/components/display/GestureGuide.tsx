import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/hooks/appContext';
import { useHasWidth } from '@/hooks/display/useHasWidth';

import { GESTURE_NAMES, GestureDrawing } from './GestureDrawing';
import { Layer } from './Layer';

/** The width that holds three tiles in a row. */
const THREE_COLUMN_MIN_WIDTH = 600;

/** Shown in the first Extend session, where the screen acts as a trackpad. */
export function GestureGuide({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { t } = useTranslation('display');
  const isDirectTouch = useSessionStore((state) => state.sessionSettings.directTouch);
  const columnClass = useHasWidth(THREE_COLUMN_MIN_WIDTH) ? 'w-1/3' : 'w-1/2';

  return (
    <Layer
      className="items-center justify-center"
      backdrop={<View className="absolute inset-0 bg-black/60" />}
    >
      <View
        testID="gesture-guide"
        aria-modal
        onAccessibilityEscape={onDismiss}
        className="w-full max-w-[640px] shrink rounded-sheet border border-divider bg-surface"
      >
        <ScrollView className="grow-0" contentContainerClassName="px-4 pt-7">
          <Text variant="heading" role="heading" className="text-center">
            {t(isDirectTouch ? 'guide.directTitle' : 'guide.trackpadTitle')}
          </Text>
          <Text variant="detail" tone="secondary" className="mb-4 mt-1 px-2 text-center">
            {t(isDirectTouch ? 'guide.directDetail' : 'guide.trackpadDetail')}
          </Text>
          <View className="flex-row flex-wrap">
            {GESTURE_NAMES.map((name) => (
              <View key={name} className={`p-1.5 ${columnClass}`}>
                <View accessible className="grow items-center rounded-card bg-surface-raised p-3">
                  <GestureDrawing name={name} />
                  <Text variant="detail" font="semibold" className="mt-1 text-center">
                    {t(`guide.${name}.action`)}
                  </Text>
                  <Text variant="caption" tone="secondary" className="text-center">
                    {t(`guide.${name}.gesture`)}
                  </Text>
                </View>
              </View>
            ))}
          </View>
          <Text variant="caption" tone="secondary" className="mt-2.5 px-2 text-center">
            {t('guide.footer')}
          </Text>
        </ScrollView>
        <View className="items-center px-6 pb-6 pt-4">
          <Button
            label={t('guide.dismiss')}
            isPill
            onPress={onDismiss}
            containerStyle={{ minWidth: 180 }}
          />
        </View>
      </View>
    </Layer>
  );
}
