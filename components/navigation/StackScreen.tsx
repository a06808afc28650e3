import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { MessageCard } from '@/components/ui/MessageCard';
import { FormContent } from '@/components/ui/TextField';
import { CARD_GAP, PAGE_GUTTER, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCloseScreen } from '@/hooks/useScreen';

/** The distance between the caret and the keyboard, which keeps a field's counter visible. */
const KEYBOARD_CLEARANCE = 56;

interface StackScreenProps {
  /** Stays fixed above the scrolling `children`. */
  header: ReactNode;
  /** Buttons that stay fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Shown above `footer` without moving it. */
  errorMessage?: string | null;
  /** While true, `children` ignore touches and typing. */
  isSaving?: boolean;
  children: ReactNode;
}

/** The root view of a screen that is pushed above the tabs. */
export function StackScreen({
  header,
  footer,
  errorMessage,
  isSaving,
  children,
}: StackScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer || errorMessage);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE + (hasFooter ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: hasFooter ? SPACING.lg : insets.bottom + SPACING.xl },
        ]}
      >
        <FormContent isSaving={isSaving} style={styles.form}>
          {children}
        </FormContent>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          // The keyboard covers the bottom inset, so the footer rises by that much less.
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            { backgroundColor: colors.pageBackground, borderColor: colors.divider },
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          {errorMessage ? <ErrorNotice message={errorMessage} /> : null}
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The content of a screen whose route names a record that does not exist. */
export function MissingRecordCard({ message }: { message: string }) {
  const closeScreen = useCloseScreen();
  return (
    <MessageCard icon="search-outline" message={message}>
      <Button variant="text" label="Go back" onPress={closeScreen} />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingHorizontal: PAGE_GUTTER },
  form: { flexGrow: 1, gap: CARD_GAP },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: PAGE_GUTTER,
    borderTopWidth: 1,
  },
});
