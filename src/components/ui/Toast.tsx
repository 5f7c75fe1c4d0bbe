import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { sizes } from '@/theme/tokens';

import { FadeInView } from './FadeInView';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint } from './tints';

const TOAST_STYLE = {
  width: '100%',
  maxWidth: 560,
  borderRadius: 20,
  boxShadow: '0 12px 40px rgba(0, 0, 0, 0.7)',
} as const;

interface ToastProps {
  icon: IconName;
  tint: Tint;
  title: string;
  message: string;
  onDismiss(): void;
}

/** A message that floats at the bottom of the window, clear of the sidebar or the tab bar. */
export function Toast({ icon, tint, title, message, onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useScreenLayout();
  const position = {
    left: insets.left + (hasSidebar ? sizes.sidebarWidth : 0),
    right: insets.right,
    bottom: insets.bottom + (hasSidebar ? 0 : sizes.tabBarHeight),
  };
  useAnnouncement(`${title}. ${message}`);
  return (
    <View className="absolute items-center p-4" style={position} pointerEvents="box-none">
      <FadeInView style={TOAST_STYLE}>
        <View className="flex-row items-center gap-3 rounded-[20px] border border-white/15 bg-control py-3 pl-4 pr-2">
          <IconTile icon={icon} tint={tint} size="small" />
          <View className="flex-1" role="alert" testID="toast" accessible>
            <Text font="semibold">{title}</Text>
            <Text variant="detail" tone="secondary">
              {message}
            </Text>
          </View>
          <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />
        </View>
      </FadeInView>
    </View>
  );
}
