import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { CreateBackupCard } from '@/components/transfer/CreateBackupCard';
import { usePickImportFile, useUndoImport } from '@/components/transfer/useImportActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

export default function BackupRoute() {
  const pickBackup = usePickImportFile('backup');
  const pickCsv = usePickImportFile('csv');
  const undoAction = useUndoImport();
  return (
    <StackScreen header={<StackHeader title="Back up and restore" />}>
      <CreateBackupCard />
      <ListCard>
        <ListRow
          icon="download-outline"
          title="Restore a backup"
          description="Adds a Fennel backup to this diary. You see what will change first."
          onPress={pickBackup}
        />
        <ListRow
          icon="grid-outline"
          title="Import a CSV"
          description="A diary from a spreadsheet, another app or Fennel."
          onPress={pickCsv}
        />
      </ListCard>
      {undoAction && (
        <Card>
          <AppText color="foregroundMuted">
            You can take the last file out again until your diary changes or Fennel closes.
          </AppText>
          <Button variant="secondary" icon="arrow-undo-outline" {...undoAction} />
        </Card>
      )}
    </StackScreen>
  );
}
