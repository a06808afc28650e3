import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { FoodTagId } from '@/domain/diet';
import type { FoodSignal } from '@/domain/insights/foodSignal';
import type { FoodLag } from '@/domain/insights/observations';
import { formatCount } from '@/domain/text';
import type { FoodInsights } from '@/usecases/insightReads';

import { FoodSheet } from './FoodSheet';
import { FoodTable } from './FoodTable';
import { NoCheckinsCard } from './NoCheckinsCard';
import { CompletenessBar } from '../CompletenessBar';
import { NoEntriesCard } from '../NoEntriesCard';

interface FoodResultsProps {
  insights: FoodInsights;
  signals: FoodSignal[];
  lag: FoodLag;
  onLagChange: (lag: FoodLag) => void;
}

export function FoodResults({ insights, signals, lag, onLagChange }: FoodResultsProps) {
  const { dayCount, hasCheckin, loggedDays, completeness, tables } = insights;
  const [selectedTagId, setSelectedTagId] = useState<FoodTagId | null>(null);

  if (loggedDays.dayCount === 0) {
    return <NoEntriesCard dayCount={dayCount} />;
  }
  return (
    <>
      <Card>
        <CompletenessBar completeness={completeness} />
        <AppText variant="caption" color="foregroundMuted">
          {formatCount(loggedDays.dayCount, 'day has', 'days have')} an entry,{' '}
          {loggedDays.abnormalCount} abnormal
        </AppText>
      </Card>
      {hasCheckin ? (
        <FoodTable
          rows={tables[lag]}
          signals={signals}
          lag={lag}
          onLagChange={onLagChange}
          onSelect={setSelectedTagId}
        />
      ) : (
        <NoCheckinsCard dayCount={dayCount} />
      )}
      {selectedTagId !== null && (
        <FoodSheet
          tagId={selectedTagId}
          insights={insights}
          onClose={() => setSelectedTagId(null)}
        />
      )}
    </>
  );
}
