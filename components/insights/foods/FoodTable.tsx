import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_GAP, SPACING } from '@/constants/layout';
import type { FoodTagId } from '@/domain/diet';
import type { FoodComparison } from '@/domain/insights/foodComparison';
import { FOOD_LAG_LABELS, formatFoodRow } from '@/domain/insights/foodLabels';
import { hasMatchingSignal, type FoodSignal } from '@/domain/insights/foodSignal';
import { FOOD_LAGS, type FoodLag } from '@/domain/insights/observations';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { FoodCard } from './FoodCard';
import { FoodTableHeader } from './FoodTableHeader';
import { FoodTableNotice } from './FoodTableNotice';
import { FoodTableRow } from './FoodTableRow';

const NO_SIGNAL_CAPTION = 'No food stands out from chance yet. That doesn’t rule any out.';
const SIGNAL_CAPTION = 'Differences without a highlight may be chance.';

interface FoodTableProps {
  rows: FoodComparison[];
  signals: FoodSignal[];
  lag: FoodLag;
  onLagChange: (lag: FoodLag) => void;
  onSelect: (tagId: FoodTagId) => void;
}

/** A table in one card, or one card for each food at large text sizes. */
export function FoodTable({ rows, signals, lag, onLagChange, onSelect }: FoodTableProps) {
  const isLargeText = useIsLargeText();
  const RowLayout = isLargeText ? FoodCard : FoodTableRow;

  function renderRow(row: FoodComparison) {
    const isHighlighted = hasMatchingSignal(signals, row, lag);
    return (
      <Touchable
        key={row.tagId}
        aria-label={isHighlighted ? `${formatFoodRow(row)}. Stands out` : formatFoodRow(row)}
        onPress={() => onSelect(row.tagId)}
      >
        <RowLayout row={row} isHighlighted={isHighlighted} />
      </Touchable>
    );
  }

  const content = (
    <>
      <SegmentedControl
        label="Day to compare"
        values={FOOD_LAGS}
        selectedValue={lag}
        getLabel={(value) => FOOD_LAG_LABELS[value]}
        onChange={onLagChange}
      />
      <FoodTableNotice rows={rows} />
      <AppText variant="caption" color="foregroundMuted">
        {signals.length === 0 ? NO_SIGNAL_CAPTION : SIGNAL_CAPTION}
      </AppText>
      <View style={isLargeText && styles.cardList}>
        {!isLargeText && <FoodTableHeader />}
        {rows.map(renderRow)}
      </View>
      <AppText variant="caption" color="foregroundMuted">
        {!isLargeText && 'Abn. is the share of abnormal days. '}
        Tap a food for details.
      </AppText>
    </>
  );
  return isLargeText ? content : <Card style={styles.card}>{content}</Card>;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  cardList: { gap: CARD_GAP },
});
