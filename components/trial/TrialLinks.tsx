import { router } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';

import { FOOD_ICONS } from '@/components/diet/foodIcons';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { DayKey } from '@/domain/days';
import type { FoodTagId } from '@/domain/diet';
import { TRIAL_TAG_IDS, type FoodTrial } from '@/domain/trial/foodTrial';
import {
  formatProgress,
  formatTrialRange,
  formatTrialTitle,
  formatVerdict,
} from '@/domain/trial/trialLabels';
import type { TrialOverview } from '@/domain/trial/trialOverview';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { selectDataOnly } from '@/store/api';
import { useGetCurrentTrialQuery } from '@/store/trialApi';

export const TRIAL_ICON = 'flask-outline';

export function openTrial({ id }: FoodTrial) {
  router.navigate({ pathname: '/trial/[id]', params: { id } });
}

function openTrialForm(tagId?: FoodTagId) {
  router.navigate({ pathname: '/trial/new', params: { tagId } });
}

/** Returns a formatter of "Jan 9" that adds the year unless it is the current one. */
export function useDayFormatter(): (dayKey: DayKey) => string {
  const { formatAbsoluteDate } = useDateFormatter();
  return (dayKey) => formatAbsoluteDate(dayKey, 'short');
}

interface TestFoodButtonProps {
  tagId: FoodTagId;
  variant: 'text' | 'secondary';
  style?: StyleProp<ViewStyle>;
  /** If true, the button does not read the current trial again after a write. */
  isOnHiddenTab?: boolean;
  onNavigate?: () => void;
}

/** Opens the set-up, or the food's own trial while it is open. Renders nothing for alcohol. */
export function TestFoodButton({
  tagId,
  isOnHiddenTab,
  onNavigate,
  ...buttonProps
}: TestFoodButtonProps) {
  const { data: overview } = useGetCurrentTrialQuery(useTodayKey(), {
    skip: isOnHiddenTab,
    selectFromResult: selectDataOnly,
  });
  const trial =
    overview?.trial.tagId === tagId && overview.status !== 'ended' ? overview.trial : null;

  function handlePress() {
    onNavigate?.();
    if (trial) {
      openTrial(trial);
    } else {
      openTrialForm(tagId);
    }
  }

  if (!TRIAL_TAG_IDS.includes(tagId)) {
    return null;
  }
  const label = trial ? 'See your test' : 'Test this food';
  return <Button {...buttonProps} icon={TRIAL_ICON} label={label} onPress={handlePress} />;
}

function getHomeRowText(overview: TrialOverview, formatDay: (dayKey: DayKey) => string) {
  const trialTitle = formatTrialTitle(overview.trial.tagId);
  if (overview.status === 'ended') {
    return { title: `${trialTitle} · Your result is ready` };
  }
  const progress = formatProgress(overview, formatDay);
  if (overview.warningDayKey !== null) {
    return {
      title: `Consider stopping your ${trialTitle.toLowerCase()}`,
      description: `You logged a warning sign on ${formatDay(overview.warningDayKey)}.\n${progress}`,
    };
  }
  return { title: overview.status === 'running' ? progress : `${trialTitle} · ${progress}` };
}

export function TrialHomeRow({ overview }: { overview: TrialOverview }) {
  const formatDay = useDayFormatter();
  return (
    <ListCard>
      <ListRow
        icon={TRIAL_ICON}
        {...getHomeRowText(overview, formatDay)}
        onPress={() => openTrial(overview.trial)}
      />
    </ListCard>
  );
}

export function TrialList({ overviews }: { overviews: TrialOverview[] }) {
  const formatDay = useDayFormatter();

  function formatState(overview: TrialOverview) {
    const { trial } = overview;
    return overview.status === 'ended'
      ? `${formatVerdict(overview.result.verdict, trial.tagId)}\n${formatTrialRange(trial, formatDay)}`
      : formatProgress(overview, formatDay);
  }

  return (
    <ListCard label="Food tests">
      {overviews.every(({ status }) => status === 'ended') && (
        <ListRow
          icon={TRIAL_ICON}
          title="Test a food"
          description="Have it on some days and skip it on others, then compare."
          onPress={openTrialForm}
        />
      )}
      {overviews.map((overview) => (
        <ListRow
          key={overview.trial.id}
          icon={FOOD_ICONS[overview.trial.tagId]}
          title={formatTrialTitle(overview.trial.tagId)}
          description={formatState(overview)}
          onPress={() => openTrial(overview.trial)}
        />
      ))}
    </ListCard>
  );
}
