import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/textStyles';
import { MIN_PATTERN_LENGTH, type Pattern } from '@/domain/pattern';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { setTapModeOverride } from '@/store/lock/lockSlice';

import { DragPatternGrid } from './DragPatternGrid';
import { TapPatternGrid } from './TapPatternGrid';

/** Above this scale a message needs a third line. */
const MAX_MESSAGE_FONT_SCALE = 2.5;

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

/** Always two lines high, so that the grid does not move between attempts. */
function PatternMessages({
  instruction,
  isDisabled,
  errorMessage,
}: Pick<PatternInputProps, 'instruction' | 'isDisabled'> & { errorMessage: string | null }) {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const variant = isLargeText ? 'caption' : 'body';
  const lineHeight = TEXT_STYLES[variant].lineHeight * Math.min(fontScale, MAX_MESSAGE_FONT_SCALE);
  return (
    <View style={[styles.messages, { minHeight: 2 * lineHeight + SPACING.xs }]}>
      {/* At large text sizes one message fills both lines. */}
      {(!isLargeText || errorMessage === null) && (
        <AppText
          variant={variant}
          color={isDisabled ? 'foreground' : 'foregroundMuted'}
          align="center"
          hasTabularNumerals
          maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
        >
          {instruction}
        </AppText>
      )}
      {errorMessage !== null && (
        <AppText
          variant={`${variant}Strong`}
          color="destructive"
          align="center"
          maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
        >
          {errorMessage}
        </AppText>
      )}
    </View>
  );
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
      <PatternMessages
        instruction={instruction}
        isDisabled={isDisabled}
        errorMessage={errorMessage}
      />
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
  messages: { gap: SPACING.xs },
});
