import { useEffect, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { shouldRelock } from '@/domain/lock';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import { lockApp } from '@/store/lock/lockSlice';

/** Covers the unlocked app while it is not active, and locks it on return from a long absence. */
export function BackgroundGuard() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { colors } = useAppTheme();
  const [isCovered, setIsCovered] = useState(AppState.currentState === 'background');

  useEffect(() => {
    let backgroundedAtMs = AppState.currentState === 'background' ? clock.getEpochMs() : null;

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundedAtMs ??= clock.getEpochMs();
      } else if (appState === 'active') {
        if (backgroundedAtMs !== null && shouldRelock(backgroundedAtMs, clock.getEpochMs())) {
          // The cover stays up: locking unmounts it in the same commit as the private screens.
          Keyboard.dismiss();
          dispatch(lockApp());
          return;
        }
        backgroundedAtMs = null;
      }
      setIsCovered(appState !== 'active');
    });
    return () => subscription.remove();
  }, [clock, dispatch]);

  if (!isCovered) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Fennel is hidden"
      style={[styles.cover, { backgroundColor: colors.pageBackground }]}
    >
      <IconTile icon="leaf-outline" size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
