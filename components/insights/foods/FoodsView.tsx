import { useState } from 'react';

import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import type { FoodLag } from '@/domain/insights/observations';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useGetFoodInsightsQuery, useGetFoodSignalsQuery } from '@/store/insightsApi';

import { FoodResults } from './FoodResults';
import { SignalCard } from './SignalCard';
import { RangeSelector, type RangeProps } from '../RangeSelector';

export function FoodsView({ dayCount, onDayCountChange }: RangeProps) {
  const todayKey = useTodayKey();
  const skip = !useIsActiveTab();
  const insightsQuery = useGetFoodInsightsQuery({ todayKey, dayCount }, { skip });
  const signalsQuery = useGetFoodSignalsQuery(todayKey, { skip });
  const [lag, setLag] = useState<FoodLag>('sameDay');

  // SignalCard is above the controls, so they wait for it instead of moving when it arrives.
  const signals = signalsQuery.data;
  if (!signals || signalsQuery.isError) {
    return <QueryPlaceholder query={signalsQuery} />;
  }
  return (
    <>
      {signals.length > 0 && <SignalCard signals={signals} />}
      <RangeSelector dayCount={dayCount} onDayCountChange={onDayCountChange} />
      {insightsQuery.data && !insightsQuery.isError ? (
        <FoodResults
          insights={insightsQuery.data}
          signals={signals}
          lag={lag}
          onLagChange={setLag}
        />
      ) : (
        <QueryPlaceholder query={insightsQuery} />
      )}
    </>
  );
}
