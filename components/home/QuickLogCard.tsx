import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface QuickLogCardProps {
  icon: IconName;
  title: string;
  caption: string;
  isPrimary?: boolean;
  onPress: () => void;
}

export function QuickLogCard({ icon, title, caption, isPrimary, onPress }: QuickLogCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={title} accessibilityHint={caption} onPress={onPress} style={styles.fill}>
      <Card isAccented={isPrimary} style={styles.fill}>
        {!isLargeText && (
          <IconTile icon={icon} tone={isPrimary ? 'onAccent' : 'noPoop'} size="large" />
        )}
        <View>
          <AppText variant="cardHeading" color={isPrimary ? 'onAccent' : 'foreground'}>
            {title}
          </AppText>
          <AppText variant="caption" color={isPrimary ? 'onAccent' : 'foregroundMuted'}>
            {caption}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
