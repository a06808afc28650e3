import { router } from 'expo-router';

import { FoodsRow } from '@/components/diet/FoodsRow';
import { EntryRows } from '@/components/entry/DayCard';
import { useQuickLog } from '@/components/entry/useEntrySaver';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { ListCard } from '@/components/ui/ListCard';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Stepper } from '@/components/ui/Stepper';
import { createDayRange, shiftDayKey, type DayKey } from '@/domain/days';
import { formatDaySummary, getDay, isLoggedDay, type DiaryDay } from '@/domain/diaryDay';
import { createNoPoopEntry } from '@/domain/entry';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectDataAndError } from '@/store/api';
import { useGetDaysQuery } from '@/store/diaryApi';

import { AddRow } from './AddRow';
import { DayRecordCard } from './DayRecordCard';
import { AddDayRecordRow, DAY_RECORD_TITLE } from './DayRecordRow';

const FOLDED_ENTRY_COUNT = 10;

function GoToTodayButton() {
  const todayKey = useTodayKey();
  return (
    <Button
      variant="text"
      label="Go to today"
      onPress={() => router.replace({ pathname: '/day/[dayKey]', params: { dayKey: todayKey } })}
    />
  );
}

function EntriesCard({ day, isFuture }: { day: DiaryDay; isFuture: boolean }) {
  const { dayKey } = day;
  const { logEntry } = useQuickLog();
  const openEntryForm = () => router.navigate({ pathname: '/entry/new', params: { dayKey } });

  if (isLoggedDay(day)) {
    return (
      <ListCard label={formatDaySummary(day)}>
        <EntryRows day={day} foldedCount={FOLDED_ENTRY_COUNT} />
        {!isFuture && <AddRow label="Add entry" onPress={openEntryForm} />}
      </ListCard>
    );
  }
  if (isFuture) {
    return (
      <MessageCard icon="time-outline" message="This day is still to come.">
        <GoToTodayButton />
      </MessageCard>
    );
  }
  return (
    <Card label={formatDaySummary(day)}>
      <TwoColumnGrid>
        <Button
          variant="secondary"
          icon="remove-circle-outline"
          label="No poop"
          onPress={() => logEntry(createNoPoopEntry, dayKey)}
        />
        <Button icon="add-circle-outline" label="Add entry" onPress={openEntryForm} />
      </TwoColumnGrid>
    </Card>
  );
}

/** A future day can hold records after a flight west. It shows them and offers no new ones. */
function DayCards({ day }: { day: DiaryDay }) {
  const { dayKey, checkin, dayRecord } = day;
  const isFuture = dayKey > useTodayKey();
  return (
    <>
      <EntriesCard day={day} isFuture={isFuture} />
      {(checkin !== null || !isFuture) && (
        <ListCard label="Foods">
          <FoodsRow dayKey={dayKey} checkin={checkin} />
        </ListCard>
      )}
      {dayRecord && <DayRecordCard dayRecord={dayRecord} />}
      {!dayRecord && !isFuture && (
        <ListCard label={DAY_RECORD_TITLE}>
          <AddDayRecordRow dayKey={dayKey} />
        </ListCard>
      )}
    </>
  );
}

/** Shows and edits everything about one day. The stepper changes the route's `dayKey`. */
export function DayScreen({ dayKey }: { dayKey: DayKey }) {
  const todayKey = useTodayKey();
  const { formatAbsoluteDate, formatDate, formatRelativeDate } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const query = useGetDaysQuery(createDayRange(dayKey), { selectFromResult: selectDataAndError });
  const date = formatAbsoluteDate(dayKey, 'full');
  const shortDate = `${formatDate(dayKey, 'weekday')}, ${formatAbsoluteDate(dayKey, 'short')}`;
  const relativeDate = formatRelativeDate(dayKey, 'full');

  return (
    <StackScreen header={<StackHeader title={relativeDate === date ? 'Day' : relativeDate} />}>
      <Stepper
        title={isLargeText ? shortDate : date}
        previousLabel="Previous day"
        nextLabel="Next day"
        isNextDisabled={dayKey >= todayKey}
        onStep={(offset) => router.setParams({ dayKey: shiftDayKey(dayKey, offset) })}
      />
      {query.currentData && !query.isError ? (
        <DayCards day={getDay(query.currentData, dayKey)} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}

export function InvalidDayScreen() {
  return (
    <StackScreen header={<StackHeader title="Day" />}>
      <MessageCard icon="calendar-outline" message="This link doesn’t lead to a day.">
        <GoToTodayButton />
      </MessageCard>
    </StackScreen>
  );
}
