import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_GUTTER, SPACING } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/useAppStore';
import { closeToast } from '@/store/toastSlice';

/** The distance between the caret and the keyboard, which keeps a field's counter visible. */
const KEYBOARD_CLEARANCE = 96;

interface StackScreenProps {
  /** Stays fixed above the scrolling `children`. */
  header: ReactNode;
  children: ReactNode;
}

/** The root view of a screen that is pushed above the tabs. */
export function StackScreen({ header, children }: StackScreenProps) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  // A toast from the previous screen would cover the header's buttons with its Undo.
  useEffect(() => {
    dispatch(closeToast());
  }, [dispatch]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: SPACING.xs, paddingHorizontal: PAGE_GUTTER },
});
