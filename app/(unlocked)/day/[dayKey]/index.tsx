import { useLocalSearchParams } from 'expo-router';

import { DayScreen, InvalidDayScreen } from '@/components/day/DayScreen';
import { isValidDayKey } from '@/domain/days';

export default function DayRoute() {
  const { dayKey } = useLocalSearchParams<{ dayKey: string }>();
  return isValidDayKey(dayKey) ? <DayScreen dayKey={dayKey} /> : <InvalidDayScreen />;
}
