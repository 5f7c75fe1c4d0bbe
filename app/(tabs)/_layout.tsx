import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { BottomTabs } from '@/components/navigation/BottomTabs';
import { Sidebar } from '@/components/navigation/Sidebar';
import { TABS } from '@/components/navigation/tabs';
import { useScreenLayout } from '@/hooks/useScreenLayout';

export default function TabsLayout(): ReactElement {
  const { hasSidebar } = useScreenLayout();
  const TabList = hasSidebar ? Sidebar : BottomTabs;
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabList
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
