import type { OperatingSystem } from '@outboard/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { OS_ICON_NAMES } from '@/components/ui/OsIcon';

/** A dashed border on one side of a view does not render on iOS. */
function Dashes(): ReactElement {
  return (
    <View className="flex-row gap-[3px]">
      {[0, 1, 2, 3, 4].map((index) => (
        <View key={index} className="h-0.5 w-1.5 bg-accent/50" />
      ))}
    </View>
  );
}

/** The computer and this tablet, joined by a lock. */
export function PairingDevices({ os }: { os: OperatingSystem }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-3.5">
      <IconTile icon={OS_ICON_NAMES[os]} size="large" />
      <Dashes />
      <Icon name="lock-closed" tone="accent" />
      <Dashes />
      <IconTile icon="tablet-landscape-outline" size="large" />
    </View>
  );
}
