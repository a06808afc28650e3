import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ErrorText } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { DAYS_PER_WEEK, type DayKey } from '@/domain/days';
import { FOOD_TAG_LABELS, type FoodTagId } from '@/domain/diet';
import { getDayKey, getLocalNoon } from '@/domain/timestamps';
import {
  BLOCK_DAY_COUNTS,
  countTrialDays,
  getResultDayKey,
  MAX_PORTION_LENGTH,
  TRIAL_TAG_IDS,
  type BlockDayCount,
} from '@/domain/trial/foodTrial';
import { findStartDayError, type TrialDraft } from '@/domain/trial/trialDraft';
import { useTodayKey } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { useDayFormatter } from './TrialLinks';

const LENGTH_CAPTIONS: Record<BlockDayCount, string> = {
  3: 'Three days at a time. More likely to give a clear result.',
  2: 'Two days at a time. Quicker, but it can miss a slow effect.',
};

const EXCLUSIONS = [
  'You may be allergic to this food',
  'You are pregnant',
  'You are under 18',
  'You have, or have had, an eating disorder',
  'You have bleeding or unexplained weight loss',
];

interface SetupStepProps {
  draft: TrialDraft;
  onChange: (draft: TrialDraft) => void;
}

export function SetupStep({ draft, onChange }: SetupStepProps) {
  const todayKey = useTodayKey();
  const formatDay = useDayFormatter();
  const { blockDayCount } = draft;
  const startDayKey = draft.startDayKey ?? todayKey;
  const startDayError = findStartDayError(draft, todayKey);

  function changeStartDay(dayKey: DayKey) {
    onChange({ ...draft, startDayKey: dayKey === todayKey ? null : dayKey });
  }

  return (
    <View style={styles.fields}>
      <AppText color="foregroundMuted">
        Fennel picks days at random to have a food or skip it. You log as usual, and at the end it
        compares the two.
      </AppText>
      <Section label="Food">
        <ChipGroup role="radiogroup" aria-label="Food">
          {TRIAL_TAG_IDS.map((tagId) => (
            <ChoiceChip
              key={tagId}
              role="radio"
              label={FOOD_TAG_LABELS[tagId]}
              isSelected={tagId === draft.tagId}
              onPress={() => onChange({ ...draft, tagId })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section label="Length">
        <SegmentedControl
          label="Length"
          values={BLOCK_DAY_COUNTS}
          selectedValue={blockDayCount}
          getLabel={(value) => `${countTrialDays({ blockDayCount: value }) / DAYS_PER_WEEK} weeks`}
          onChange={(value) => onChange({ ...draft, blockDayCount: value })}
        />
        <AppText variant="caption" color="foregroundMuted">
          {LENGTH_CAPTIONS[blockDayCount]}
        </AppText>
      </Section>
      <View style={styles.startDay}>
        <ListCard>
          <DateTimeRow
            mode="date"
            label="Start"
            value={getLocalNoon(startDayKey)}
            formattedValue={startDayKey === todayKey ? 'Today' : formatDay(startDayKey)}
            onChange={(value) => changeStartDay(getDayKey(value))}
          />
        </ListCard>
        {startDayError === null ? (
          <AppText variant="caption" color="foregroundMuted">
            The result is ready on {formatDay(getResultDayKey({ startDayKey, blockDayCount }))}.
          </AppText>
        ) : (
          <ErrorText message={startDayError} />
        )}
      </View>
      <TextField
        label="Usual portion (optional)"
        placeholder="One glass"
        value={draft.portion}
        maxCharacterCount={MAX_PORTION_LENGTH}
        returnKeyType="done"
        onChangeText={(portion) => onChange({ ...draft, portion })}
      />
    </View>
  );
}

interface SafetyStepProps {
  tagId: FoodTagId;
  isConfirmed: boolean;
  onConfirmedChange: (isConfirmed: boolean) => void;
}

export function SafetyStep({ tagId, isConfirmed, onConfirmedChange }: SafetyStepProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Card label="Before you start">
        <AppText role="heading" variant="cardHeading">
          Don’t do this test if…
        </AppText>
        {EXCLUSIONS.map((exclusion) => (
          <View key={exclusion} style={styles.exclusion}>
            {!isLargeText && <Icon name="close-circle-outline" color="abnormal" />}
            <AppText variant={isLargeText ? 'detail' : 'body'}>{exclusion}</AppText>
          </View>
        ))}
        <AppText variant="detail" color="foregroundMuted">
          Talk to a doctor or dietitian instead. You can stop the test at any time.
        </AppText>
      </Card>
      {tagId === 'gluten-wheat' && (
        <Notice
          icon="medkit-outline"
          tone="abnormal"
          title="Ask a doctor about coeliac testing first"
          message="Cutting out gluten can hide coeliac disease from the tests for it."
        />
      )}
      <ListCard>
        <SwitchRow
          title="None of these apply to me"
          isOn={isConfirmed}
          onChange={onConfirmedChange}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  startDay: { gap: SPACING.sm },
  exclusion: { flexDirection: 'row', gap: SPACING.sm },
});
