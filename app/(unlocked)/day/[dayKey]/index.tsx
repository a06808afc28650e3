import { useLocalSearchParams } from 'expo-router';

import { DayDetails } from '@/components/day/DayDetails';
import { InvalidDayCard } from '@/components/day/DayEntriesCard';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { isValidDayKey } from '@/domain/days';

export default function DayRoute() {
  const { dayKey } = useLocalSearchParams<{ dayKey: string }>();
  return (
    <StackScreen header={<StackHeader title="Day" />}>
      {isValidDayKey(dayKey) ? <DayDetails dayKey={dayKey} /> : <InvalidDayCard />}
    </StackScreen>
  );
}
