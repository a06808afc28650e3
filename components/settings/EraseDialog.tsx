import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useOnForeground } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { eraseAllData } from '@/store/eraseAllData';

interface EraseDialogProps {
  onCancel: () => void;
  onErased?: () => void;
}

/** Asks for confirmation twice, then erases all data, which unmounts the dialog's screen. */
export function EraseDialog({ onCancel, onErased }: EraseDialogProps) {
  const dispatch = useAppDispatch();
  const [isFinalStep, setIsFinalStep] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Whoever picks up the phone later must not find the erase one tap away.
  useOnForeground(onCancel);

  const eraseData = useExclusiveAction(
    async () => {
      setErrorMessage(null);
      await dispatch(eraseAllData());
      onErased?.();
    },
    () => setErrorMessage('Could not erase everything, try again'),
  );

  if (!isFinalStep) {
    return (
      <ConfirmDialog
        title="Erase all data?"
        message="This removes every entry, food, reminder and setting from this phone, and the pattern lock."
        confirmLabel="Continue"
        isDestructive
        onConfirm={() => setIsFinalStep(true)}
        onCancel={onCancel}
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
      onCancel={onCancel}
    />
  );
}
