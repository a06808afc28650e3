import { StyleSheet, View } from 'react-native';

import { TestFoodButton } from '@/components/trial/TrialLinks';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChoiceChip';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { FOOD_TAG_LABELS, type FoodTagId } from '@/domain/diet';
import {
  ABNORMAL_CATEGORIES,
  computeFoodDetail,
  type AbnormalCategory,
  type FoodDetail,
} from '@/domain/insights/foodDetail';
import {
  FOOD_LAG_LABELS,
  formatComparisonSentence,
  MIN_DAYS_MESSAGE,
} from '@/domain/insights/foodLabels';
import { FOOD_LAGS, type FoodLag } from '@/domain/insights/observations';
import { sumValues } from '@/domain/insights/rates';
import { formatCount } from '@/domain/text';
import { TRIAL_TAG_IDS } from '@/domain/trial/foodTrial';
import type { FoodInsights } from '@/usecases/insightReads';

import { FoodMeanBars } from './FoodMeanBars';

const CATEGORY_LABELS: Record<AbnormalCategory, string> = {
  hardOrNoneDayCount: 'Hard or none',
  looseDayCount: 'Loose',
  otherSymptomDayCount: 'Other symptoms',
};

function Breakdown({ detail: { breakdown, withTag } }: { detail: FoodDetail }) {
  const hasMixedDay = sumValues(Object.values(breakdown)) > withTag.abnormalCount;
  const categories = ABNORMAL_CATEGORIES.filter((category) => breakdown[category] > 0);
  return (
    <View style={styles.breakdown}>
      <ChipGroup>
        {categories.map((category) => (
          <Chip
            key={category}
            label={`${CATEGORY_LABELS[category]}: ${formatCount(breakdown[category], 'day')}`}
          />
        ))}
      </ChipGroup>
      {hasMixedDay && (
        <AppText variant="caption" color="foregroundMuted">
          A day with hard and loose stool counts in both.
        </AppText>
      )}
    </View>
  );
}

function DetailCard({ detail, lag }: { detail: FoodDetail; lag: FoodLag }) {
  return (
    <Card label={FOOD_LAG_LABELS[lag]}>
      <AppText variant="bodyStrong">{formatComparisonSentence(detail, lag)}</AppText>
      {detail.withTag.abnormalCount > 0 && <Breakdown detail={detail} />}
      {detail.difference === null ? (
        <AppText variant="caption" color="foregroundMuted">
          Not enough data. {MIN_DAYS_MESSAGE}
        </AppText>
      ) : (
        <>
          <FoodMeanBars caption="Symptom points a day" means={detail.meanPoints} />
          <FoodMeanBars
            caption="Abnormal movements a day"
            means={detail.meanAbnormalMovementCount}
          />
        </>
      )}
    </Card>
  );
}

interface FoodSheetProps {
  tagId: FoodTagId;
  insights: FoodInsights;
  onClose: () => void;
}

export function FoodSheet({ tagId, insights, onClose }: FoodSheetProps) {
  return (
    <Sheet
      title={FOOD_TAG_LABELS[tagId]}
      subtitle={`Last ${insights.dayCount} days`}
      dismissLabel="Close"
      onDismiss={onClose}
      footer={
        TRIAL_TAG_IDS.includes(tagId) && (
          <TestFoodButton tagId={tagId} variant="secondary" onNavigate={onClose} />
        )
      }
    >
      {FOOD_LAGS.map((lag) => (
        <DetailCard
          key={lag}
          detail={computeFoodDetail(insights.observations[lag], tagId)}
          lag={lag}
        />
      ))}
      <AppText variant="caption" color="foregroundMuted" align="center">
        A difference can be chance, or come from something else on those days.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.sm },
});
