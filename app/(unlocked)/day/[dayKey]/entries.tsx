import { useLocalSearchParams } from 'expo-router';

import { DayEntryList } from '@/components/day/DayEntryList';
import { InvalidDayScreen } from '@/components/day/DayScreen';
import { isValidDayKey } from '@/domain/days';

export default function DayEntriesRoute() {
  const { dayKey } = useLocalSearchParams<{ dayKey: string }>();
  return isValidDayKey(dayKey) ? <DayEntryList dayKey={dayKey} /> : <InvalidDayScreen />;
}
