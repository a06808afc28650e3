import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useTodayKey } from '@/hooks/useTodayKey';
import { openDietSheet } from '@/store/draftSlice';

export function NoCheckinsCard({ dayCount }: { dayCount: number }) {
  const dispatch = useAppDispatch();
  const todayKey = useTodayKey();
  return (
    <MessageCard
      icon="restaurant-outline"
      title={`No foods in the last ${dayCount} days`}
      message="Tick what you eat, and Fennel compares your days with and without each food."
    >
      <Button
        variant="text"
        label="Add today’s foods"
        onPress={() => dispatch(openDietSheet(todayKey))}
      />
    </MessageCard>
  );
}
