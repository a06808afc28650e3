import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { PAGE_GUTTER, SPACING } from '@/constants/layout';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface EntryFormHeaderProps {
  title: string;
  /** Shown below Save, where it is visible at any scroll position. */
  errorMessage: string | null;
  hasUnsavedNotes: boolean;
  onSave: () => void;
}

export function EntryFormHeader({
  title,
  errorMessage,
  hasUnsavedNotes,
  onSave,
}: EntryFormHeaderProps) {
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  const cancelForm = hasUnsavedNotes ? () => setIsDiscardDialogOpen(true) : closeScreen;

  useHardwareBack(cancelForm);

  const heading = (
    <AppText role="heading" variant={isLargeText ? 'control' : 'cardHeading'}>
      {title}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.actions}>
        <Button variant="text" label="Cancel" onPress={cancelForm} style={styles.cancelButton} />
        {!isLargeText && heading}
        <Button variant="pill" label="Save" onPress={onSave} />
      </View>
      {isLargeText && heading}
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
      {isDiscardDialogOpen && (
        <ConfirmDialog
          title="Discard your notes?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={closeScreen}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: PAGE_GUTTER, paddingVertical: SPACING.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  cancelButton: { paddingEnd: SPACING.lg },
});
