import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';

interface AddRowProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** The row of a card that adds something to it. Unlike a `Button`, its label wraps at the start. */
export function AddRow({ label, accessibilityLabel = label, onPress }: AddRowProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <Icon name="add-circle-outline" color="accent" />
      <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.sm,
  },
});
