import { Tabs } from 'expo-router/js-tabs';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { useAppSelector } from '@/hooks/useAppStore';

export default function TabsLayout() {
  const eraseCount = useAppSelector((state) => state.startup.eraseCount);
  return (
    <Tabs
      key={eraseCount}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
