import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A warning that stays for as long as its cause does. */
export function Banner({ icon, title, message }: BannerProps): ReactElement {
  useAnnouncement(title);
  return (
    <View className="flex-row items-center gap-4 rounded-card border border-warning/30 bg-warning/10 p-4">
      <Icon name={icon} size={24} tone="warning" />
      <View className="flex-1" accessible>
        <Text font="semibold">{title}</Text>
        <Text variant="detail" tone="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}
