import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowContentProps {
  icon: IconName;
  title: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

/** The layout of a list row. `children` is the trailing accessory. */
export function RowContent({
  icon,
  title,
  description,
  value,
  isDestructive,
  children,
}: RowContentProps & { children?: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile icon={icon} tone={isDestructive ? 'destructive' : 'accent'} />}
      <View style={styles.textColumn}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={isDestructive ? 'destructive' : 'foreground'}>
            {title}
          </AppText>
          {value !== undefined && <AppText color="foregroundMuted">{value}</AppText>}
        </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 52 },
  textColumn: { flex: 1, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
