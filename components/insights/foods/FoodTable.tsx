import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import type { FoodTagId } from '@/domain/diet';
import type { FoodComparison } from '@/domain/insights/foodComparison';
import { FOOD_LAG_LABELS, MIN_DAYS_MESSAGE } from '@/domain/insights/foodLabels';
import { hasMatchingSignal, type FoodSignal } from '@/domain/insights/foodSignal';
import { getFoodTableStatus } from '@/domain/insights/foodTable';
import { FOOD_LAGS, type FoodLag } from '@/domain/insights/observations';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { FoodRows } from './FoodRows';

/** In points, at a font scale of 1. With less room, the selector moves below the label. */
const MIN_LAG_SELECTOR_WIDTH = 168;

/** At most one message stands above the rows. */
function TableNotice({ rows, hasSignal }: { rows: FoodComparison[]; hasSignal: boolean }) {
  switch (getFoodTableStatus(rows)) {
    case 'insufficientData':
      return (
        <Notice
          icon="hourglass-outline"
          tone="accent"
          title="Too few days to compare yet"
          message={MIN_DAYS_MESSAGE}
        />
      );
    case 'allAbnormal':
      return (
        <Notice
          icon="information-circle-outline"
          tone="abnormal"
          title="Every day compared was abnormal"
          message="Tap a food to compare how bad the days were. A doctor can help if this goes on."
        />
      );
    case 'comparable':
      return hasSignal ? null : (
        <AppText variant="caption" color="foregroundMuted">
          No food stands out from chance yet. That doesn’t rule any out. Cut one out already? Use
          “Mark a change” in Trends.
        </AppText>
      );
  }
}

interface FoodTableProps {
  rows: FoodComparison[];
  signals: FoodSignal[];
  lag: FoodLag;
  onLagChange: (lag: FoodLag) => void;
  onSelect: (tagId: FoodTagId) => void;
}

export function FoodTable({ rows, signals, lag, onLagChange, onSelect }: FoodTableProps) {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const hasSignal = signals.length > 0;

  const content = (
    <>
      <View style={styles.heading}>
        <SectionLabel>Abnormal days</SectionLabel>
        <View
          style={{ flexGrow: 1, width: isLargeText ? '100%' : MIN_LAG_SELECTOR_WIDTH * fontScale }}
        >
          <SegmentedControl
            label="Day to compare"
            values={FOOD_LAGS}
            selectedValue={lag}
            getLabel={(value) => FOOD_LAG_LABELS[value]}
            onChange={onLagChange}
          />
        </View>
      </View>
      <TableNotice rows={rows} hasSignal={hasSignal} />
      <FoodRows
        rows={rows}
        isHighlighted={(row) => hasMatchingSignal(signals, row, lag)}
        onSelect={onSelect}
      />
      <AppText variant="caption" color="foregroundMuted">
        {hasSignal && 'Differences without a highlight may be chance. '}
        Tap a food for details.
      </AppText>
    </>
  );
  return isLargeText ? content : <Card style={styles.card}>{content}</Card>;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
