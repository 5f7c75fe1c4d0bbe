import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glow } from './Glow';

/** A screen with one centred column, which scrolls when it is taller than the window. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <Glow centerX={0.5} />
      <ScrollView
        contentContainerClassName="grow items-center justify-center px-4 py-6"
        indicatorStyle="white"
      >
        <View className="w-full max-w-[500px]">{children}</View>
      </ScrollView>
    </View>
  );
}
