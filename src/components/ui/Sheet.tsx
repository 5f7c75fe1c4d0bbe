import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { AccentProvider, useAccent } from '@/theme/AccentProvider';

import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';

const MARGIN = 12;
const MAX_WIDTH = 440;

interface SheetProps {
  onClose(): void;
  children: ReactNode;
}

/**
 * A modal card, open while it is mounted: centred on a tablet, and at the bottom of a phone.
 * iOS cannot present one modal while another is open or animating. So the system animation is off,
 * and a second step replaces `children` instead of opening a second sheet.
 */
export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const insets = useSafeAreaInsets();
  const { isCompact } = useScreenLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A modal is a separate root view. */}
      <AccentProvider accent={accent}>
        <Pressable
          className="absolute inset-0 bg-black/70"
          aria-hidden
          focusable={false}
          onPress={onClose}
        />
        <View
          className={`flex-1 items-center ${isCompact ? 'justify-end' : 'justify-center'}`}
          pointerEvents="box-none"
          style={{
            paddingHorizontal: MARGIN,
            paddingTop: insets.top + MARGIN,
            paddingBottom: insets.bottom + MARGIN,
          }}
          onAccessibilityEscape={onClose}
        >
          <FadeInView style={{ width: '100%', maxWidth: MAX_WIDTH, flexShrink: 1 }}>
            <View className="shrink overflow-hidden rounded-sheet border border-divider bg-surface">
              {/* On a device, a ScrollView grows by default and would stretch the card. */}
              <ScrollView
                className="grow-0"
                contentContainerClassName="p-6"
                alwaysBounceVertical={false}
              >
                {children}
              </ScrollView>
              <View className="absolute right-3 top-3">
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
            </View>
          </FadeInView>
        </View>
      </AccentProvider>
    </Modal>
  );
}
