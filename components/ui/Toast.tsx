import { StyleSheet, View } from 'react-native';

import { RADII, ROW_HEIGHT, SPACING, TOAST_SHADOW } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS_BY_KIND = {
  success: { name: 'checkmark-circle', color: 'normal' },
  info: { name: 'information-circle', color: 'noPoop' },
  error: { name: 'alert-circle', color: 'destructive' },
} as const;

/** Keeps a message that names a day to three lines beside Undo. */
const MAX_TOAST_FONT_SCALE = 1.5;

interface ToastProps {
  kind: keyof typeof ICONS_BY_KIND;
  message: string;
  onUndo?: () => void;
  onDismiss: () => void;
}

/** It has no transition, which would delay the row of the entry that it confirms. */
export function Toast({ kind, message, onUndo, onDismiss }: ToastProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <Touchable
        aria-label={message}
        accessibilityHint="Dismisses this message"
        onPress={onDismiss}
        style={styles.message}
      >
        {!isLargeText && <Icon {...ICONS_BY_KIND[kind]} size={22} />}
        <AppText variant="control" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
          {message}
        </AppText>
      </Touchable>
      {onUndo && (
        <Touchable aria-label="Undo" onPress={onUndo} style={styles.undoButton}>
          <AppText variant="control" color="accent" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: TOAST_SHADOW,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  undoButton: { justifyContent: 'center', paddingStart: SPACING.xs, paddingEnd: SPACING.lg },
});
