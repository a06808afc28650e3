import type { LocalDateTime } from '@/domain/timestamps';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTodayKey } from '@/hooks/useTodayKey';
import { selectSettings } from '@/store/settingsApi';

/** Returns today's occurrence of the daily reminder, in the form that pickers and formatters take. */
export function useDailyReminderTime(): LocalDateTime {
  const { dailyReminderTime } = useAppSelector(selectSettings);
  return `${useTodayKey()}T${dailyReminderTime}:00`;
}
