import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint } from './tints';

interface StateMessageProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty state, an error or a question. */
export function StateMessage({
  icon,
  tint,
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View className="w-full max-w-[560px] items-center gap-5 self-center">
      <IconTile icon={icon} tint={tint} size="large" />
      <View className="w-full max-w-[480px] gap-1">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
