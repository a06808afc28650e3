import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_SHADOW, RADII, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { routeName: 'history', label: 'History', icon: 'calendar-outline', activeIcon: 'calendar' },
  {
    routeName: 'insights',
    label: 'Insights',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
  },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

/** Returns the distances from the window's bottom edge to the two edges of the tab bar. */
export function useTabBarInsets(): { bottomEdge: number; topEdge: number } {
  const bottomEdge = Math.max(useSafeAreaInsets().bottom, SPACING.md) + SPACING.xs;
  return { bottomEdge, topEdge: bottomEdge + TAB_BAR_HEIGHT };
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: TabDefinition;
  routeKey: string | undefined;
  isActive: boolean;
}

function TabButton({ tab, routeKey, isActive, navigation }: TabButtonProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const color = isActive ? 'accent' : 'foregroundMuted';

  function selectTab() {
    if (isActive) {
      // useScrollToTop listens for this event.
      navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    } else {
      navigation.navigate(tab.routeName);
    }
  }

  return (
    <Touchable
      // iOS has no accessibility trait for a tab, so VoiceOver would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={tab.label}
      aria-selected={isActive}
      onPress={selectTab}
      style={[styles.tab, { backgroundColor: isActive ? colors.accentTint : 'transparent' }]}
    >
      <Icon
        name={isActive ? tab.activeIcon : tab.icon}
        size={isLargeText ? 28 : 22}
        color={color}
      />
      {!isLargeText && (
        <AppText variant="iconLabel" color={color}>
          {tab.label}
        </AppText>
      )}
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { colors, colorScheme, isHighContrast } = useAppTheme();
  const { bottomEdge } = useTabBarInsets();
  const isBlurred = Platform.OS === 'ios' && !isHighContrast;
  const activeRoute = state.routes[state.index];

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
          routeKey={state.routes.find(({ name }) => name === tab.routeName)?.key}
          isActive={tab.routeName === activeRoute?.name}
          navigation={navigation}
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
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  blur: { position: 'absolute', inset: 0, borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
});
