import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { selectDate, useToday } from '@/stores/dateStore';

import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  const today = useToday();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" listeners={{ tabPress: () => selectDate(today) }} />
      <Tabs.Screen name="exercises" />
      <Tabs.Screen name="report" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
