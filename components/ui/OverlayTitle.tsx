import { useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';

import { AppText } from './AppText';

/** Screen readers ignore a focus request for a view that is still transparent or off screen. */
const FOCUS_DELAY_MS = 400;

/** The heading of a sheet or dialog. It takes the screen reader's focus once it is visible. */
export function OverlayTitle({ children }: { children: string }) {
  const { accessibility } = useServices();
  const isLargeText = useIsLargeText();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (textRef.current) {
        accessibility.moveFocus(textRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [accessibility, children]);

  return (
    <AppText ref={textRef} role="heading" variant={isLargeText ? 'cardHeading' : 'heading'}>
      {children}
    </AppText>
  );
}
