import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';

export function EmptyRangeCard({ dayCount }: { dayCount: number }) {
  return (
    <MessageCard
      icon="document-text-outline"
      title={`Nothing logged in the last ${dayCount} days`}
      message="Log a few days and Fennel will turn them into a PDF for your appointment."
    >
      <Button variant="text" label="Go to Home" onPress={() => router.dismissTo('/')} />
    </MessageCard>
  );
}
