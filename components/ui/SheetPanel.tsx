import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

export const SLIDE_DURATION_MS = 280;
const SLIDE_TIMING = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** Exceeds a scroll view's touch slop, so content that overflows scrolls instead of dragging. */
const MIN_DRAG_DISTANCE = 16;
/** A drag is a swipe if it would cover MIN_SWIPE_DISTANCE within SWIPE_PROJECTION_SEC of its end. */
const MIN_SWIPE_DISTANCE = 160;
const SWIPE_PROJECTION_SEC = 0.2;

interface SheetPanelProps {
  /** If true, a swipe slides the panel out before `onSwipeDown`. Otherwise it slides back. */
  closesOnSwipe: boolean;
  onSwipeDown: () => void;
  children: ReactNode;
}

/** The surface of a `Sheet`. It slides by a percentage of its height, so it needs no measuring. */
export function SheetPanel({ closesOnSwipe, onSwipeDown, children }: SheetPanelProps) {
  const { colors } = useAppTheme();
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

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.panel, { backgroundColor: colors.surface }, offsetStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
});
