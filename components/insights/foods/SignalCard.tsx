import { Fragment } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListCard';
import type { ColorToken } from '@/constants/colors';
import { FOOD_LAG_LABELS, formatExposure } from '@/domain/insights/foodLabels';
import type { FoodSignal } from '@/domain/insights/foodSignal';
import { formatAbnormalRate, formatAbnormalShare, type DayGroup } from '@/domain/insights/rates';

import { LabelledBar } from '../LabelledBar';

function GroupBar({ label, group, color }: { label: string; group: DayGroup; color: ColorToken }) {
  return (
    <LabelledBar
      label={`${label} · ${formatAbnormalShare(group)}`}
      value={formatAbnormalRate(group)}
      count={group.abnormalCount}
      totalCount={group.dayCount}
      color={color}
    />
  );
}

export function SignalCard({ signals }: { signals: FoodSignal[] }) {
  return (
    <Card label="Stands out · Past year">
      {signals.map(({ tagId, lag, withTag, withoutTag }, index) => (
        <Fragment key={tagId}>
          {index > 0 && <Divider />}
          <AppText variant="cardHeading">More abnormal days {formatExposure(tagId, lag)}</AppText>
          <GroupBar label={FOOD_LAG_LABELS[lag]} group={withTag} color="abnormalMark" />
          <GroupBar label="Without it" group={withoutTag} color="foregroundMuted" />
        </Fragment>
      ))}
    </Card>
  );
}
