import { router } from 'expo-router';

import { EntryRows } from '@/components/entry/DayCard';
import { useQuickLog } from '@/components/entry/useEntrySaver';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { ListCard } from '@/components/ui/ListCard';
import { MessageCard } from '@/components/ui/MessageCard';
import { isAbnormalDay } from '@/domain/abnormality';
import { isLoggedDay, type DiaryDay } from '@/domain/diaryDay';
import { createNoPoopEntry, isMovement } from '@/domain/entry';
import { formatCount } from '@/domain/text';
import { useTodayKey } from '@/hooks/useTodayKey';

import { AddRow } from './AddRow';

const FOLDED_ENTRY_COUNT = 10;

/** Returns a label such as "2 movements · Abnormal day". */
export function formatDaySummary({ entries }: DiaryDay): string {
  if (entries.length === 0) {
    return 'Not logged';
  }
  const movementCount = formatCount(entries.filter(isMovement).length, 'movement');
  return isAbnormalDay(entries) ? `${movementCount} · Abnormal day` : movementCount;
}

export function DayEntriesCard({ day }: { day: DiaryDay }) {
  const { dayKey } = day;
  const { logEntry } = useQuickLog();
  const isFuture = dayKey > useTodayKey();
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

function GoToTodayButton() {
  const todayKey = useTodayKey();
  return (
    <Button
      variant="text"
      label="Go to today"
      onPress={() => router.setParams({ dayKey: todayKey })}
    />
  );
}

export function InvalidDayCard() {
  return (
    <MessageCard icon="calendar-outline" message="This link doesn’t lead to a day.">
      <GoToTodayButton />
    </MessageCard>
  );
}
