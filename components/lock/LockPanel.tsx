import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';

/** Below this window height divided by the font scale, the icon would push the grid off screen. */
const MIN_HEIGHT_FOR_ICON = 640;

interface LockPanelProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** Centers a heading and a pattern input in the available height. */
export function LockPanel({ icon, title, children }: LockPanelProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        {!isCompact && <IconTile icon={icon} size="large" />}
        <AppText role="heading" variant={isCompact ? 'cardHeading' : 'title'} align="center">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  heading: { alignItems: 'center', gap: SPACING.sm },
});
