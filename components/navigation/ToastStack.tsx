import { useSegments } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayLayoutContext } from '@/components/ui/OverlayHost';
import { HEADER_HEIGHT, MIN_TARGET_SIZE, PAGE_GUTTER, SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { useTabBarInsets } from './FloatingTabBar';

/** The widths that the controls of a header need, from the screen's edge. */
const HEADER_CONTROL_WIDTHS = {
  back: 48,
  cancel: 92,
  tabButton: PAGE_GUTTER + MIN_TARGET_SIZE + SPACING.sm,
};
/** Exceeds the height of Insights' disclaimer at the largest text size. */
const DISCLAIMER_CLEARANCE = 76;

export function useHasOverlay(): boolean {
  return use(OverlayLayoutContext).overlayIds.length > 0;
}

/** Returns the style that keeps the toasts off the header controls of the current route. */
function useStackPosition(): ViewStyle {
  const hasOverlay = useHasOverlay();
  const insets = useSafeAreaInsets();
  const tabBarInsets = useTabBarInsets();
  const isLargeText = useIsLargeText();
  const segments: string[] = useSegments();
  const top = insets.top + SPACING.xs;

  if (hasOverlay) {
    return { top };
  }
  // The view selector leaves no room beside the title.
  if (segments.includes('insights')) {
    return { bottom: tabBarInsets.topEdge + DISCLAIMER_CLEARANCE, justifyContent: 'center' };
  }
  if (segments.includes('(tabs)')) {
    return { top, end: HEADER_CONTROL_WIDTHS.tabButton };
  }
  // The search filters and the Day screen's stepper are directly below the header.
  if (segments.includes('search') || (isLargeText && segments.includes('day'))) {
    return { bottom: insets.bottom + SPACING.md, justifyContent: 'center' };
  }
  if (isLargeText) {
    return { top: top + HEADER_HEIGHT };
  }
  return { top, start: HEADER_CONTROL_WIDTHS[segments.includes('entry') ? 'cancel' : 'back'] };
}

/** Positions its `Toast` children clear of the screen's header controls, or above an overlay. */
export function ToastStack({ children }: { children: ReactNode }) {
  const { setToastHeight } = use(OverlayLayoutContext);
  const isLargeText = useIsLargeText();
  const position = useStackPosition();

  function reportHeight({ nativeEvent }: LayoutChangeEvent) {
    setToastHeight?.(nativeEvent.layout.height);
  }

  return (
    <View
      // At other text sizes, a toast fits the room that every overlay leaves.
      onLayout={isLargeText ? reportHeight : undefined}
      style={[styles.stack, position]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    start: PAGE_GUTTER,
    end: PAGE_GUTTER,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  // As wide as its widest toast.
  column: { flexShrink: 1, gap: SPACING.xs },
});
