import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AddDayRecordRow, DayRecordRow } from '@/components/day/DayRecordRow';
import { FoodsRow } from '@/components/diet/FoodsRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SPACING } from '@/constants/layout';
import type { DayKey } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import { formatCount } from '@/domain/text';
import { useTodayKey } from '@/hooks/useDevice';

import { EntryRow } from './EntryRow';

export const FOLDED_ENTRY_COUNT = 5;
/** A day with more entries opens as a virtualized list instead of unfolding. */
const MAX_UNFOLDED_ENTRY_COUNT = 30;

/** The rows of a day's entries, newest first. Rows beyond `foldedCount` are behind a button. */
export function EntryRows({ day, foldedCount }: { day: DiaryDay; foldedCount: number }) {
  const { dayKey, entries } = day;
  // The Day screen keeps this component when it steps to another day, so the state names the day.
  const [unfoldedDayKey, setUnfoldedDayKey] = useState<DayKey | null>(null);
  const canUnfold = entries.length <= MAX_UNFOLDED_ENTRY_COUNT;
  // The button is as tall as a row, so it never replaces a single one.
  const isUnfolded = entries.length <= foldedCount + 1 || (canUnfold && unfoldedDayKey === dayKey);
  const visibleEntries = isUnfolded ? entries : entries.slice(0, foldedCount);

  return (
    <>
      {visibleEntries.map((entry, index) => (
        <EntryRow key={entry.id} entry={entry} hasDivider={index < entries.length - 1} />
      ))}
      {!isUnfolded && canUnfold && (
        <Button
          variant="text"
          label={`Show ${entries.length - foldedCount} earlier entries`}
          onPress={() => setUnfoldedDayKey(dayKey)}
        />
      )}
      {!isUnfolded && !canUnfold && (
        <Button
          variant="text"
          label={`See all ${formatCount(entries.length, 'entry', 'entries')}`}
          onPress={() => router.navigate({ pathname: '/day/[dayKey]/entries', params: { dayKey } })}
        />
      )}
    </>
  );
}

interface DayCardProps {
  day: DiaryDay;
  label?: string;
  /** Shows "Add symptoms or a note" while the day has no record. */
  offersDayRecord?: boolean;
  /** Rows between the entries and the foods. */
  children?: ReactNode;
}

/** The entries, the foods and the day record of one day. */
export function DayCard({ day, label, offersDayRecord, children }: DayCardProps) {
  const isFuture = day.dayKey > useTodayKey();
  return (
    <ListCard label={label}>
      {day.entries.length > 0 ? (
        <EntryRows day={day} foldedCount={FOLDED_ENTRY_COUNT} />
      ) : (
        <AppText color="foregroundMuted" style={{ paddingVertical: SPACING.md }}>
          Nothing logged yet
        </AppText>
      )}
      {children}
      {(!isFuture || day.checkin !== null) && (
        <FoodsRow dayKey={day.dayKey} checkin={day.checkin} />
      )}
      {day.dayRecord && <DayRecordRow dayRecord={day.dayRecord} />}
      {!day.dayRecord && offersDayRecord && <AddDayRecordRow dayKey={day.dayKey} />}
    </ListCard>
  );
}
