import { use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, SPACING, TRANSITION_DURATION_MS } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { OverlayLayoutContext } from './OverlayHost';

export const SLIDE_DURATION_MS = 280;
const SLIDE_TIMING = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };
const KEYBOARD_TIMING = { duration: TRANSITION_DURATION_MS };
/** Exceeds a scroll view's touch slop, so content that overflows scrolls instead of dragging. */
const MIN_DRAG_DISTANCE = 16;
/** A drag is a swipe if it would cover MIN_SWIPE_DISTANCE within SWIPE_PROJECTION_SEC of its end. */
const MIN_SWIPE_DISTANCE = 160;
const SWIPE_PROJECTION_SEC = 0.2;

/** The room for a one-line toast. */
const MIN_TOAST_CLEARANCE = 56;
/** Taller toasts overlap the sheet, whose buttons would otherwise leave the screen. */
const MAX_TOAST_CLEARANCE_RATIO = 0.4;

/** Returns the height that leaves room for the toasts above the sheet. */
function useMaxSheetHeight(keyboardHeight: number): number | undefined {
  const { hostHeight, toastHeight } = use(OverlayLayoutContext);
  const insets = useSafeAreaInsets();
  // The clearance never shrinks, so a toast's timeout does not move the sheet under a finger.
  const [clearance, setClearance] = useState(MIN_TOAST_CLEARANCE);
  if (toastHeight > clearance) {
    setClearance(toastHeight);
  }
  if (hostHeight === undefined) {
    return undefined;
  }
  const availableHeight = hostHeight - insets.top - SPACING.md;
  return (
    availableHeight -
    Math.min(clearance, (availableHeight - keyboardHeight) * MAX_TOAST_CLEARANCE_RATIO)
  );
}

export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}

interface SheetPanelProps {
  /** If true, a swipe slides the panel out before `onSwipeDown`. Otherwise it slides back. */
  closesOnSwipe: boolean;
  onSwipeDown: () => void;
  children: ReactNode;
}

/** The surface of a `Sheet`. It slides by a percentage of its height, so it needs no measuring. */
export function SheetPanel({ closesOnSwipe, onSwipeDown, children }: SheetPanelProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useMaxSheetHeight(keyboardHeight);
  const hiddenPercent = useSharedValue(100);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    hiddenPercent.set(withTiming(0, SLIDE_TIMING));
  }, [hiddenPercent]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isSwipe =
        isCompleted && translationY + velocityY * SWIPE_PROJECTION_SEC > MIN_SWIPE_DISTANCE;
      if (isSwipe && closesOnSwipe) {
        hiddenPercent.set(withTiming(100, SLIDE_TIMING, () => scheduleOnRN(onSwipeDown)));
        return;
      }
      dragOffset.set(withTiming(0, SLIDE_TIMING));
      if (isSwipe) {
        scheduleOnRN(onSwipeDown);
      }
    });

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${hiddenPercent.get()}%` }, { translateY: dragOffset.get() }],
  }));
  const bottomInset = Math.max(insets.bottom, keyboardHeight);
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: withTiming(bottomInset, KEYBOARD_TIMING),
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        style={[
          styles.panel,
          { maxHeight, backgroundColor: colors.surface },
          insetStyle,
          offsetStyle,
        ]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
});
