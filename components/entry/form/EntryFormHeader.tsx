import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { HEADER_HEIGHT, PAGE_GUTTER, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useCloseScreen, useHardwareBack } from '@/hooks/useScreen';

interface EntryFormHeaderProps {
  title: string;
  hasUnsavedText: boolean;
  isSaving: boolean;
}

export function EntryFormHeader({ title, hasUnsavedText, isSaving }: EntryFormHeaderProps) {
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  function cancelForm() {
    // The form stays until the write ends, because it shows the error if the write fails.
    if (isSaving) {
      return;
    }
    if (hasUnsavedText) {
      setIsDiscardDialogOpen(true);
    } else {
      closeScreen();
    }
  }

  useHardwareBack(cancelForm);

  return (
    <View style={styles.header}>
      <View style={[styles.side, isLargeText && styles.largeTextSide]}>
        <Button variant="text" label="Cancel" onPress={cancelForm} />
      </View>
      <AppText
        role="heading"
        variant={isLargeText ? 'control' : 'cardHeading'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {title}
      </AppText>
      {!isLargeText && <View style={styles.side} />}
      {isDiscardDialogOpen && (
        <DiscardDialog
          title="Discard what you typed?"
          message="It has not been saved."
          onConfirm={closeScreen}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: PAGE_GUTTER,
  },
  // Two sides of equal width center the title.
  side: { flexGrow: 1, flexBasis: 0, alignItems: 'flex-start' },
  largeTextSide: { flexBasis: 'auto' },
});
