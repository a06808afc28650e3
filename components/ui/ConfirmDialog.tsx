import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CARD_SHADOW, PAGE_GUTTER, RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Puts Cancel above the confirm button. */
  isCancelFirst?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A dialog that is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isCancelFirst,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { colors } = useAppTheme();
  return (
    <Overlay label={title} onDismiss={onCancel}>
      <SafeAreaView style={styles.container}>
        <View
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <OverlayTitle>{title}</OverlayTitle>
            <AppText color="foregroundMuted">{message}</AppText>
            {errorMessage ? <ErrorNotice message={errorMessage} /> : null}
            <View style={[styles.actions, isCancelFirst && styles.reversedActions]}>
              <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
              <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_GUTTER },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    boxShadow: CARD_SHADOW,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  reversedActions: { flexDirection: 'column-reverse' },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
