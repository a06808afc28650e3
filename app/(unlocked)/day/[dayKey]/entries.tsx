import { useLocalSearchParams } from 'expo-router';

import { InvalidDayCard } from '@/components/day/DayEntriesCard';
import { DayEntryList } from '@/components/day/DayEntryList';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { isValidDayKey } from '@/domain/days';

export default function DayEntriesRoute() {
  const { dayKey } = useLocalSearchParams<{ dayKey: string }>();
  if (!isValidDayKey(dayKey)) {
    return (
      <StackScreen header={<StackHeader title="Day" />}>
        <InvalidDayCard />
      </StackScreen>
    );
  }
  return <DayEntryList dayKey={dayKey} />;
}
