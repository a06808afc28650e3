import { Notice } from '@/components/ui/Notice';
import type { FoodComparison } from '@/domain/insights/foodComparison';
import { MIN_DAYS_MESSAGE } from '@/domain/insights/foodLabels';
import { getFoodTableStatus } from '@/domain/insights/foodTable';

export function FoodTableNotice({ rows }: { rows: FoodComparison[] }) {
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
          message="Without normal days, no food can look different. Trends still shows what is changing, and a doctor can help if this goes on."
        />
      );
    case 'comparable':
      return null;
  }
}
