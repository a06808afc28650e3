import type { ReactNode } from 'react';

import { FoodsRow } from '@/components/diet/FoodsRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SPACING } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';
import { useTodayKey } from '@/hooks/useTodayKey';

import { EntryRow } from './EntryRow';

interface DayCardProps {
  day: DiaryDay;
  label?: string;
  /** Rows between the entries and the foods. */
  children?: ReactNode;
}

/** The entries and the foods of one day. */
export function DayCard({ day, label, children }: DayCardProps) {
  const isFuture = day.dayKey > useTodayKey();
  return (
    <ListCard label={label}>
      {day.entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {day.entries.length === 0 && (
        <AppText color="foregroundMuted" style={{ paddingVertical: SPACING.md }}>
          Nothing logged yet
        </AppText>
      )}
      {children}
      {(!isFuture || day.checkin !== null) && (
        <FoodsRow dayKey={day.dayKey} checkin={day.checkin} />
      )}
    </ListCard>
  );
}
