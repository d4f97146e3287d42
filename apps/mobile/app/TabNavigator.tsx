import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabRoutes } from '@/components/navigation';
import { useIsWide } from '@/components/ui';
import { ErrorBoundary, Failure } from '@/features/errors';
import { TabBar } from './TabBar';
import { tabs } from './tabs';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ErrorBoundary Fallback={Failure}>{children}</ErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
