import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { FormContent, TextField } from '@/components/ui/TextField';
import {
  MIN_PASSWORD_LENGTH,
  validateNewPassword,
  type ProtectedBackup,
} from '@/domain/transfer/backup/protectedBackup';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { decryptBackup } from '@/usecases/backupPassword';

import { ProgressBar, useProgressPercent } from './ProgressBar';

/** No keyboard learns the password, and the system does not offer to replace it. */
const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface NewPasswordSheetProps {
  onSubmit: (password: string) => void;
  onCancel: () => void;
}

/** The password is component state and no draft, so that it is never stored. */
export function NewPasswordSheet({ onSubmit, onCancel }: NewPasswordSheetProps) {
  const [password, setPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { passwordError, repetitionError } = validateNewPassword(password, repeatedPassword);

  function submitPassword() {
    setWasSubmitted(true);
    if (passwordError === null && repetitionError === null) {
      onSubmit(password);
    }
  }

  return (
    <Sheet
      title="Choose a password"
      subtitle={`${MIN_PASSWORD_LENGTH} characters or more`}
      dismissLabel="Cancel"
      onDismiss={onCancel}
      hasUnsavedChanges={password !== ''}
      footer={<Button label="Create backup" onPress={submitPassword} />}
    >
      <TextField
        {...PASSWORD_INPUT_PROPS}
        label="Password"

        value={password}
        onChangeText={setPassword}
        errorMessage={wasSubmitted ? passwordError : null}
      />
      <TextField
        {...PASSWORD_INPUT_PROPS}
        label="Repeat the password"
        value={repeatedPassword}
        onChangeText={setRepeatedPassword}
        onSubmitEditing={submitPassword}
        errorMessage={wasSubmitted ? repetitionError : null}
      />
      <Notice
        icon="key-outline"
        tone="noPoop"
        title="Write it down somewhere safe"
        message="Fennel doesn’t keep it. Without the password, nobody can open this backup, not even you."
      />
    </Sheet>
  );
}

interface BackupPasswordStepProps {
  backup: ProtectedBackup;
  onDecrypted: (bytes: Uint8Array) => void;
}

/** Asks for the password of a picked backup until it decrypts the file. */
export function BackupPasswordStep({ backup, onDecrypted }: BackupPasswordStepProps) {
  const { crypto } = useServices();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isOpening, setIsOpening] = useState(false);
  const [percent, onProgress] = useProgressPercent();

  function showError(message: string) {
    setIsOpening(false);
    setErrorMessage(message);
  }

  const openBackup = useExclusiveAction(
    async () => {
      if (password === '') {
        showError('Type the password first');
        return;
      }
      Keyboard.dismiss();
      setErrorMessage(null);
      setIsOpening(true);
      const bytes = await decryptBackup(crypto, backup, { password, onProgress });
      if (bytes) {
        onDecrypted(bytes);
      } else {
        showError(
          'That password doesn’t open this backup. If you’re sure of it, the file is damaged.',
        );
      }
    },
    () => showError('Could not open the backup, try again'),
  );

  return (
    <MessageCard
      icon="lock-closed-outline"
      title="This backup has a password"
      message="Type the one you chose when you made it. Nothing changes yet."
    >
      <FormContent isSaving={isOpening}>
        <TextField
          {...PASSWORD_INPUT_PROPS}
          label="Password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={openBackup}
          errorMessage={errorMessage}
        />
      </FormContent>
      <Button
        label={isOpening ? 'Opening…' : 'Open the backup'}
        aria-busy={isOpening}
        onPress={openBackup}
      />
      {isOpening && <ProgressBar label="Opening the backup" percent={percent} />}
    </MessageCard>
  );
}
