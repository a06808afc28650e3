import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_GAP, SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface GridProps extends Omit<ViewProps, 'style'> {
  columnCount: number;
  columnGap?: number;
  rowGap?: number;
}

/** Lays out children in equal columns and centers an incomplete last row. */
export function Grid({
  columnCount,
  columnGap = SPACING.sm,
  rowGap = columnGap,
  children,
  ...viewProps
}: GridProps) {
  // Rounding down keeps the sum of the widths at or below 100%, so a full row does not wrap.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View {...viewProps} style={[styles.grid, { rowGap, marginHorizontal: -columnGap / 2 }]}>
      {Children.map(children, (child) => (
        <View style={{ width: `${widthPercent}%`, paddingHorizontal: columnGap / 2 }}>{child}</View>
      ))}
    </View>
  );
}

/** Uses two columns, or one at large text sizes. */
export function TwoColumnGrid({ gap = CARD_GAP, children }: { gap?: number; children: ReactNode }) {
  return (
    <Grid columnCount={useIsLargeText() ? 1 : 2} columnGap={gap}>
      {children}
    </Grid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
