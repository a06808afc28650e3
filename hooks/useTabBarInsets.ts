import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';

/** Returns the distances from the window's bottom edge to the two edges of the tab bar. */
export function useTabBarInsets(): { bottomEdge: number; topEdge: number } {
  const bottomEdge = Math.max(useSafeAreaInsets().bottom, SPACING.md) + SPACING.xs;
  return { bottomEdge, topEdge: bottomEdge + TAB_BAR_HEIGHT };
}
