import { StyleSheet, View } from 'react-native';

import { FOOD_ICONS } from '@/components/diet/foodIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { DAYS_PER_WEEK, listCalendarDayKeys, type DayKey } from '@/domain/days';
import { getDayOfMonth } from '@/domain/history/calendar';
import {
  countTrialDays,
  getPlannedRange,
  getResultDayKey,
  isFoodDay,
} from '@/domain/trial/foodTrial';
import {
  formatAdherence,
  formatInstruction,
  formatProgress,
  formatTrialRange,
} from '@/domain/trial/trialLabels';
import { getDayNumber, type OpenTrialOverview } from '@/domain/trial/trialOverview';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDevice';

import { useDayFormatter } from './TrialLinks';

const RING_SIZE = 148;
/** Keeps the text inside the ring and the tiles. The same facts stand below them at full size. */
const MAX_FIXED_FONT_SCALE = 1.15;
const TILE_GAP = SPACING.xs;
const TODAY_BORDER_WIDTH = 2;

interface TodayText {
  ringTitle: string;
  ringCaption: string;
  heading: string;
  message: string;
}

function getTodayText(
  overview: OpenTrialOverview,
  formatDay: (dayKey: DayKey) => string,
): TodayText {
  const { status, trial, todayKey } = overview;
  const dayCount = countTrialDays(trial);
  switch (status) {
    case 'scheduled':
      return {
        ringTitle: String(dayCount),
        ringCaption: 'days',
        heading: formatProgress(overview, formatDay),
        message: `${formatInstruction(trial, trial.startDayKey)} on the first day. Eat as usual until then.`,
      };
    case 'running': {
      const hasPortion = trial.portion !== '' && isFoodDay(trial, todayKey);
      return {
        ringTitle: `Day ${getDayNumber(overview)}`,
        ringCaption: `of ${dayCount}`,
        heading: `${formatInstruction(trial, todayKey)} today`,
        message: `${hasPortion ? `${trial.portion}\n` : ''}Eat as usual otherwise.`,
      };
    }
    case 'waiting':
      return {
        ringTitle: 'Done',
        ringCaption: `${dayCount} days`,
        heading: formatProgress(overview, formatDay),
        message: 'Eat as you like. Today’s entries still count, and your result comes tomorrow.',
      };
  }
}

function TodayCard({ overview }: { overview: OpenTrialOverview }) {
  const text = getTodayText(overview, useDayFormatter());
  const progress = getDayNumber(overview) / countTrialDays(overview.trial);
  return (
    <Card style={styles.todayCard}>
      <ProgressRing size={RING_SIZE} progress={Math.min(Math.max(progress, 0), 1)} color="accent">
        <View accessible role="img" aria-label={`${text.ringTitle} ${text.ringCaption}`}>
          <AppText variant="title" align="center" maxFontSizeMultiplier={1}>
            {text.ringTitle}
          </AppText>
          <AppText
            variant="caption"
            color="foregroundMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {text.ringCaption}
          </AppText>
        </View>
      </ProgressRing>
      <AppText role="heading" variant="heading" align="center">
        {text.heading}
      </AppText>
      <AppText color="foregroundMuted" align="center">
        {text.message}
      </AppText>
    </Card>
  );
}

function PlanTile({ overview, dayKey }: { overview: OpenTrialOverview; dayKey: DayKey }) {
  const { trial, todayKey } = overview;
  const { colors } = useAppTheme();
  const { formatRelativeDate } = useDateFormatter();
  const hasFood = isFoodDay(trial, dayKey);
  const backgroundColor = hasFood ? colors.accentTint : colors.surfaceInset;
  const borderColor = dayKey === todayKey ? colors.foreground : backgroundColor;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatRelativeDate(dayKey, 'full')}: ${formatInstruction(trial, dayKey)}`}
      style={[styles.tile, { backgroundColor, borderColor }]}
    >
      <AppText
        variant="captionStrong"
        color={hasFood ? 'accent' : 'foregroundMuted'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {getDayOfMonth(dayKey)}
      </AppText>
      {hasFood && <Icon name={FOOD_ICONS[trial.tagId]} size={16} color="accent" />}
    </View>
  );
}

function PlanCard({ overview }: { overview: OpenTrialOverview }) {
  const { trial, adherence } = overview;
  const { formatDate } = useDateFormatter();
  const formatDay = useDayFormatter();
  const dayKeys = listCalendarDayKeys(getPlannedRange(trial));
  return (
    <Card label="Your plan">
      <View style={styles.calendar}>
        <Grid aria-hidden columnCount={DAYS_PER_WEEK} columnGap={TILE_GAP}>
          {dayKeys.slice(0, DAYS_PER_WEEK).map((dayKey) => (
            <AppText
              key={dayKey}
              variant="caption"
              color="foregroundMuted"
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {formatDate(dayKey, 'weekdayInitial')}
            </AppText>
          ))}
        </Grid>
        <Grid columnCount={DAYS_PER_WEEK} columnGap={TILE_GAP}>
          {dayKeys.map((dayKey) => (
            <PlanTile key={dayKey} overview={overview} dayKey={dayKey} />
          ))}
        </Grid>
      </View>
      <View>
        <AppText variant="bodyStrong">
          {adherence.dayCount > 0 ? formatAdherence(adherence) : formatTrialRange(trial, formatDay)}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          Log each day and tick its foods as usual. The result is ready on{' '}
          {formatDay(getResultDayKey(trial))}.
        </AppText>
      </View>
    </Card>
  );
}

export function TrialProgress({ overview }: { overview: OpenTrialOverview }) {
  const formatDay = useDayFormatter();
  return (
    <>
      {overview.warningDayKey !== null && (
        <Notice
          icon="medkit-outline"
          tone="abnormal"
          title="Consider stopping this test"
          message={`You logged a warning sign on ${formatDay(overview.warningDayKey)}: blood, an unusual color or severe pain. Talk to a doctor before you go on.`}
        />
      )}
      <TodayCard overview={overview} />
      <PlanCard overview={overview} />
    </>
  );
}

const styles = StyleSheet.create({
  todayCard: { alignItems: 'center', gap: SPACING.sm },
  calendar: { gap: TILE_GAP },
  tile: {
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderWidth: TODAY_BORDER_WIDTH,
    borderRadius: RADII.control,
  },
});
