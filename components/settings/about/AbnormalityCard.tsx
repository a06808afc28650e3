import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';

export function AbnormalityCard() {
  return (
    <ListCard label="What counts as abnormal">
      <RowContent
        icon="alert-circle-outline"
        title="A movement"
        description="Type 1, 2, 6 or 7; blood or mucus; moderate or severe pain; or a black, red or pale color."
      />
      <RowContent
        icon="calendar-outline"
        title="A day"
        description="Any abnormal movement, or a no-poop mark. A day you didn’t log is never counted."
      />
    </ListCard>
  );
}
