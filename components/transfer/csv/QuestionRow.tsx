import { useState } from 'react';

import { BristolPictogram } from '@/components/entry/BristolPictogram';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { FOOD_TAG_IDS, FOOD_TAG_LABELS, formatTagList, toggleTag } from '@/domain/diet';
import { BLOOD_AMOUNTS, BRISTOL_TYPES, STOOL_COLOR_LABELS, STOOL_COLORS } from '@/domain/entry';
import { BLOOD_AMOUNT_LABELS, BRISTOL_LABELS, SEVERITY_LABELS } from '@/domain/entryLabels';
import { formatCount } from '@/domain/text';
import { NO_POOP, parseFood, splitFoods, type Scale } from '@/domain/transfer/csv/cellValues';
import type { DateOrder } from '@/domain/transfer/csv/dateText';
import { FIELD_LABELS } from '@/domain/transfer/csv/fields';
import type { ValueField } from '@/domain/transfer/csv/rowAnalysis';
import { isGradedField, EXCLUDED_VALUE, type Question } from '@/domain/transfer/csv/valueMapping';
import { quoteValue } from '@/domain/transfer/invalidFile';
import { useDateFormatter } from '@/hooks/useDevice';

import { ChoiceRow, type Choice } from './ChoiceRow';

type ValueQuestion = Extract<Question, { kind: 'value' }>;

const PICTOGRAM_WIDTH = 36;
const UNTAGGED_FOOD_LABEL = 'Day’s note';
const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

const EMPTY_DATE_CHOICES = [
  { value: 'yes', label: 'The date above', description: 'I wrote each date only once.' },
  { value: 'no', label: 'Leave out', description: 'These rows are not imported.' },
];
const SCALE_CHOICES: Choice<Scale>[] = [
  { value: '0-3', label: '0 to 3', description: '1 is mild, 2 moderate and 3 severe.' },
  {
    value: '0-10',
    label: '0 to 10',
    description: '1 to 3 is mild, 4 to 6 moderate and 7 to 10 severe.',
  },
  { value: 'other', label: 'Another scale', description: 'You say what each number means.' },
];
const FOOD_LIST_CHOICES = [
  {
    value: 'yes',
    label: 'Complete',
    description: 'A food that a day doesn’t list counts as not eaten in Insights.',
  },
  {
    value: 'no',
    label: 'Only some foods',
    description: 'They go into the day’s note, and Insights doesn’t count them.',
  },
];

function listMeaningChoices(field: ValueField): Choice<string>[] {
  if (field === 'bristol') {
    const typeChoices = BRISTOL_TYPES.map((bristol) => ({
      value: String(bristol),
      label: `Type ${bristol}`,
      description: BRISTOL_LABELS[bristol],
      picture: <BristolPictogram bristol={bristol} width={PICTOGRAM_WIDTH} />,
    }));
    return [...typeChoices, { value: String(NO_POOP), label: 'No poop' }];
  }
  if (field === 'color') {
    return STOOL_COLORS.map((value) => ({ value, label: STOOL_COLOR_LABELS[value] }));
  }
  if (field === 'bloodAmount') {
    return BLOOD_AMOUNTS.map((value) => ({ value, label: BLOOD_AMOUNT_LABELS[value] }));
  }
  const labels = isGradedField(field) ? Object.values(SEVERITY_LABELS) : ['Yes', 'No'];
  return labels.map((label) => ({ value: label, label }));
}

function describeValue({ field, rowCount }: ValueQuestion): string {
  return `${FIELD_LABELS[field]} · ${formatCount(rowCount, 'row')}`;
}

interface QuestionProps<Subject> {
  question: Subject;
  onAnswer: (answer: string) => void;
}

/** A food can have several tags, so its sheet stays open until "Done". */
function FoodRow({ question, onAnswer }: QuestionProps<ValueQuestion>) {
  const [isOpen, setIsOpen] = useState(false);
  const tags = splitFoods(question.answer ?? EXCLUDED_VALUE).flatMap(
    (name) => parseFood(name) ?? [],
  );
  return (
    <>
      <ListRow
        title={quoteValue(question.text)}
        description={formatCount(question.rowCount, 'row')}
        value={formatTagList(tags) || UNTAGGED_FOOD_LABEL}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={`What does ${quoteValue(question.text)} count as?`}
          subtitle="Tick all that fit. With none, it goes into the day’s note."
          dismissLabel="Done"
          onDismiss={() => setIsOpen(false)}
        >
          <ChipGroup>
            {FOOD_TAG_IDS.map((tagId) => (
              <ChoiceChip
                key={tagId}
                label={FOOD_TAG_LABELS[tagId]}
                isSelected={tags.includes(tagId)}
                onPress={() => onAnswer(toggleTag(tags, tagId).join(';'))}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}

export function QuestionRow({ question, onAnswer }: QuestionProps<Question>) {
  const { formatDate } = useDateFormatter();
  const answerProps = { selectedValue: question.answer, onSelect: onAnswer };

  switch (question.kind) {
    case 'dateOrder':
      return (
        <ChoiceRow
          {...answerProps}
          title="Date order"
          description={question.options[0]?.exampleText}
          question="Which comes first?"
          hint="This applies to the whole file."
          choices={question.options.map(({ order, exampleText, exampleDayKey }) => ({
            value: order,
            label: DATE_ORDER_LABELS[order],
            description: `${exampleText} is ${formatDate(exampleDayKey, 'shortWithYear')}`,
          }))}
        />
      );
    case 'emptyDates':
      return (
        <ChoiceRow
          {...answerProps}
          title="An empty date"
          description={formatCount(question.rowCount, 'row')}
          question="What does an empty date mean?"
          choices={EMPTY_DATE_CHOICES}
        />
      );
    case 'scale':
      return (
        <ChoiceRow<string>
          {...answerProps}
          title={`${FIELD_LABELS[question.field]} scale`}
          question={`How did you rate ${FIELD_LABELS[question.field].toLowerCase()}?`}
          choices={SCALE_CHOICES}
        />
      );
    case 'foodList':
      return (
        <ChoiceRow
          {...answerProps}
          title="Your food lists"
          description="Do they name all you ate and drank?"
          question="How complete are your food lists?"
          choices={FOOD_LIST_CHOICES}
        />
      );
    case 'value': {
      if (question.field === 'tags') {
        return <FoodRow question={question} onAnswer={onAnswer} />;
      }
      const description =
        question.field === 'bristol'
          ? 'These rows are not imported.'
          : 'The rest of each row is imported.';
      return (
        <ChoiceRow
          {...answerProps}
          title={quoteValue(question.text)}
          description={describeValue(question)}
          question={`What does ${quoteValue(question.text)} mean?`}
          hint={describeValue(question)}
          choices={[
            ...listMeaningChoices(question.field),
            { value: EXCLUDED_VALUE, label: 'Leave out', description },
          ]}
        />
      );
    }
  }
}
