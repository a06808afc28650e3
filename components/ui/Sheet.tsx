import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_GUTTER, RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

/** The space above a full-height sheet, which keeps the toast clear of its header. */
const TOAST_CLEARANCE = { oneLine: 64, twoLines: 96 };
const SLIDE_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  subtitle?: string;
  dismissLabel: string;
  onDismiss: () => void;
  children: ReactNode;
}

// The default background and handle announce themselves as sliders, so both are replaced.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.divider }]} />
    </View>
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, subtitle, dismissLabel, onDismiss, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  // The second tap of a double tap lands on the scrim, so the scrim is inert during the slide-in.
  const [hasOpened, setHasOpened] = useState(false);

  return (
    <Overlay label={title} onDismiss={onDismiss} onScrimPress={hasOpened ? onDismiss : undefined}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        animationConfigs={SLIDE_ANIMATION}
        topInset={insets.top + (isLargeText ? TOAST_CLEARANCE.twoLines : TOAST_CLEARANCE.oneLine)}
        enablePanDownToClose
        onChange={() => setHasOpened(true)}
        onClose={onDismiss}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={isLargeText ? styles.stackedHeader : styles.header}>
            <View style={styles.titleColumn}>
              <OverlayTitle>{title}</OverlayTitle>
              {subtitle !== undefined && <AppText color="foregroundMuted">{subtitle}</AppText>}
            </View>
            <Button
              variant="text"
              label={dismissLabel}
              onPress={onDismiss}
              style={styles.dismissButton}
            />
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  handle: { width: 36, height: 5, borderRadius: RADII.pill },
  content: { gap: SPACING.lg, paddingHorizontal: PAGE_GUTTER },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  stackedHeader: { flexDirection: 'column' },
  titleColumn: { flexShrink: 1 },
  dismissButton: { alignSelf: 'flex-start' },
});
