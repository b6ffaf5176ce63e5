import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ContactScreen } from '@/screens/ContactScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    // Detaching also takes a hidden tab out of a browser's tab order.
    <Tab.Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Contact" getComponent={() => ContactScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
