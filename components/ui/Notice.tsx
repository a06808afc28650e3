import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  /** An action below the text. */
  children?: ReactNode;
}

export function Notice({ icon, tone, title, message, children }: NoticeProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <View style={styles.textColumn}>
        <AppText variant="control" color={tone}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="detail">{message}</AppText>}
        {children !== undefined && <View style={styles.action}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  action: { marginTop: SPACING.xs },
  textColumn: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});
