import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ListCard } from '@/components/ui/ListCard';
import { resolvePickedTime, type EntryDraft } from '@/domain/entryDraft';
import {
  getDayKey,
  getLocalDateTime,
  type LocalDateTime,
  type Timestamp,
} from '@/domain/timestamps';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';

interface TimeFieldProps {
  draft: EntryDraft;
  onChange: (occurredAt: Timestamp) => void;
}

export function TimeField({ draft, onChange }: TimeFieldProps) {
  const { clock } = useServices();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const { kind, occurredAt } = draft.entry;
  const value = getLocalDateTime(occurredAt);
  const date = formatRelativeDate(getDayKey(occurredAt), 'short');

  function handleChange(pickedTime: LocalDateTime) {
    onChange(resolvePickedTime(draft, pickedTime, clock.getTimestamp(), clock.getTimeZone()));
  }

  return (
    <ListCard>
      {kind === 'no_poop' ? (
        <DateTimeRow
          mode="date"
          label="Date"
          value={value}
          formattedValue={date}
          onChange={handleChange}
        />
      ) : (
        <DateTimeRow
          mode="datetime"
          label="Time"
          value={value}
          formattedValue={`${date}, ${formatTime(occurredAt)}`}
          onChange={handleChange}
        />
      )}
    </ListCard>
  );
}
