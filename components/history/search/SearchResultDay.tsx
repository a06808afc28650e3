import { FoodsRow } from '@/components/diet/FoodsRow';
import { EntryRow } from '@/components/entry/EntryRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import type { DiaryDay } from '@/domain/diaryDay';
import { segmentNotes, type SearchCriteria } from '@/domain/history/search';
import { useAppTheme } from '@/hooks/useAppTheme';

import { DayHeader } from '../DayHeader';

function HighlightedNotes({ notes, terms }: { notes: string; terms: string[] }) {
  const { colors } = useAppTheme();
  return segmentNotes(notes, terms).map(({ text, isMatch }, index) =>
    isMatch ? (
      <AppText
        key={index}
        variant="captionStrong"
        color="accent"
        style={{ backgroundColor: colors.accentTint }}
      >
        {text}
      </AppText>
    ) : (
      text
    ),
  );
}

/** The matching entries of one day. Notes are shown in full, since a match can be at their end. */
export function SearchResultDay({ day, criteria }: { day: DiaryDay; criteria: SearchCriteria }) {
  return (
    <>
      <DayHeader dayKey={day.dayKey} />
      <ListCard>
        {day.entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            notesContent={<HighlightedNotes notes={entry.notes} terms={criteria.terms} />}
          />
        ))}
        {day.checkin && <FoodsRow dayKey={day.dayKey} checkin={day.checkin} />}
      </ListCard>
    </>
  );
}
