import { FoodsRow } from '@/components/diet/FoodsRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SPACING } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';

import { EntryRow } from './EntryRow';

/** The entries and the foods of one day. */
export function DayCard({ day, label }: { day: DiaryDay; label?: string }) {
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
      <FoodsRow day={day} />
    </ListCard>
  );
}
