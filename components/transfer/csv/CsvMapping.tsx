import { GuardedButton, ImportScreen, usePagedItems } from '@/components/transfer/ImportScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/domain/text';
import { hasRequiredColumns } from '@/domain/transfer/csv/columnMapping';
import { listDraftQuestions } from '@/domain/transfer/csv/csvDraft';
import {
  isOpenQuestion,
  EXCLUDED_VALUE,
  type Answers,
  type Question,
} from '@/domain/transfer/csv/valueMapping';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAnnouncement } from '@/hooks/useServices';
import {
  answerQuestions,
  changeColumnMapping,
  previewCsvDraft,
} from '@/store/transfer/importReadThunks';
import { selectImportFileName, type MappingStep } from '@/store/transfer/importSlice';

import { ColumnsCard } from './ColumnsCard';
import { QuestionRow } from './QuestionRow';

const QUESTIONS_PER_PAGE = 20;
/** Up to this many open values, answering each is quick enough. */
const BULK_ACTION_THRESHOLD = 5;

interface QuestionsCardProps {
  label: string;
  questions: Question[];
  onAnswer: (answers: Answers) => void;
}

function QuestionsCard({ label, questions, onAnswer }: QuestionsCardProps) {
  const { visibleItems, moreButton } = usePagedItems(questions, QUESTIONS_PER_PAGE, 'Show more');
  const openValues = questions.filter(
    (question) => question.kind === 'value' && isOpenQuestion(question),
  );
  if (questions.length === 0) {
    return null;
  }
  return (
    <Section label={label}>
      <ListCard>
        {visibleItems.map((question) => (
          <QuestionRow
            key={question.id}
            question={question}
            onAnswer={(answer) => onAnswer({ [question.id]: answer })}
          />
        ))}
        {moreButton}
      </ListCard>
      {openValues.length > BULK_ACTION_THRESHOLD && (
        <Button
          variant="text"
          label={`Leave out the ${formatCount(openValues.length, 'value')} still to choose`}
          onPress={() =>
            onAnswer(Object.fromEntries(openValues.map(({ id }) => [id, EXCLUDED_VALUE])))
          }
        />
      )}
    </Section>
  );
}

function isFoodQuestion(question: Question): boolean {
  return question.kind === 'foodList' || (question.kind === 'value' && question.field === 'tags');
}

/** The step in which the user matches columns and gives unknown values a meaning. */
export function CsvMapping({ step: { draft, isAnalyzing } }: { step: MappingStep }) {
  const dispatch = useAppDispatch();
  const fileName = useAppSelector(selectImportFileName);
  const hasColumns = hasRequiredColumns(draft.mapping);
  const questions = hasColumns && !isAnalyzing ? listDraftQuestions(draft) : [];
  const openCount = questions.filter(isOpenQuestion).length;
  const saveAnswers = (answers: Answers) => dispatch(answerQuestions(draft, answers));

  useAnnouncement(`Check how Fennel reads ${fileName}.`);

  const footer = (
    <GuardedButton
      label="Continue"
      disabledReason={
        (!hasColumns && 'Choose the date and stool type columns') ||
        (openCount > 0 && `${formatCount(openCount, 'thing')} left to choose`) ||
        (isAnalyzing && 'Reading the rows…')
      }
      onPress={() => void dispatch(previewCsvDraft(draft))}
    />
  );

  return (
    <ImportScreen footer={footer}>
      <AppText color="foregroundMuted">
        Check how Fennel reads{' '}
        <AppText variant="bodyStrong" color="foregroundMuted">
          {fileName}
        </AppText>
        .
      </AppText>
      <ColumnsCard
        tables={draft.tables}
        mapping={draft.mapping}
        onChange={(mapping) => void dispatch(changeColumnMapping(draft, mapping))}
      />
      <QuestionsCard
        label="What do these mean?"
        questions={questions.filter((question) => !isFoodQuestion(question))}
        onAnswer={saveAnswers}
      />
      <QuestionsCard
        label="Foods"
        questions={questions.filter(isFoodQuestion)}
        onAnswer={saveAnswers}
      />
    </ImportScreen>
  );
}
