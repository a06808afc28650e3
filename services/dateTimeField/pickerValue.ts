import { parseUtc } from '@/domain/dayjs';
import { convertToUtcDate, LOCAL_DATE_TIME_FORMAT, type LocalDateTime } from '@/domain/timestamps';

/** The picker runs in UTC, so it shows `value` unchanged whatever the device's zone is. */
export function createPickerValueProps(value: LocalDateTime) {
  return { value: convertToUtcDate(value), timeZoneName: 'UTC' };
}

export function parsePickedDate(date: Date): LocalDateTime {
  return parseUtc(date).startOf('minute').format(LOCAL_DATE_TIME_FORMAT);
}
