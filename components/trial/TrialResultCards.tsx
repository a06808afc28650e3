import { StyleSheet, View } from 'react-native';

import { FoodMeanBars } from '@/components/insights/foods/FoodMeanBars';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import type { FoodMeans } from '@/domain/insights/foodComparison';
import { DISCLAIMER, formatMean, POINTS_CAPTIONS } from '@/domain/insights/foodLabels';
import { TRIAL_ROUND_COUNT } from '@/domain/trial/foodTrial';
import {
  formatAdherence,
  formatRoundSummary,
  formatTrialRange,
  formatVerdict,
  TRIAL_CAUTION,
} from '@/domain/trial/trialLabels';
import type { EndedTrialOverview } from '@/domain/trial/trialOverview';
import { MIN_ON_PLAN_PERCENT, type TrialResult } from '@/domain/trial/trialResult';
import { useAppTheme } from '@/hooks/useAppTheme';

import { useDayFormatter } from './TrialLinks';

const CHART_HEIGHT = 112;
/** A mean of 0 still shows, unlike a block without a logged day. */
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 16;

function formatVerdictExplanation({ verdict, rounds, adherence }: TrialResult): string {
  switch (verdict) {
    case 'worse':
      return 'A difference this large is unlikely to be chance.';
    case 'noClearDifference':
      return 'A small or slow effect can go unseen in a test of this length.';
    case 'tooFewDays':
      return `A result needs ${Math.ceil((MIN_ON_PLAN_PERCENT * adherence.dayCount) / 100)} days logged and ticked as planned. Days that you fill in later still count.`;
    case 'stopped':
      return rounds.length === 0
        ? 'No round was finished, so there is nothing to compare.'
        : `You finished ${rounds.length} of ${TRIAL_ROUND_COUNT} rounds. Only a whole test can tell a difference from chance.`;
  }
}

function formatRound({ withFood, withoutFood }: FoodMeans, index: number): string {
  const formatSide = (mean: number | null) => (mean === null ? 'nothing logged' : formatMean(mean));
  return `Round ${index + 1}: ${formatSide(withFood)} with, ${formatSide(withoutFood)} without.`;
}

function RoundChart({ rounds }: { rounds: FoodMeans[] }) {
  const { colors } = useAppTheme();
  const maxMean = Math.max(
    1,
    ...rounds.flatMap(({ withFood, withoutFood }) => [withFood ?? 0, withoutFood ?? 0]),
  );

  function renderBar(mean: number | null, backgroundColor: string) {
    const height = mean === null ? 0 : Math.max((CHART_HEIGHT * mean) / maxMean, MIN_BAR_HEIGHT);
    return <View style={[styles.bar, { height, backgroundColor }]} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Symptom points a day. ${rounds.map(formatRound).join(' ')}`}
      style={styles.chart}
    >
      {Array.from({ length: TRIAL_ROUND_COUNT }, (_, index) => (
        <View key={index} style={styles.round}>
          <View style={styles.barPair}>
            {renderBar(rounds[index]?.withFood ?? null, colors.abnormalMark)}
            {renderBar(rounds[index]?.withoutFood ?? null, colors.chartBaseline)}
          </View>
          <AppText
            variant="caption"
            color="foregroundMuted"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {index + 1}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function TrialResultCards({ overview }: { overview: EndedTrialOverview }) {
  const { trial, result } = overview;
  const { verdict, lag, meanPoints, rounds, adherence } = result;
  const range = formatTrialRange(trial, useDayFormatter());
  const hasFigures = meanPoints.withFood !== null || meanPoints.withoutFood !== null;
  const hasEmptyBlock = rounds.some(
    (round) => round.withFood === null || round.withoutFood === null,
  );

  return (
    <>
      <Card label={verdict === 'stopped' ? range : `Result · ${range}`} style={styles.card}>
        <AppText role="heading" variant="heading">
          {formatVerdict(verdict, trial.tagId)}
        </AppText>
        <AppText color="foregroundMuted">{formatVerdictExplanation(result)}</AppText>
        {hasFigures && <FoodMeanBars caption={POINTS_CAPTIONS[lag]} means={meanPoints} />}
      </Card>
      {hasFigures && (
        <Card label="Round by round" style={styles.card}>
          <AppText variant="cardHeading">{formatRoundSummary(rounds)}</AppText>
          <RoundChart rounds={rounds} />
          <AppText variant="caption" color="foregroundMuted">
            Left bar: with the food. Right bar: without.
            {hasEmptyBlock && ' A missing bar means that nothing was logged.'}
            {`\n${formatAdherence(adherence)}.`}
            {trial.portion !== '' && `\nPortion: ${trial.portion}`}
          </AppText>
        </Card>
      )}
      <Card label="Keep in mind" style={styles.card}>
        <AppText>{TRIAL_CAUTION}</AppText>
      </Card>
      <AppText variant="caption" color="foregroundMuted" align="center">
        {DISCLAIMER}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  chart: { flexDirection: 'row', gap: SPACING.sm },
  round: { flex: 1, gap: SPACING.xs },
  barPair: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
    height: CHART_HEIGHT,
  },
  bar: { flex: 1, maxWidth: MAX_BAR_WIDTH, borderRadius: RADII.small / 2 },
});
