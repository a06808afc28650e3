import { useEffect, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { shouldRelock } from '@/domain/lock';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import { lockApp, selectHasPattern } from '@/store/lock/lockSlice';
import { relockApp } from '@/store/lock/lockThunks';

/** The native stack draws a removed screen for a few more frames, which the cover must outlast. */
const SCREEN_REMOVAL_TIMEOUT_MS = 400;

/** Covers the app while it is not active, and locks it on return from a long absence. */
function BackgroundCover() {
  const dispatch = useAppDispatch();
  const { clock, screenPrivacy } = useServices();
  const { colors } = useAppTheme();
  const [coverState, setCoverState] = useState<'hidden' | 'inactive' | 'locking'>(
    AppState.currentState === 'background' ? 'inactive' : 'hidden',
  );

  useEffect(() => {
    let backgroundedAtMs = AppState.currentState === 'background' ? clock.getEpochMs() : null;

    function handleForeground() {
      const isLocking =
        backgroundedAtMs !== null && shouldRelock(backgroundedAtMs, clock.getEpochMs());
      backgroundedAtMs = null;
      if (isLocking) {
        Keyboard.dismiss();
        screenPrivacy.dismissShareSheet();
        dispatch(relockApp());
      }
      setCoverState(isLocking ? 'locking' : 'hidden');
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground();
        return;
      }
      if (appState === 'background' && backgroundedAtMs === null) {
        backgroundedAtMs = clock.getEpochMs();
      }
      setCoverState('inactive');
    });
    return () => subscription.remove();
  }, [clock, dispatch, screenPrivacy]);

  useEffect(() => {
    if (coverState !== 'locking') {
      return;
    }
    const timeoutId = setTimeout(() => setCoverState('hidden'), SCREEN_REMOVAL_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [coverState]);

  if (coverState === 'hidden') {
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

/** While a pattern is set, protects the diary in the app switcher and after time away. */
export function BackgroundGuard() {
  const { screenPrivacy } = useServices();
  const hasPattern = useAppSelector(selectHasPattern);

  useEffect(() => {
    screenPrivacy.setProtection(hasPattern);
  }, [screenPrivacy, hasPattern]);

  return hasPattern ? <BackgroundCover /> : null;
}

export function LockNowButton() {
  const dispatch = useAppDispatch();
  const hasPattern = useAppSelector(selectHasPattern);
  if (!hasPattern) {
    return null;
  }
  return (
    <IconButton
      isRaised
      icon="lock-closed-outline"
      label="Lock now"
      // The user is looking at the phone, so a Face ID prompt would unlock it again at once.
      onPress={() => dispatch(lockApp({ shouldPromptBiometrics: false }))}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
