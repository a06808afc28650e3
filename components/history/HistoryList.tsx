import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DayCard } from '@/components/entry/DayCard';
import { useTabContentPadding } from '@/components/navigation/TabScreen';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { isAbnormalDay } from '@/domain/abnormality';
import { formatDaySummary, type DiaryDay } from '@/domain/diaryDay';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useGetHistoryInfiniteQuery } from '@/store/historyApi';

import { DayHeading } from './DayHeading';
import { PagedList } from './PagedList';

function HistoryDay({ day }: { day: DiaryDay }) {
  return (
    <>
      <DayHeading
        dayKey={day.dayKey}
        summary={formatDaySummary(day)}
        isAbnormal={isAbnormalDay(day.entries)}
      />
      <DayCard day={day} />
    </>
  );
}

export function HistoryList({ header }: { header: ReactElement }) {
  const contentPadding = useTabContentPadding();
  const isActiveTab = useIsActiveTab();
  const query = useGetHistoryInfiniteQuery(undefined, { skip: !isActiveTab });
  // `data` keeps the rows of a hidden tab mounted. It is stale if a write has evicted the pages.
  const history = isActiveTab ? query.currentData : query.data;

  return (
    <PagedList
      items={history?.pages.flatMap((page) => page.days)}
      query={query}
      screenItemCount={3}
      header={header}
      getKey={(day) => day.dayKey}
      renderItem={(day) => <HistoryDay day={day} />}
      contentContainerStyle={contentPadding}
      emptyState={
        <MessageCard icon="calendar-outline" message="No entries yet, log your first one on Home.">
          <Button variant="text" label="Go to Home" onPress={() => router.navigate('/')} />
        </MessageCard>
      }
    />
  );
}
