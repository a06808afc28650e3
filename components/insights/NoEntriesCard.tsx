import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';

export function NoEntriesCard({ dayCount }: { dayCount: number }) {
  return (
    <MessageCard
      icon="stats-chart-outline"
      title={`No entries in the last ${dayCount} days`}
      message="Log a few days and your patterns will show up here."
    >
      <Button variant="text" label="Go to Home" onPress={() => router.navigate('/')} />
    </MessageCard>
  );
}
