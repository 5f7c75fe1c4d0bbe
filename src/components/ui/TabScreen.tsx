import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Glow } from './Glow';
import { Text } from './Text';

interface TabScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  children: ReactNode;
}

/** A titled, scrolling screen beside the sidebar or above the tab bar. */
export function TabScreen({ title, refreshControl, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasSidebar, padding, contentWidth } = useScreenLayout();
  // The sidebar covers the left inset, and the tab bar the bottom one.
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: hasSidebar ? 0 : insets.left,
  };
  const paddingBottom = padding + (hasSidebar ? insets.bottom : 0);
  return (
    <View className="flex-1 bg-background" style={safeAreaStyle}>
      <Glow centerX={0.95} />
      <ScrollView
        refreshControl={refreshControl}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      >
        <View
          className="gap-5 self-center"
          style={{ width: contentWidth, paddingTop: padding, paddingBottom }}
        >
          <Text variant="title" role="heading" className="mt-1">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
