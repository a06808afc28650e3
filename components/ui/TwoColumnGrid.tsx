import type { ReactNode } from 'react';

import { CARD_GAP } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Grid } from './Grid';

/** Uses two columns, or one at large text sizes. */
export function TwoColumnGrid({ gap = CARD_GAP, children }: { gap?: number; children: ReactNode }) {
  return (
    <Grid columnCount={useIsLargeText() ? 1 : 2} columnGap={gap}>
      {children}
    </Grid>
  );
}
