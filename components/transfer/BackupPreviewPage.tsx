import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { hasChanges } from '@/domain/transfer/merge/planMerge';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useScreen';
import { setImportStep, type BackupPreviewStep } from '@/store/transfer/importSlice';
import { writeImport } from '@/store/transfer/importWriteThunks';

import { ChangeSummary } from './ChangeSummary';
import { DiscardedNotesCard } from './DiscardedNotesCard';
import { ImportScreen, ImportStatusCard } from './ImportScreen';
import { usePickImportFile } from './useImportActions';

export const PREFERENCES_ROW = {
  icon: 'options-outline',
  title: 'Settings from the backup',
  description: 'Reminders and appearance. A backup never holds the pattern lock.',
} as const;

const READY_STATUS = {
  icon: 'download-outline',
  title: 'Ready to restore',
  message: 'Nothing changes until you tap Restore.',
} as const;

export const NO_CHANGES_STATUS = {
  icon: 'checkmark-done-outline',
  title: 'Nothing new',
  message: 'This file has nothing to add to your diary.',
} as const;

export function BackupPreviewPage({ step }: { step: BackupPreviewStep }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const pickFile = usePickImportFile('backup');
  const { diary, summary, includesPreferences } = step;
  const canRestore = includesPreferences || hasChanges(summary);
  const footer = canRestore ? (
    <Button
      label="Restore"
      onPress={() => void dispatch(writeImport({ kind: 'backup', diary, includesPreferences }))}
    />
  ) : (
    <Button label="Done" onPress={closeScreen} />
  );

  return (
    <ImportScreen footer={footer}>
      <ImportStatusCard {...(canRestore ? READY_STATUS : NO_CHANGES_STATUS)} />
      {diary.preferences && (
        <ListCard>
          <SwitchRow
            {...PREFERENCES_ROW}
            isOn={includesPreferences}
            onChange={(isOn) => dispatch(setImportStep({ ...step, includesPreferences: isOn }))}
          />
        </ListCard>
      )}
      <ChangeSummary summary={summary} kind="backup" phase="planned" />
      <DiscardedNotesCard discardedNotes={summary.discardedNotes} />
      <Button variant="text" label="Choose another file" onPress={pickFile} />
    </ImportScreen>
  );
}
