import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { OverlayContext } from './OverlayHost';

interface OverlayProps {
  label: string;
  /** Called on Android's Back and on VoiceOver's escape gesture. */
  onDismiss: () => void;
  onScrimPress?: () => void;
  /** Rendered in the nearest `OverlayHost`, so it reads the host's contexts, not the screen's. */
  children: ReactNode;
}

/** The modal layer that `Sheet` and `ConfirmDialog` share. */
export function Overlay({ label, onDismiss, onScrimPress, children }: OverlayProps) {
  const setOverlay = use(OverlayContext);
  if (!setOverlay) {
    throw new Error(`Overlay with label "${label}" was rendered outside OverlayHost`);
  }
  const id = useId();
  const { colors } = useAppTheme();

  useHardwareBack(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    setOverlay(
      id,
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onScrimPress}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Animated.View>,
    );
  }, [setOverlay, id, label, onDismiss, onScrimPress, colors, children]);

  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);

  return null;
}
