import { useEffect, useRef, useState } from 'react';

import { DiscardDialog } from './ConfirmDialog';
import { Overlay } from './Overlay';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetPanel, SLIDE_DURATION_MS } from './SheetPanel';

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
  // The second tap of a double tap lands on the scrim, so the scrim is inert during the slide-in.
  const hasOpenedRef = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => (hasOpenedRef.current = true), SLIDE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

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

  return (
    <>
      <Overlay
        label={contentProps.title}
        onDismiss={requestDismissal}
        onScrimPress={handleScrimPress}
      >
        <SheetPanel closesOnSwipe={!hasUnsavedChanges} onSwipeDown={requestDismissal}>
          <SheetContent
            {...contentProps}
            onDismiss={confirmsDismissButton ? requestDismissal : onDismiss}
          />
        </SheetPanel>
      </Overlay>
      {isConfirming && (
        <DiscardDialog
          title="Discard your changes?"
          message="They have not been saved."
          onConfirm={onDismiss}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
