import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADII, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';

import { TabButton } from './TabButton';
import { TABS } from './tabs';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { colors, colorScheme, isHighContrast } = useAppTheme();
  const { bottomEdge } = useTabBarInsets();
  const isBlurred = Platform.OS === 'ios' && !isHighContrast;
  const activeRoute = state.routes[state.index];

  function selectTab(routeName: string) {
    if (routeName === activeRoute?.name) {
      // useScrollToTop listens for this event.
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(routeName);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { bottom: bottomEdge, borderColor: colors.divider },
        !isBlurred && { backgroundColor: colors.surface },
      ]}
    >
      {isBlurred && (
        <BlurView
          intensity={100}
          tint={colorScheme === 'dark' ? 'systemThickMaterialDark' : 'systemThickMaterialLight'}
          style={styles.blur}
        />
      )}
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isActive={tab.routeName === activeRoute?.name}
          onPress={() => selectTab(tab.routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.xxl,
    right: SPACING.xxl,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
    boxShadow: CARD_SHADOW,
  },
  blur: { position: 'absolute', inset: 0, borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
});
