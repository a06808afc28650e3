import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useElapsedSec, useTimerPhase } from '@/components/timer/useTimer';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { formatElapsedTime } from '@/domain/timer';

interface ShortcutCardProps {
  icon: IconName;
  label: string;
  status?: string;
  href: Href;
}

function ShortcutCard({ icon, label, status, href }: ShortcutCardProps) {
  return (
    <Touchable
      aria-label={status ? `${label}, ${status}` : label}
      onPress={() => router.navigate(href)}
      style={styles.button}
    >
      <Card style={styles.card}>
        <Icon name={icon} size={22} color="accent" />
        <View style={styles.textColumn}>
          <AppText variant="bodyStrong">{label}</AppText>
          {status !== undefined && (
            <AppText variant="captionStrong" color="accent" hasTabularNumerals>
              {status}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const PHASE_LABELS = {
  running: 'Running',
  overdue: 'Running',
  stopped: 'Stopped',
  autoStopped: 'Stopped',
};

function TimerShortcut() {
  const phase = useTimerPhase();
  const elapsedSec = useElapsedSec();
  const status =
    phase === 'idle' ? undefined : `${PHASE_LABELS[phase]} · ${formatElapsedTime(elapsedSec)}`;
  return <ShortcutCard icon="timer-outline" label="Toilet timer" status={status} href="/timer" />;
}

export function Shortcuts() {
  return (
    <TwoColumnGrid>
      <ShortcutCard icon="create-outline" label="Detailed log" href="/entry/new" />
      <TimerShortcut />
    </TwoColumnGrid>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  textColumn: { flex: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.sm,
    paddingEnd: SPACING.sm,
  },
});
