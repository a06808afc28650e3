import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';

interface TabHeaderProps {
  title: string;
  caption?: string;
  /** The trailing control. */
  children?: ReactNode;
}

export function TabHeader({ title, caption, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleColumn}>
        {caption !== undefined && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            color="foregroundMuted"
          >
            {caption}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: ROW_HEIGHT,
  },
  titleColumn: { flexShrink: 1 },
});
