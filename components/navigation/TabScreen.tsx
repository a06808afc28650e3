import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_GUTTER, SPACING } from '@/constants/layout';

import { useTabBarInsets } from './FloatingTabBar';

/** The root view of a tab. It keeps the content below the status bar. */
export function TabScreen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <View style={{ flex: 1, paddingTop: insets.top }}>{children}</View>;
}

/** Returns the padding that keeps a tab's scrolling content clear of the edges and the tab bar. */
export function useTabContentPadding(): ViewStyle {
  const { topEdge } = useTabBarInsets();
  return {
    paddingTop: SPACING.sm,
    paddingHorizontal: PAGE_GUTTER,
    paddingBottom: topEdge + SPACING.lg,
  };
}

export function TabScrollView({ children }: { children: ReactNode }) {
  const contentPadding = useTabContentPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={[contentPadding, { gap: CARD_GAP }]}>
      {children}
    </ScrollView>
  );
}
