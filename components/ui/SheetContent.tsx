import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';

import { PAGE_GUTTER, RADII, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { OverlayTitle } from './OverlayTitle';
import { useKeyboardHeight } from './SheetPanel';
import { StableHeightView } from './StableHeightView';
import { FormContent } from './TextField';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  dismissLabel: string;
  /** Buttons that stay below the scrolling `children` and above the keyboard. */
  footer?: ReactNode;
  /** Shown above `footer` without moving any button. */
  errorMessage?: string | null;
  /** While true, `children` ignore touches and typing. */
  isSaving?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** The content of a `Sheet`. Its header and footer stay in place, and the rest scrolls. */
export function SheetContent({
  title,
  subtitle,
  dismissLabel,
  footer,
  errorMessage,
  isSaving,
  onDismiss,
  children,
}: SheetContentProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const keyboardHeight = useKeyboardHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // iOS does not scroll to the focused input when the keyboard shortens its scroll view.
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (keyboardHeight > 0 && contentRef.current) {
      // The declared type omits null, which it returns while the keyboard closes.
      const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
      input?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(y + height + SPACING.xxl - layout.height, 0),
        }),
      );
    }
  }

  const heading = (
    <View style={styles.heading}>
      <OverlayTitle>{title}</OverlayTitle>
      {subtitle !== undefined && (
        <AppText color="foregroundMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {subtitle}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <View style={[styles.handle, { backgroundColor: colors.divider }]} />
      <View style={[styles.header, !isLargeText && styles.headerWithHeading]}>
        {!isLargeText && heading}
        <Button variant="text" label={dismissLabel} onPress={onDismiss} />
      </View>
      <StableHeightView isFrozen={Boolean(errorMessage)}>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedInput}
        >
          <FormContent ref={contentRef} isSaving={isSaving} style={styles.content}>
            {isLargeText && heading}
            {children}
          </FormContent>
        </ScrollView>
        {errorMessage ? (
          <View style={styles.error}>
            <ErrorNotice message={errorMessage} />
          </View>
        ) : null}
      </StableHeightView>
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_GUTTER,
  },
  headerWithHeading: {
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  heading: { flexShrink: 1, paddingTop: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: PAGE_GUTTER, paddingBottom: SPACING.lg },
  error: { paddingHorizontal: PAGE_GUTTER, paddingVertical: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
