import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** Keeps a long word on one line beside a switch, and the description smaller than the title. */
const MAX_DESCRIPTION_FONT_SCALE = 3;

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
  // Beside two lines of text, the value is centered vertically to align with the accessory.
  const isValueCentered = Boolean(children) && description !== undefined && !isLargeText;
  const valueText = value !== undefined && (
    <AppText
      variant={isValuePrompt ? 'bodyStrong' : 'body'}
      color={isValuePrompt ? 'accent' : 'foregroundMuted'}
      align={isValueCentered ? 'right' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES.bodyStrong}
      style={isValueCentered && styles.centeredValue}
    >
      {value}
    </AppText>
  );
  return (
    <View style={styles.row}>
      {icon && !isLargeText && (
        <IconTile icon={icon} tone={isDestructive ? 'destructive' : 'accent'} />
      )}
      <View style={styles.textColumn}>
        {valueText && !isValueCentered ? (
          <View style={styles.titleLine}>
            {titleText}
            {valueText}
          </View>
        ) : (
          titleText
        )}
        {description !== undefined && (
          <AppText
            variant="caption"
            color="foregroundMuted"
            maxFontSizeMultiplier={MAX_DESCRIPTION_FONT_SCALE}
          >
            {description}
          </AppText>
        )}
      </View>
      {isValueCentered && valueText}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: ROW_HEIGHT },
  textColumn: { flex: 1, paddingVertical: SPACING.md },
  centeredValue: { maxWidth: '45%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
