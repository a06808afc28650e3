import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { CARD_GAP, PAGE_GUTTER, SPACING } from '@/constants/layout';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';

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
