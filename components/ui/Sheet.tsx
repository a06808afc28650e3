import BottomSheet from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ConfirmDialog } from './ConfirmDialog';
import { Overlay } from './Overlay';
import { SheetContent, type SheetContentProps } from './SheetContent';

const SLIDE_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };
/** Exceeds a scroll view's touch slop, so content that overflows scrolls instead of dragging. */
const DRAG_THRESHOLD = 16;

interface SheetProps extends SheetContentProps {
  /** If true, a tap outside, a swipe down and Back ask before they call `onDismiss`. */
  hasUnsavedChanges?: boolean;
  /** If true, the header's dismiss button asks about unsaved changes too. */
  confirmsDismissButton?: boolean;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  hasUnsavedChanges,
  confirmsDismissButton,
  onDismiss,
  ...contentProps
}: SheetProps) {
  const { colors } = useAppTheme();
  const sheetRef = useRef<BottomSheet>(null);
  // The second tap of a double tap lands on the scrim, so the scrim is inert during the slide-in.
  const hasOpenedRef = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestDismissal() {
    if (hasUnsavedChanges) {
      setIsConfirming(true);
    } else {
      onDismiss();
    }
  }

  function handleScrimPress() {
    if (hasOpenedRef.current) {
      requestDismissal();
    }
  }

  function keepEditing() {
    setIsConfirming(false);
    sheetRef.current?.expand();
  }

  return (
    <>
      <Overlay
        label={contentProps.title}
        onDismiss={requestDismissal}
        onScrimPress={handleScrimPress}
      >
        <BottomSheet
          ref={sheetRef}
          // The default container, background and handle announce themselves as sliders.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          animationConfigs={SLIDE_ANIMATION}
          activeOffsetY={DRAG_THRESHOLD}
          enablePanDownToClose
          onChange={() => {
            hasOpenedRef.current = true;
          }}
          onClose={requestDismissal}
          style={[styles.surface, { backgroundColor: colors.surface }]}
        >
          <SheetContent
            {...contentProps}
            onDismiss={confirmsDismissButton ? requestDismissal : onDismiss}
          />
        </BottomSheet>
      </Overlay>
      {isConfirming && (
        <ConfirmDialog
          title="Discard your changes?"
          message="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onDismiss}
          onCancel={keepEditing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
});
