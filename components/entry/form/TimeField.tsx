import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ListCard } from '@/components/ui/ListCard';
import { hasKnownTime, isMovement, type Entry } from '@/domain/entry';
import { applyPickedDate, applyPickedTime, type EntryDraft } from '@/domain/entryDraft';
import { getDayKey, getLocalDateTime, type LocalDateTime } from '@/domain/timestamps';
import { useDateFormatter } from '@/hooks/useDevice';
import { useServices } from '@/hooks/useServices';

interface TimeFieldProps {
  draft: EntryDraft;
  onChange: (entry: Entry) => void;
}

export function TimeField({ draft, onChange }: TimeFieldProps) {
  const { clock } = useServices();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const { entry, initialEntry } = draft;
  const value = getLocalDateTime(entry.occurredAt);
  const date = formatRelativeDate(getDayKey(entry.occurredAt), 'short');
  const time = hasKnownTime(entry) ? formatTime(entry.occurredAt) : 'Not known';

  function changeDate(pickedTime: LocalDateTime) {
    onChange(applyPickedDate(draft, pickedTime, clock.getTimestamp(), clock.getTimeZone()));
  }

  function changeTime(pickedTime: LocalDateTime) {
    onChange(applyPickedTime(draft, pickedTime, clock.getTimestamp(), clock.getTimeZone()));
  }

  // The rows follow `initialEntry`, so that an open picker stays mounted when a time is picked.
  if (hasKnownTime(initialEntry)) {
    return (
      <ListCard>
        <DateTimeRow
          mode="datetime"
          label="Time"
          value={value}
          formattedValue={`${date}, ${time}`}
          onChange={changeTime}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <DateTimeRow
        mode="date"
        label="Date"
        value={value}
        formattedValue={date}
        onChange={changeDate}
      />
      {isMovement(entry) && (
        <DateTimeRow
          mode="time"
          label="Time"
          value={value}
          formattedValue={time}
          onChange={changeTime}
        />
      )}
    </ListCard>
  );
}
