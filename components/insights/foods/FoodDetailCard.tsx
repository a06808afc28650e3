import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ABNORMAL_CATEGORIES, type AbnormalCategory } from '@/domain/insights/abnormalBreakdown';
import {
  FOOD_LAG_LABELS,
  formatComparisonSentence,
  MIN_DAYS_MESSAGE,
} from '@/domain/insights/foodLabels';
import type { FoodRow } from '@/domain/insights/foodTable';
import type { FoodLag } from '@/domain/insights/observations';
import { formatCount } from '@/domain/text';

import { LabelledBar } from '../LabelledBar';

const CATEGORY_LABELS: Record<AbnormalCategory, string> = {
  hardOrNoneDayCount: 'Hard or none',
  looseDayCount: 'Loose',
  otherSymptomDayCount: 'Other symptoms',
};

export function FoodDetailCard({ row, lag }: { row: FoodRow; lag: FoodLag }) {
  const { breakdown, withTag } = row;
  const hasMixedDay =
    breakdown.hardOrNoneDayCount + breakdown.looseDayCount + breakdown.otherSymptomDayCount >
    withTag.abnormalCount;
  return (
    <Card label={FOOD_LAG_LABELS[lag]}>
      <AppText variant="bodyStrong">{formatComparisonSentence(row, lag)}</AppText>
      {withTag.abnormalCount > 0 &&
        ABNORMAL_CATEGORIES.map((category) => (
          <LabelledBar
            key={category}
            label={CATEGORY_LABELS[category]}
            value={formatCount(breakdown[category], 'day')}
            count={breakdown[category]}
            totalCount={withTag.abnormalCount}
            color="abnormalMark"
          />
        ))}
      {hasMixedDay && (
        <AppText variant="caption" color="foregroundMuted">
          A day with hard and loose stool counts in both.
        </AppText>
      )}
      {row.difference === null && (
        <AppText variant="caption" color="foregroundMuted">
          Not enough data. {MIN_DAYS_MESSAGE}
        </AppText>
      )}
    </Card>
  );
}
