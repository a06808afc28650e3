import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SPACING } from '@/constants/layout';
import { formatDuration } from '@/domain/duration';
import { formatElapsedTime } from '@/domain/timer';
import { SECONDS_PER_MINUTE } from '@/domain/timestamps';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectSettings } from '@/store/settingsApi';
import { selectTimerSession } from '@/store/timer/timerSlice';

import { useElapsedSec } from './useTimer';

/** Keeps the 60-point digits inside the ring. */
const MAX_TIMER_FONT_SCALE = 1.1;

export function TimerCounter() {
  const { formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const session = useAppSelector(selectTimerSession);
  const thresholdSec = useAppSelector(selectSettings).timerThresholdMin * SECONDS_PER_MINUTE;
  const elapsedSec = useElapsedSec();

  return (
    <View style={styles.container}>
      <ProgressRing
        size={272}
        progress={Math.min(elapsedSec / thresholdSec, 1)}
        color={elapsedSec < thresholdSec ? 'accent' : 'abnormalMark'}
      >
        <AppText
          role="timer"
          aria-label={formatDuration(elapsedSec)}
          variant={isLargeText ? 'heading' : 'timer'}
          maxFontSizeMultiplier={isLargeText ? undefined : MAX_TIMER_FONT_SCALE}
          hasTabularNumerals
        >
          {formatElapsedTime(elapsedSec)}
        </AppText>
        <AppText variant={isLargeText ? 'caption' : 'body'} color="foregroundMuted" align="center">
          {session ? `Started at ${formatTime(session.startedAt)}` : 'Ready when you are'}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
});
