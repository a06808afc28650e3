import { StyleSheet, View } from 'react-native';

import { useQuickLog } from '@/components/entry/useEntrySaver';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TwoColumnGrid } from '@/components/ui/Grid';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { createNoPoopEntry, createNormalMovement } from '@/domain/entry';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface QuickLogCardProps {
  icon: IconName;
  title: string;
  caption: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function QuickLogCard({ icon, title, caption, isPrimary, onPress }: QuickLogCardProps) {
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

export function QuickLogButtons() {
  const { logEntry, replacementDialog } = useQuickLog();
  return (
    <>
      <TwoColumnGrid>
        <QuickLogCard
          isPrimary
          icon="checkmark-circle-outline"
          title="Normal"
          caption="Type 4, no symptoms"
          onPress={() => logEntry(createNormalMovement)}
        />
        <QuickLogCard
          icon="remove-circle-outline"
          title="No poop today"
          caption="Mark the day"
          onPress={() => logEntry(createNoPoopEntry)}
        />
      </TwoColumnGrid>
      {replacementDialog && <ConfirmDialog {...replacementDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
