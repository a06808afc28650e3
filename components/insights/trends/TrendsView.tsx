import { MarkersCard } from '@/components/insights/markers/MarkersCard';
import { AddMarkerButton } from '@/components/insights/markers/MarkerSheet';
import { NoEntriesCard } from '@/components/insights/NoEntriesCard';
import { RangeSelector, type RangeProps } from '@/components/insights/RangeSelector';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { useTodayKey } from '@/hooks/useDevice';
import { useIsActiveTab } from '@/hooks/useScreen';
import { useGetTrendsQuery } from '@/store/insightsApi';
import type { Trends } from '@/usecases/trendReads';

import { MovementsCard } from './MovementsCard';
import { StoolTypeCountsCard } from './StoolTypeCountsCard';
import { SymptomsCard } from './SymptomsCard';
import { TrendMetrics } from './TrendMetrics';

function TrendCards({ trends }: { trends: Trends }) {
  const { loggedDays, dailyCounts, strips, symptoms, markers, latestComparison } = trends;
  const markersCard = latestComparison && (
    <MarkersCard comparison={latestComparison} earlierMarkers={markers.slice(1)} />
  );
  if (loggedDays.dayCount === 0 && strips.length === 0) {
    return (
      <>
        <NoEntriesCard dayCount={dailyCounts.length} />
        {markersCard}
        <AddMarkerButton variant="secondary" />
      </>
    );
  }
  return (
    <>
      <MovementsCard trends={trends} />
      {markersCard}
      <TrendMetrics trends={trends} />
      {symptoms.length > 0 && <SymptomsCard symptoms={symptoms} />}
      {dailyCounts.some((day) => day.movementCount > 0) && <StoolTypeCountsCard trends={trends} />}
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
