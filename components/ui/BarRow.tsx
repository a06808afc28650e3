import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { RatioBar, type RatioBarProps } from './RatioBar';

interface BarRowProps extends RatioBarProps {
  label: string;
  value: string;
}

/** A label, a bar and a value on one line. At large text sizes the bar moves below the text. */
export function BarRow({ label, value, ...barProps }: BarRowProps) {
  const isLargeText = useIsLargeText();
  const bar = (
    <View style={isLargeText ? styles.stackedBar : styles.bar}>
      <RatioBar {...barProps} />
    </View>
  );
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText
        variant="detail"
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        color="foregroundMuted"
        style={!isLargeText && styles.label}
      >
        {label}
      </AppText>
      {!isLargeText && bar}
      <AppText
        variant="control"
        align="right"
        hasTabularNumerals
        style={isLargeText ? styles.stackedValue : styles.value}
      >
        {value}
      </AppText>
      {isLargeText && bar}
    </View>
  );
}

// The columns have fixed shares, so the bars of adjacent rows have the same scale.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  label: { width: '24%' },
  value: { width: '24%' },
  stackedValue: { flexGrow: 1 },
  bar: { flex: 1 },
  stackedBar: { width: '100%', marginTop: SPACING.xs },
});
