import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { eraseAllData } from '@/store/eraseAllData';

/** Asks for confirmation twice, then erases all data. */
export function EraseDialog({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [isFinalStep, setIsFinalStep] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const eraseData = useExclusiveAction(
    async () => {
      setErrorMessage(null);
      await dispatch(eraseAllData());
      onClose();
    },
    () => setErrorMessage('Could not erase everything, try again'),
  );

  if (!isFinalStep) {
    return (
      <ConfirmDialog
        title="Erase all data?"
        message="This removes every entry, food and setting from this phone."
        confirmLabel="Continue"
        isDestructive
        onConfirm={() => setIsFinalStep(true)}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title="Erase for good?"
      message="This can’t be undone. Only a backup that you saved elsewhere can bring your diary back."
      confirmLabel="Erase everything"
      isDestructive
      errorMessage={errorMessage}
      onConfirm={eraseData}
      onCancel={onClose}
    />
  );
}
