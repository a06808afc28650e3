import { View } from 'react-native';

import { GuardedButton, ImportScreen, usePagedItems } from '@/components/transfer/ImportScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/Section';
import { formatCount } from '@/domain/text';
import type { DifferingDay, Resolution } from '@/domain/transfer/csv/comparison';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { setImportStep, type CsvPreviewStep } from '@/store/transfer/importSlice';

import { ChoiceList, type Choice } from './ChoiceRow';
import { DayContent } from './DayContent';

const DAYS_PER_PAGE = 5;

export const RESOLUTION_CHOICES: Choice<Resolution>[] = [
  {
    value: 'useFile',
    label: 'Use the file for these days',
    description: 'Its rows and foods replace what your diary has.',
  },
  {
    value: 'addNew',
    label: 'Add only what is new',
    description: 'Your entries stay as they are, and the file’s other rows join them.',
  },
  { value: 'skip', label: 'Skip these days', description: 'They stay exactly as they are.' },
];

function DifferingDayCard({ diary, file }: DifferingDay) {
  const { formatDate } = useDateFormatter();
  return (
    <Card>
      <AppText role="heading" variant="cardHeading">
        {formatDate(file.dayKey, 'fullWithYear')}
      </AppText>
      <View>
        <SectionLabel>In your diary</SectionLabel>
        <DayContent day={diary} />
      </View>
      <Divider />
      <View>
        <SectionLabel>In the file</SectionLabel>
        <DayContent day={file} />
      </View>
    </Card>
  );
}

export function DifferingDaysPage({ step }: { step: CsvPreviewStep }) {
  const dispatch = useAppDispatch();
  const { differingDays } = step.preview;
  const { visibleItems, moreButton } = usePagedItems(
    differingDays,
    DAYS_PER_PAGE,
    'Show more days',
  );
  const { removedCount } = step.preview.summaries.useFile.entries;
  const choices = RESOLUTION_CHOICES.map((choice) =>
    choice.value === 'useFile' && removedCount > 0
      ? {
          ...choice,
          description: `${choice.description} That removes ${formatCount(removedCount, 'entry', 'entries')}.`,
        }
      : choice,
  );
  const footer = (
    <GuardedButton
      label="Continue"
      disabledReason={step.resolution === null && 'Choose one of the three'}
      onPress={() => dispatch(setImportStep({ ...step, page: 'summary' }))}
    />
  );
  return (
    <ImportScreen title="Days that differ" footer={footer}>
      <AppText color="foregroundMuted">
        The file and your diary disagree about {formatCount(differingDays.length, 'day')}. What
        should Fennel do?
      </AppText>
      <ChoiceList
        label="Days that differ"
        choices={choices}
        isSelected={(resolution) => resolution === step.resolution}
        onSelect={(resolution) => dispatch(setImportStep({ ...step, resolution }))}
      />
      {visibleItems.map((day) => (
        <DifferingDayCard key={day.file.dayKey} {...day} />
      ))}
      {moreButton}
    </ImportScreen>
  );
}
