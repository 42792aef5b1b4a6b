import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { InertView } from '../../ui/inert-view';
import { HasTabBarContext } from '../../ui/screen';
import { layoutStyles, useIsWideLayout } from '../../ui/theme';
import { TabBar } from './main-navigation';

/** In a browser, an inactive tab stays in the document, where the Tab key would reach it. */
function TabScene({ children }: { children: ReactNode }) {
  return (
    <InertView isInert={!useIsFocused()} style={layoutStyles.fill}>
      {children}
    </InertView>
  );
}

export function TabsLayout() {
  const hasTabBar = !useIsWideLayout();
  return (
    <HasTabBarContext value={hasTabBar}>
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={() => hasTabBar && <TabBar />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      >
        <Tabs.Screen name="picks" />
      </Tabs>
    </HasTabBarContext>
  );
}
