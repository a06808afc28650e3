import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/textStyles';
import { formatDuration } from '@/domain/duration';
import { formatElapsedTime } from '@/domain/timer';
import { getDayKey, SECONDS_PER_MINUTE, type Timestamp } from '@/domain/timestamps';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectSettings } from '@/store/settingsApi';
import { selectTimerSession } from '@/store/timerApi';

import { useElapsedSec } from './useTimer';

const RING_SIZES = { regular: 272, compact: 184 };
/** In a shorter window, the regular ring would push a notice out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 640;
/** Keeps the digits inside the compact ring. */
const MAX_COMPACT_FONT_SCALE = 1.5;

function StartCaption() {
  const { formatTime, formatDate } = useDateFormatter();
  const todayKey = useTodayKey();
  const session = useAppSelector(selectTimerSession);

  function formatStart(startedAt: Timestamp) {
    const dayKey = getDayKey(startedAt);
    const time = formatTime(startedAt);
    return dayKey === todayKey
      ? `Started at ${time}`
      : `Started ${formatDate(dayKey, 'short')} at ${time}`;
  }

  return (
    <AppText color="foregroundMuted" align="center">
      {session ? formatStart(session.startedAt) : 'Ready when you are'}
    </AppText>
  );
}

export function TimerCounter() {
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT || isLargeText;
  const thresholdSec = useAppSelector(selectSettings).timerThresholdMin * SECONDS_PER_MINUTE;
  const elapsedSec = useElapsedSec();

  return (
    <View style={styles.container}>
      <ProgressRing
        size={isCompact ? RING_SIZES.compact : RING_SIZES.regular}
        progress={Math.min(elapsedSec / thresholdSec, 1)}
        color={elapsedSec < thresholdSec ? 'accent' : 'abnormalMark'}
      >
        <AppText
          role="timer"
          aria-label={formatDuration(elapsedSec)}
          variant={isCompact ? 'title' : 'timer'}
          maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALES.timer}
          hasTabularNumerals
        >
          {formatElapsedTime(elapsedSec)}
        </AppText>
        {!isCompact && <StartCaption />}
      </ProgressRing>
      {isCompact && <StartCaption />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
