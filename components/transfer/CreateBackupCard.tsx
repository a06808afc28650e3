import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { MessageCard } from '@/components/ui/MessageCard';
import { Notice } from '@/components/ui/Notice';
import {
  FILE_ERROR_MESSAGE,
  SAVE_ERROR_MESSAGE,
  SHARING_UNAVAILABLE_MESSAGE,
} from '@/constants/messages';
import { getDayKey } from '@/domain/timestamps';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectSettings, useResetBackupPromptMutation } from '@/store/settingsApi';
import { shareBackup } from '@/store/transfer/exportThunks';

import { useFileExport, type ExportOutcome } from './useFileExport';

const ERROR_MESSAGES: Partial<Record<ExportOutcome, string>> = {
  emptyDiary: 'Your diary is empty, so there is nothing to back up yet',
  tooLarge:
    'No backup was created: it would be over 50 MB, which is more than Fennel can restore. Export CSV in Settings still gives you every entry.',
  unavailable: SHARING_UNAVAILABLE_MESSAGE,
  failed: FILE_ERROR_MESSAGE,
};

export function CreateBackupCard() {
  const { lastBackupAt } = useAppSelector(selectSettings);
  const { formatDate } = useDateFormatter();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);
  const [resetBackupPrompt, { isError, reset }] = useResetBackupPromptMutation();
  const { isExporting, startExport } = useFileExport((outcome) => {
    setErrorMessage(ERROR_MESSAGES[outcome]);
    // The share sheet does not report whether the file was saved.
    setIsConfirming(outcome === 'opened');
  });

  function closeDialog() {
    reset();
    setIsConfirming(false);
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
      {errorMessage !== undefined && !isExporting && <ErrorNotice message={errorMessage} />}
      <Button
        label={isExporting ? 'Preparing…' : 'Create a backup'}
        aria-busy={isExporting}
        onPress={() => startExport(shareBackup())}
      />
      <Notice
        icon="eye-outline"
        tone="noPoop"
        title="Anyone who has the file can read it"
        message="It has no password, so save it somewhere private, off this phone."
      />
      {isConfirming && (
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
