import { usePortal } from '@gorhom/portal';
import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useHardwareBack } from '@/hooks/useScreen';

import {
  Layer,
  OVERLAY_HOST_NAME,
  OverlayLayoutContext,
  SetOverlayIdsContext,
} from './OverlayHost';

interface OverlayProps {
  label: string;
  /** Called on Android's Back and on VoiceOver's escape gesture. */
  onDismiss: () => void;
  onScrimPress?: () => void;
  /** Rendered in the nearest `OverlayHost`, so it reads the host's contexts, not the screen's. */
  children: ReactNode;
}

function Scrim({ label, onDismiss, onScrimPress, children }: OverlayProps) {
  const { colors } = useAppTheme();
  useHardwareBack(onDismiss);
  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        onPress={onScrimPress}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Animated.View>
  );
}

function OverlayLayer({ id, ...scrimProps }: OverlayProps & { id: string }) {
  const { overlayIds } = use(OverlayLayoutContext);
  return (
    <Layer isCovered={overlayIds.at(-1) !== id}>
      <Scrim {...scrimProps} />
    </Layer>
  );
}

/** The modal layer that `Sheet` and `ConfirmDialog` share. */
export function Overlay(props: OverlayProps) {
  const setOverlayIds = use(SetOverlayIdsContext);
  if (!setOverlayIds) {
    throw new Error(`Overlay with label "${props.label}" was rendered outside OverlayHost`);
  }
  const id = useId();
  const { addPortal, removePortal } = usePortal(OVERLAY_HOST_NAME);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => {
      setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
      removePortal(id);
    };
  }, [id, removePortal, setOverlayIds]);

  // <Portal> updates in a passive effect, so a text field could receive a stale value.
  useLayoutEffect(() => {
    addPortal(id, <OverlayLayer key={id} id={id} {...props} />);
  }, [addPortal, id, props]);

  return null;
}
