import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowContentProps {
  icon?: IconName;
  title: string;
  description?: string;
  value?: string;
  /** Shows `value` in the accent color, as a prompt such as "Choose". */
  isValuePrompt?: boolean;
  isDestructive?: boolean;
}

/** The layout of a list row. `children` is the trailing accessory. */
export function RowContent({
  icon,
  title,
  description,
  value,
  isValuePrompt,
  isDestructive,
  children,
}: RowContentProps & { children?: ReactNode }) {
  const isLargeText = useIsLargeText();
  const titleText = (
    <AppText variant="bodyStrong" color={isDestructive ? 'destructive' : 'foreground'}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.row}>
      {icon && !isLargeText && (
        <IconTile icon={icon} tone={isDestructive ? 'destructive' : 'accent'} />
      )}
      <View style={styles.textColumn}>
        {value === undefined ? (
          titleText
        ) : (
          <View style={styles.titleLine}>
            {titleText}
            <AppText
              variant={isValuePrompt ? 'bodyStrong' : 'body'}
              color={isValuePrompt ? 'accent' : 'foregroundMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALES.bodyStrong}
            >
              {value}
            </AppText>
          </View>
        )}
        {description !== undefined && (
          <AppText variant="caption" color="foregroundMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: ROW_HEIGHT },
  textColumn: { flex: 1, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
