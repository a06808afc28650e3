import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';

export function StorageCard() {
  return (
    <ListCard label="What is stored where">
      <RowContent
        icon="phone-portrait-outline"
        title="Your diary"
        description="Only on this phone. Fennel never goes online, and it keeps the diary out of your phone’s cloud backup."
      />
      <RowContent
        icon="keypad-outline"
        title="Your pattern"
        description="Never stored as drawn, only as a scrambled code. It keeps people out of the app; it doesn’t encrypt the diary."
      />
      <RowContent
        icon="share-outline"
        title="Files you share"
        description="Backups, exports and reports go only where you send them. Anyone who has one can read it."
      />
    </ListCard>
  );
}
