import { Tabs } from 'expo-router/js-tabs';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { ActiveTabKeyContext } from '@/hooks/useScreen';

export default function TabsLayout() {
  const eraseCount = useAppSelector((state) => state.startup.eraseCount);
  return (
    <Tabs
      key={eraseCount}
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <ActiveTabKeyContext value={state.routes[state.index]?.key}>{children}</ActiveTabKeyContext>
      )}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
