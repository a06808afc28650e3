import { useState } from 'react';

import { CompletenessBar } from '@/components/insights/CompletenessBar';
import { InsightsLinks } from '@/components/insights/InsightsLinks';
import { NoEntriesCard } from '@/components/insights/NoEntriesCard';
import { RangeSelector, type RangeProps } from '@/components/insights/RangeSelector';
import { TrialList } from '@/components/trial/TrialLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import type { FoodTagId } from '@/domain/diet';
import type { FoodSignal } from '@/domain/insights/foodSignal';
import type { FoodLag } from '@/domain/insights/observations';
import { formatCount } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useTodayKey } from '@/hooks/useDevice';
import { useIsActiveTab } from '@/hooks/useScreen';
import { openDietSheet } from '@/store/draftSlice';
import { useGetFoodInsightsQuery, useGetFoodSignalsQuery } from '@/store/insightsApi';
import { useGetTrialOverviewsQuery } from '@/store/trialApi';
import type { FoodInsights } from '@/usecases/insightReads';

import { FoodSheet } from './FoodSheet';
import { FoodTable } from './FoodTable';
import { SignalCard } from './SignalCard';

function NoCheckinsCard({ dayCount }: { dayCount: number }) {
  const dispatch = useAppDispatch();
  const todayKey = useTodayKey();
  return (
    <MessageCard
      icon="restaurant-outline"
      title={`No foods in the last ${dayCount} days`}
      message="Tick what you eat, and Fennel compares your days with and without each food."
    >
      <Button
        variant="text"
        label="Add today’s foods"
        onPress={() => dispatch(openDietSheet(todayKey))}
      />
    </MessageCard>
  );
}

function RangeResults({ insights, signals }: { insights: FoodInsights; signals: FoodSignal[] }) {
  const { dayCount, hasCheckin, loggedDays, completeness, tables } = insights;
  const [lag, setLag] = useState<FoodLag>('sameDay');
  const [selectedTagId, setSelectedTagId] = useState<FoodTagId | null>(null);

  if (loggedDays.dayCount === 0) {
    return <NoEntriesCard dayCount={dayCount} />;
  }
  return (
    <>
      <CompletenessBar completeness={completeness} />
      {hasCheckin ? (
        <FoodTable
          rows={tables[lag]}
          signals={signals}
          lag={lag}
          onLagChange={setLag}
          onSelect={setSelectedTagId}
        />
      ) : (
        <NoCheckinsCard dayCount={dayCount} />
      )}
      <AppText variant="caption" color="foregroundMuted" align="center">
        {formatCount(loggedDays.dayCount, 'day has', 'days have')} an entry,{' '}
        {loggedDays.abnormalCount} abnormal
      </AppText>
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

/** Shows nothing while it loads, so the links do not move when the list arrives. */
function FoodsFooter() {
  const query = useGetTrialOverviewsQuery(useTodayKey(), { skip: !useIsActiveTab() });
  if (query.isError) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    query.data && (
      <>
        <TrialList overviews={query.data} />
        <InsightsLinks />
      </>
    )
  );
}

export function FoodsView({ dayCount, onDayCountChange }: RangeProps) {
  const todayKey = useTodayKey();
  const skip = !useIsActiveTab();
  const insightsQuery = useGetFoodInsightsQuery({ todayKey, dayCount }, { skip });
  const signalsQuery = useGetFoodSignalsQuery(todayKey, { skip });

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
        <RangeResults insights={insightsQuery.data} signals={signals} />
      ) : (
        <QueryPlaceholder query={insightsQuery} />
      )}
      <FoodsFooter />
    </>
  );
}
