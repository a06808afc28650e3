import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Grid } from './Grid';

/** Six labelled swatches in one row of a card need this window width divided by the font scale. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function SwatchGroup({ label, children }: { label: string; children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const wrappedColumnCount = useIsLargeText() ? 2 : 3;
  const columnCount = width / fontScale < MIN_SINGLE_ROW_WIDTH ? wrappedColumnCount : 6;
  return (
    <Grid
      role="radiogroup"
      aria-label={label}
      columnCount={columnCount}
      columnGap={0}
      rowGap={SPACING.sm}
    >
      {children}
    </Grid>
  );
}
