import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** A title between two chevrons. A new title is announced, since the focus stays on the chevron. */
export function Stepper({
  title,
  previousLabel,
  nextLabel,
  isPreviousDisabled,
  isNextDisabled,
  onStep,
}: StepperProps) {
  const { accessibility } = useServices();
  const isLargeText = useIsLargeText();
  const previousTitleRef = useRef(title);

  useEffect(() => {
    if (title !== previousTitleRef.current) {
      previousTitleRef.current = title;
      accessibility.announceMessage(title);
    }
  }, [accessibility, title]);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        color="accent"
        disabled={isPreviousDisabled}
        onPress={() => onStep(-1)}
      />
      <AppText
        role="heading"
        variant={isLargeText ? 'bodyStrong' : 'cardHeading'}
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        color="accent"
        disabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.xs,
  },
});
