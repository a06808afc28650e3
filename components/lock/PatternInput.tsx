import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { MIN_PATTERN_LENGTH, type Pattern } from '@/domain/pattern';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { setTapModeOverride } from '@/store/lock/lockSlice';

import { DragPatternGrid } from './DragPatternGrid';
import { TapPatternGrid } from './TapPatternGrid';

interface PatternInputProps {
  instruction: string;
  isDisabled?: boolean;
  /** Receives a pattern of valid length. Resolves to a message that rejects it, or to null. */
  onSubmit: (pattern: Pattern) => Promise<string | null>;
  /** Shown if `onSubmit` throws. */
  failureMessage: string;
  /** An alternative to the pattern, shown below the grid. */
  children?: ReactNode;
}

export function PatternInput({
  instruction,
  isDisabled,
  onSubmit,
  failureMessage,
  children,
}: PatternInputProps) {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const isLargeText = useIsLargeText();
  const isScreenReaderEnabled = useAppSelector((state) => state.device.isScreenReaderEnabled);
  const tapModeOverride = useAppSelector((state) => state.lock.tapModeOverride);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(message: string | null) {
    setErrorMessage(message);
    if (message !== null) {
      accessibility.announceMessage(message);
    }
  }

  const submitPattern = useExclusiveAction(
    async (pattern: Pattern) => {
      const isTooShort = pattern.length < MIN_PATTERN_LENGTH;
      showError(
        isTooShort ? `Connect at least ${MIN_PATTERN_LENGTH} dots` : await onSubmit(pattern),
      );
    },
    () => showError(failureMessage),
  );

  const isTapMode = tapModeOverride ?? isScreenReaderEnabled;
  const PatternGrid = isTapMode ? TapPatternGrid : DragPatternGrid;
  const enabledState = errorMessage === null ? 'idle' : 'error';

  return (
    <View style={styles.container}>
      <View style={styles.messages}>
        {/* At large text sizes, both messages together would push the grid off screen. */}
        {(!isLargeText || errorMessage === null) && (
          <AppText
            variant={isLargeText ? 'caption' : 'body'}
            color={isDisabled ? 'foreground' : 'foregroundMuted'}
            align="center"
            hasTabularNumerals
          >
            {instruction}
          </AppText>
        )}
        {errorMessage !== null && (
          <AppText
            variant={isLargeText ? 'captionStrong' : 'bodyStrong'}
            color="destructive"
            align="center"
          >
            {errorMessage}
          </AppText>
        )}
      </View>
      <PatternGrid state={isDisabled ? 'disabled' : enabledState} onSubmit={submitPattern} />
      {children}
      <Button
        variant="text"
        label={isTapMode ? 'Draw the pattern instead' : 'Tap the dots instead'}
        onPress={() => dispatch(setTapModeOverride(!isTapMode))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  // Reserves the error's line, so that the grid does not move between attempts.
  messages: { minHeight: 48, gap: SPACING.xs },
});
