import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FOOD_TAG_LABELS } from '@/domain/diet';
import { formatDayGroup } from '@/domain/insights/foodLabels';

import { SplitRow } from '../SplitRow';
import { DifferenceBadge } from './DifferenceBadge';
import type { FoodRowProps } from './FoodTableRow';

export function FoodCard({ row, isHighlighted }: FoodRowProps) {
  const color = row.difference === null ? 'foregroundMuted' : 'foreground';
  return (
    <Card>
      <SplitRow>
        <AppText variant="bodyStrong" color={color}>
          {FOOD_TAG_LABELS[row.tagId]}
        </AppText>
        <DifferenceBadge difference={row.difference} isHighlighted={isHighlighted} />
      </SplitRow>
      <AppText variant="detail" color={color}>
        With: {formatDayGroup(row.withTag)}
      </AppText>
      <AppText variant="detail" color={color}>
        Without: {formatDayGroup(row.withoutTag)}
      </AppText>
    </Card>
  );
}
