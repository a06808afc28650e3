import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { HEADER_HEIGHT, PAGE_GUTTER, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useCloseScreen } from '@/hooks/useScreen';

/** `onBack` replaces closing the screen, for a form with steps or unsaved text. */
export function StackHeader({ title, onBack }: { title: string; onBack?: () => void }) {
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? closeScreen} />
      <AppText
        role="heading"
        variant={isLargeText ? 'bodyStrong' : 'heading'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: HEADER_HEIGHT,
    paddingStart: SPACING.xs,
    paddingEnd: PAGE_GUTTER,
    paddingVertical: SPACING.sm,
  },
});
