import { use, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CARD_SHADOW, PAGE_GUTTER, RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorNotice';
import { Overlay } from './Overlay';
import { OverlayLayoutContext } from './OverlayHost';
import { OverlayTitle } from './OverlayTitle';
import { StableHeightView } from './StableHeightView';

/** Longer than the interval between the taps of a double tap. */
export const DESTRUCTIVE_CONFIRM_DELAY_MS = 500;

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Replaces `message` without moving the buttons. */
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

function DestructiveButton({ label, onPress }: { label: string; onPress: () => void }) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), DESTRUCTIVE_CONFIRM_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <Button variant="destructive" label={label} disabled={!isEnabled} onPress={onPress} />;
}

/** Centers `children` below the toasts that are shown when the dialog opens. */
function DialogContainer({ children }: { children: ReactNode }) {
  const [toastHeight] = useState(use(OverlayLayoutContext).toastHeight);
  return (
    <SafeAreaView style={[styles.container, { paddingTop: PAGE_GUTTER + toastHeight }]}>
      {children}
    </SafeAreaView>
  );
}

/** A dialog that is open while it is mounted. Each `title` is a step with its own confirm delay. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <Overlay label={title} onDismiss={onCancel}>
      <DialogContainer>
        <View
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        >
          <StableHeightView isFrozen={Boolean(errorMessage)}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <OverlayTitle>{title}</OverlayTitle>
              {errorMessage ? (
                <ErrorText message={errorMessage} />
              ) : (
                <AppText variant={isLargeText ? 'detail' : 'body'} color="foregroundMuted">
                  {message}
                </AppText>
              )}
            </ScrollView>
          </StableHeightView>
          <View style={styles.actions}>
            {isDestructive ? (
              <DestructiveButton key={title} label={confirmLabel} onPress={onConfirm} />
            ) : (
              <Button label={confirmLabel} onPress={onConfirm} />
            )}
            <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          </View>
        </View>
      </DialogContainer>
    </Overlay>
  );
}

type DiscardDialogProps = Pick<ConfirmDialogProps, 'title' | 'message' | 'onConfirm' | 'onCancel'>;

/** Asks before a form or a sheet drops unsaved input. */
export function DiscardDialog(props: DiscardDialogProps) {
  return (
    <ConfirmDialog {...props} confirmLabel="Discard" cancelLabel="Keep editing" isDestructive />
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
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xl },
  actions: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
});
