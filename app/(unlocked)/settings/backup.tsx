import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { CreateBackupCard } from '@/components/transfer/CreateBackupCard';
import { usePickImportFile } from '@/components/transfer/usePickImportFile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

export default function BackupRoute() {
  // Both rows open the same picker, because the content of a file decides its format.
  const pickFile = usePickImportFile();
  return (
    <StackScreen header={<StackHeader title="Back up and restore" />}>
      <CreateBackupCard />
      <ListCard>
        <ListRow
          icon="download-outline"
          title="Restore a backup"
          description="Adds a Fennel backup to this diary. You see what will change first."
          onPress={pickFile}
        />
        <ListRow
          icon="grid-outline"
          title="Import a CSV"
          description="A Fennel export, or a spreadsheet with “date” and “type” columns."
          onPress={pickFile}
        />
      </ListCard>
    </StackScreen>
  );
}
