import type { ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useScaledWidth } from '@/hooks/useScaledWidth';

import { Grid } from './Grid';

/** Six labelled swatches in one row of a card need this window width divided by the font scale. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function SwatchGroup({ label, children }: { label: string; children: ReactNode }) {
  const wrappedColumnCount = useIsLargeText() ? 2 : 3;
  const columnCount = useScaledWidth() < MIN_SINGLE_ROW_WIDTH ? wrappedColumnCount : 6;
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
