import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useGetTrendsQuery } from '@/store/trendsApi';
import type { Trends } from '@/usecases/trendReads';

import { StoolTypeByDayCard } from './StoolTypeByDayCard';
import { StoolTypeCountsCard } from './StoolTypeCountsCard';
import { SymptomsCard } from './SymptomsCard';
import { LongestGapCard, PeriodMetrics } from './TrendMetrics';
import { NoEntriesCard } from '../NoEntriesCard';
import { RangeSelector, type RangeProps } from '../RangeSelector';

function TrendCards({ trends }: { trends: Trends }) {
  if (trends.loggedDays.dayCount === 0) {
    return <NoEntriesCard dayCount={trends.dayCount} />;
  }
  return (
    <>
      <PeriodMetrics trends={trends} />
      {trends.movementCount > 0 && (
        <>
          <StoolTypeByDayCard trends={trends} />
          <StoolTypeCountsCard counts={trends.stoolTypeCounts} />
          <SymptomsCard symptoms={trends.symptoms} />
        </>
      )}
      {trends.longestGap && <LongestGapCard gap={trends.longestGap} />}
    </>
  );
}

export function TrendsView({ dayCount, onDayCountChange }: RangeProps) {
  const todayKey = useTodayKey();
  const query = useGetTrendsQuery({ todayKey, dayCount }, { skip: !useIsActiveTab() });
  return (
    <>
      <RangeSelector dayCount={dayCount} onDayCountChange={onDayCountChange} />
      {query.data && !query.isError ? (
        <TrendCards trends={query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
