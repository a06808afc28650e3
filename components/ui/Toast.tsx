import { useSegments } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  HEADER_HEIGHT,
  PAGE_GUTTER,
  SPACING,
  TOAST_SHADOW,
  TRANSITION_DURATION_MS,
} from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { OverlayLayoutContext } from './OverlayHost';
import { Touchable } from './Touchable';

const ICONS_BY_KIND = {
  success: { name: 'checkmark-circle', color: 'normal' },
  info: { name: 'information-circle', color: 'noPoop' },
  error: { name: 'alert-circle', color: 'destructive' },
} as const;

/** The widths that a stack screen's Back and the entry form's Cancel need, from the screen's edge. */
const HEADER_ACTION_WIDTHS = { back: 48, cancel: 92 };
/** Keeps a message that names a day to three lines beside Undo. */
const MAX_MESSAGE_FONT_SCALE = 1.6;

/**
 * Positions its `Toast` children at the top, clear of a stack screen's Back or Cancel.
 * At large text sizes they would cover the Day screen's stepper there, so they go to its bottom.
 */
export function ToastStack({ children }: { children: ReactNode }) {
  const { overlayIds, setToastHeight } = use(OverlayLayoutContext);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const segments: string[] = useSegments();
  const hasHeaderAction = overlayIds.length === 0 && !segments.includes('(tabs)');
  const headerActionWidth = HEADER_ACTION_WIDTHS[segments.includes('entry') ? 'cancel' : 'back'];
  const isAtBottom = hasHeaderAction && isLargeText && segments.includes('day');
  return (
    <View
      onLayout={({ nativeEvent }) => setToastHeight?.(nativeEvent.layout.height)}
      style={[
        styles.stack,
        isAtBottom ? { bottom: insets.bottom + SPACING.md } : { top: insets.top + SPACING.xs },
        hasHeaderAction && (isLargeText ? styles.belowHeader : { start: headerActionWidth }),
      ]}
    >
      {children}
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
  const isLargeText = useIsLargeText();
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
    >
      <Card style={styles.card}>
        <Touchable
          aria-label={message}
          accessibilityHint="Dismisses this message"
          onPress={onDismiss}
          style={styles.message}
        >
          {!isLargeText && <Icon {...ICONS_BY_KIND[kind]} size={22} />}
          <AppText
            variant={isLargeText ? 'captionStrong' : 'control'}
            maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
          >
            {message}
          </AppText>
        </Touchable>
        {onUndo && <Button variant="text" label="Undo" onPress={onUndo} />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    start: PAGE_GUTTER,
    end: PAGE_GUTTER,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  belowHeader: { marginTop: HEADER_HEIGHT },
  card: { flexDirection: 'row', paddingVertical: SPACING.xs, boxShadow: TOAST_SHADOW },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
