import { DayRecordRow } from '@/components/day/DayRecordRow';
import { FoodsRow } from '@/components/diet/FoodsRow';
import { EntryRow } from '@/components/entry/EntryRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { createExcerpt, segmentNotes, type MatchGroup } from '@/domain/history/search';
import { useAppTheme } from '@/hooks/useAppTheme';

import { DayHeading } from '../DayHeading';

function HighlightedNotes({ notes, terms }: { notes: string; terms: string[] }) {
  const { colors } = useAppTheme();
  return segmentNotes(createExcerpt(notes, terms), terms).map(({ text, isMatch }, index) =>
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

export function MatchGroupCard({ group, terms }: { group: MatchGroup; terms: string[] }) {
  const { dayKey, entries, checkin, dayRecord } = group;
  return (
    <>
      {group.index === 0 && <DayHeading dayKey={dayKey} />}
      <ListCard>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            notesContent={<HighlightedNotes notes={entry.notes} terms={terms} />}
          />
        ))}
        {checkin && <FoodsRow dayKey={dayKey} checkin={checkin} />}
        {dayRecord && (
          <DayRecordRow
            dayRecord={dayRecord}
            noteContent={<HighlightedNotes notes={dayRecord.note} terms={terms} />}
          />
        )}
      </ListCard>
    </>
  );
}
