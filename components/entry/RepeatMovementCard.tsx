import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { BristolType } from '@/domain/entry';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BristolTile } from './BristolTile';

const TITLE = 'Same as last time';

interface RepeatMovementCardProps {
  bristol: BristolType;
  /** Lists everything that a press copies. */
  summary: string;
  icon: IconName;
  onPress: () => void;
}

export function RepeatMovementCard({ bristol, summary, icon, onPress }: RepeatMovementCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={`${TITLE}: ${summary}`} onPress={onPress}>
      <Card style={styles.card}>
        {!isLargeText && <BristolTile bristol={bristol} />}
        <View style={styles.textColumn}>
          <AppText variant="bodyStrong">{TITLE}</AppText>
          <AppText variant="caption" color="foregroundMuted">
            {summary}
          </AppText>
        </View>
        {!isLargeText && <Icon name={icon} size={28} color="accent" />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  textColumn: { flex: 1 },
});
