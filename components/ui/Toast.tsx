import { useSegments } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import {
  HEADER_HEIGHT,
  MIN_TARGET_SIZE,
  PAGE_GUTTER,
  RADII,
  ROW_HEIGHT,
  SPACING,
  TOAST_SHADOW,
  TRANSITION_DURATION_MS,
} from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { OverlayLayoutContext } from './OverlayHost';
import { Touchable } from './Touchable';

const ICONS_BY_KIND = {
  success: { name: 'checkmark-circle', color: 'normal' },
  info: { name: 'information-circle', color: 'noPoop' },
  error: { name: 'alert-circle', color: 'destructive' },
} as const;

/** The widths that the controls of a header need, from the screen's edge. */
const HEADER_CONTROL_WIDTHS = {
  back: 48,
  cancel: 92,
  tabButton: PAGE_GUTTER + MIN_TARGET_SIZE + SPACING.sm,
};
/** Keeps a message that names a day to three lines beside Undo. */
const MAX_TOAST_FONT_SCALE = 1.5;

/** Returns offsets that keep the toasts off the header controls of the route in `segments`. */
function getStackOffsets(segments: string[], insets: EdgeInsets, isLargeText: boolean): ViewStyle {
  const top = insets.top + SPACING.xs;
  if (segments.includes('(tabs)')) {
    return { top, end: HEADER_CONTROL_WIDTHS.tabButton };
  }
  // The Day screen's stepper is directly below its header.
  if (isLargeText && segments.includes('day')) {
    return { bottom: insets.bottom + SPACING.md };
  }
  if (isLargeText || segments.includes('search')) {
    return { top: top + HEADER_HEIGHT };
  }
  return { top, start: HEADER_CONTROL_WIDTHS[segments.includes('entry') ? 'cancel' : 'back'] };
}

export function useHasOverlay(): boolean {
  return use(OverlayLayoutContext).overlayIds.length > 0;
}

/** Positions its `Toast` children over the screen's title, or above an open sheet or dialog. */
export function ToastStack({ children }: { children: ReactNode }) {
  const { setToastHeight } = use(OverlayLayoutContext);
  const hasOverlay = useHasOverlay();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const segments: string[] = useSegments();

  function reportHeight({ nativeEvent }: LayoutChangeEvent) {
    setToastHeight?.(nativeEvent.layout.height);
  }

  return (
    <View
      // At other text sizes, a toast fits the room that every overlay leaves.
      onLayout={isLargeText ? reportHeight : undefined}
      style={[
        styles.stack,
        hasOverlay
          ? { top: insets.top + SPACING.xs }
          : getStackOffsets(segments, insets, isLargeText),
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

interface ToastProps {
  kind: keyof typeof ICONS_BY_KIND;
  message: string;
  onUndo?: () => void;
  onDismiss: () => void;
}

export function Toast({ kind, message, onUndo, onDismiss }: ToastProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Touchable
        aria-label={message}
        accessibilityHint="Dismisses this message"
        onPress={onDismiss}
        style={styles.message}
      >
        {!isLargeText && <Icon {...ICONS_BY_KIND[kind]} size={22} />}
        <AppText variant="control" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
          {message}
        </AppText>
      </Touchable>
      {onUndo && (
        <Touchable aria-label="Undo" onPress={onUndo} style={styles.undoButton}>
          <AppText variant="control" color="accent" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
            Undo
          </AppText>
        </Touchable>
      )}
    </Animated.View>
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
  toast: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: TOAST_SHADOW,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  undoButton: { justifyContent: 'center', paddingStart: SPACING.xs, paddingEnd: SPACING.lg },
});
