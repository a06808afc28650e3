import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { FOOD_TAG_LABELS, type FoodTagId } from '@/domain/diet';
import { FOOD_LAGS } from '@/domain/insights/observations';
import type { FoodInsights } from '@/usecases/insightReads';

import { FoodDetailCard } from './FoodDetailCard';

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
    >
      {FOOD_LAGS.map((lag) => {
        const row = insights.tables[lag].find((candidate) => candidate.tagId === tagId);
        return row && <FoodDetailCard key={lag} row={row} lag={lag} />;
      })}
      <AppText variant="caption" color="foregroundMuted" align="center">
        A difference can be chance, or come from something else on those days.
      </AppText>
    </Sheet>
  );
}
