import type { DateFormatter } from '../dateFormatter';
import type { DayRange } from '../days';

export function formatRange(range: DayRange, { formatDate }: DateFormatter): string {
  return [range.firstDayKey, range.lastDayKey]
    .map((dayKey) => formatDate(dayKey, 'shortWithYear'))
    .join(' – ');
}
