import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyChart } from '@/components/insights/trends/DailyChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { formatMean } from '@/domain/insights/foodLabels';
import {
  listSymptomPairs,
  type MarkerComparison,
  type SideName,
} from '@/domain/insights/markerComparison';
import { computePercent, formatPercent } from '@/domain/insights/rates';
import { computeGroupPercent } from '@/domain/insights/stoolTypes';

import { SideBars, SideRates } from './SideBars';

const PERCENT_MAX = 100;

function Figure({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.figure}>
      <AppText role="heading" variant="control">
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface ShareFigureProps {
  title: string;
  getShare: (sideName: SideName) => { dayCount: number; baseDayCount: number };
}

function DayShareFigure({ title, getShare }: ShareFigureProps) {
  return (
    <Figure title={title}>
      <SideBars
        maxValue={PERCENT_MAX}
        getValue={(sideName) =>
          computePercent(getShare(sideName).dayCount, getShare(sideName).baseDayCount)
        }
        formatValue={(_, sideName) =>
          `${getShare(sideName).dayCount} of ${getShare(sideName).baseDayCount}`
        }
      />
    </Figure>
  );
}

function MovementFigures({ comparison }: { comparison: MarkerComparison }) {
  const { marker, before, after } = comparison;
  return (
    <Card label="Movements">
      <SideRates comparison={comparison} />
      <DailyChart dailyCounts={[...before.dailyCounts, ...after.dailyCounts]} markers={[marker]} />
      {(['hard', 'loose'] as const)
        .filter((group) => before.stoolGroups[group] + after.stoolGroups[group] > 0)
        .map((group) => (
          <Figure key={group} title={`Share that were ${group}`}>
            <SideBars
              maxValue={PERCENT_MAX}
              getValue={(sideName) => computeGroupPercent(comparison[sideName].stoolGroups, group)}
              formatValue={formatPercent}
            />
          </Figure>
        ))}
    </Card>
  );
}

/** Both sides of `comparison` must have enough logged days. */
export function ComparisonCards({ comparison }: { comparison: MarkerComparison }) {
  const symptomPairs = listSymptomPairs(comparison);
  return (
    <>
      <MovementFigures comparison={comparison} />
      <Card label="Your days">
        <DayShareFigure
          title="Abnormal days"
          getShare={(sideName) => {
            const { abnormalCount, dayCount } = comparison[sideName].loggedDays;
            return { dayCount: abnormalCount, baseDayCount: dayCount };
          }}
        />
        <Figure title="Symptom points a day">
          <SideBars
            getValue={(sideName) => comparison[sideName].meanPoints}
            formatValue={formatMean}
          />
        </Figure>
      </Card>
      {symptomPairs.length > 0 && (
        <Card label="Days with each symptom">
          {symptomPairs.map((pair) => (
            <DayShareFigure
              key={pair.before.id}
              title={pair.before.label}
              getShare={(sideName) => pair[sideName]}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.xs, marginTop: SPACING.xs },
});
