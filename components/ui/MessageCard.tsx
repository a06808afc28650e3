import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** The layout of empty, first-run, result and error states. */
export function MessageCard({ icon, tone, title, message, children }: MessageCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={styles.content}>
        <IconTile icon={icon} tone={tone} size="large" />
        {title !== undefined && (
          <AppText role="heading" variant="cardHeading" align="center">
            {title}
          </AppText>
        )}
        <AppText variant={isLargeText ? 'detail' : 'body'} color="foregroundMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
});
