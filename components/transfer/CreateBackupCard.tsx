import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { Sheet } from '@/components/ui/Sheet';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { getDayKey } from '@/domain/timestamps';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectSettings, useResetBackupPromptMutation } from '@/store/settingsApi';
import { checkBackupContent, shareBackup } from '@/store/transfer/exportThunks';

import { NewPasswordSheet } from './BackupPassword';
import { ProgressBar, useProgressPercent } from './ProgressBar';
import { EXPORT_ERROR_MESSAGES, useFileExport, type ExportOutcome } from './useFileExport';

const ERROR_MESSAGES: Partial<Record<ExportOutcome, string>> = {
  ...EXPORT_ERROR_MESSAGES,
  emptyDiary: 'Your diary is empty, so there is nothing to back up yet',
  tooLarge:
    'No backup was created: it would be over 50 MB, which is more than Fennel can restore. Export CSV in Settings still gives you every entry.',
};

type Step = 'idle' | 'choosing' | 'typingPassword' | 'encrypting' | 'confirming';

export function CreateBackupCard() {
  const dispatch = useAppDispatch();
  const { lastBackupAt } = useAppSelector(selectSettings);
  const { formatDate } = useDateFormatter();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [step, setStep] = useState<Step>('idle');
  const [percent, onProgress] = useProgressPercent();
  const [resetBackupPrompt, { isError, reset }] = useResetBackupPromptMutation();
  const { isExporting, startExport } = useFileExport((outcome) => {
    setErrorMessage(ERROR_MESSAGES[outcome]);
    // The share sheet does not report whether the file was saved.
    setStep(outcome === 'opened' ? 'confirming' : 'idle');
  });

  const startBackup = useExclusiveAction(
    async () => {
      if (await dispatch(checkBackupContent())) {
        setErrorMessage(undefined);
        setStep('choosing');
      } else {
        setErrorMessage(ERROR_MESSAGES.emptyDiary);
      }
    },
    () => setErrorMessage(ERROR_MESSAGES.failed),
  );

  function closeDialog() {
    reset();
    setStep('idle');
  }

  function createBackup(password: string | null) {
    onProgress(0);
    setStep(password === null ? 'idle' : 'encrypting');
    startExport(shareBackup(password === null ? null : { password, onProgress }));
  }

  const confirmBackup = useExclusiveAction(async () => {
    const { error } = await resetBackupPrompt({ isBackupSaved: true });
    if (!error) {
      closeDialog();
    }
  });

  return (
    <MessageCard
      icon="archive-outline"
      title={
        lastBackupAt === null
          ? 'No backup yet'
          : `Last backup created ${formatDate(getDayKey(lastBackupAt), 'shortWithYear')}`
      }
      message="Your diary is only on this phone. Without a backup, a new phone starts empty."
    >
      <Button
        label={isExporting ? 'Preparing…' : 'Create a backup'}
        aria-busy={isExporting}
        disabled={isExporting}
        onPress={startBackup}
      />
      {errorMessage !== undefined && !isExporting && <ErrorNotice message={errorMessage} />}
      {step === 'encrypting' && <ProgressBar label="Protecting the backup" percent={percent} />}
      {step === 'choosing' && (
        <Sheet title="Protect this backup?" dismissLabel="Cancel" onDismiss={closeDialog}>
          <ListCard>
            <ListRow
              icon="lock-closed-outline"
              title="With a password"
              description="Only someone with the password can read it. If you forget it, the backup is lost."
              onPress={() => setStep('typingPassword')}
            />
            <ListRow
              icon="eye-outline"
              title="Without"
              description="Anyone who has the file can read it, so save it somewhere private."
              onPress={() => createBackup(null)}
            />
          </ListCard>
        </Sheet>
      )}
      {step === 'typingPassword' && (
        <NewPasswordSheet onSubmit={createBackup} onCancel={closeDialog} />
      )}
      {step === 'confirming' && (
        <ConfirmDialog
          title="Did you save the backup?"
          message="Fennel can’t see where the file went."
          confirmLabel="Yes"
          cancelLabel="Not yet"
          errorMessage={isError ? SAVE_ERROR_MESSAGE : null}
          onConfirm={confirmBackup}
          onCancel={closeDialog}
        />
      )}
    </MessageCard>
  );
}
