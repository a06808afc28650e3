import { StoolTypeBars } from '@/components/insights/trends/StoolTypeCountsCard';
import { NO_CHANGES_STATUS } from '@/components/transfer/BackupPreviewPage';
import { ChangeSummary } from '@/components/transfer/ChangeSummary';
import { DiscardedNotesCard } from '@/components/transfer/DiscardedNotesCard';
import {
  GuardedButton,
  ImportScreen,
  ImportStatusCard,
  usePagedItems,
} from '@/components/transfer/ImportScreen';
import { usePickImportFile } from '@/components/transfer/useImportActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import type { DayKey, DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import { isMovement, isNoPoopEntry } from '@/domain/entry';
import { RECORD_NAMES } from '@/domain/recordTypes';
import { formatCount } from '@/domain/text';
import { listUnusedColumns } from '@/domain/transfer/csv/columnMapping';
import type { CsvRecords } from '@/domain/transfer/csv/records';
import { abbreviateText } from '@/domain/transfer/invalidFile';
import { hasChanges } from '@/domain/transfer/merge/planMerge';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useCloseScreen } from '@/hooks/useScreen';
import { useAnnouncement } from '@/hooks/useServices';
import { setImportStep, type CsvPreviewStep } from '@/store/transfer/importSlice';
import { writeImport } from '@/store/transfer/importWriteThunks';

import { DayContent } from './DayContent';
import { DifferingDaysPage, RESOLUTION_CHOICES } from './DifferingDaysPage';

const ROWS_PER_PAGE = 50;
const READY_LABEL = 'Ready to import';
const NO_ROWS_STATUS = {
  icon: 'help-outline',
  title: 'No row can be imported',
  message: 'See why the rows are left out, or check the columns.',
} as const;

interface PageProps {
  step: CsvPreviewStep;
}

function ExcludedRowsPage({ step }: PageProps) {
  const { excludedRows } = step.records;
  const { visibleItems, moreButton } = usePagedItems(excludedRows, ROWS_PER_PAGE, 'Show more rows');
  return (
    <ImportScreen title="Rows left out">
      <AppText color="foregroundMuted">
        You can fix a row in your spreadsheet and import the file again. Fennel recognizes the rows
        it already has.
      </AppText>
      <ListCard>
        {visibleItems.map(({ rowNumber, reason }, index) => (
          <RowContent key={index} title={`Row ${rowNumber}`} description={reason} />
        ))}
        {moreButton}
      </ListCard>
    </ImportScreen>
  );
}

function describeDayContent({ entries, checkins, dayRecords }: CsvRecords): string {
  const noPoopCount = entries.filter(isNoPoopEntry).length;
  return [
    noPoopCount > 0 && formatCount(noPoopCount, 'no-poop day'),
    checkins.length > 0 && `Foods on ${formatCount(checkins.length, 'day')}`,
    dayRecords.length > 0 && `Symptoms or a note on ${formatCount(dayRecords.length, 'day')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function ContentCard({ step, range }: PageProps & { range: DayRange }) {
  const { formatDate } = useDateFormatter();
  const { records, preview } = step;
  const { firstDayKey, lastDayKey } = range;
  const isOneYear = firstDayKey.slice(0, 'YYYY'.length) === lastDayKey.slice(0, 'YYYY'.length);
  const firstDate = formatDate(firstDayKey, isOneYear ? 'short' : 'shortWithYear');
  const lastDate = formatDate(lastDayKey, 'shortWithYear');
  const dates = firstDayKey === lastDayKey ? lastDate : `${firstDate} to ${lastDate}`;
  const heading = `${formatCount(records.entries.length, 'entry', 'entries')}, ${dates}`;
  const dayContent = describeDayContent(records);

  useAnnouncement(`${READY_LABEL}\n${heading}`);

  return (
    <Card label={READY_LABEL}>
      <AppText variant="cardHeading">{heading}</AppText>
      {records.entries.some(isMovement) && <StoolTypeBars counts={preview.typeCounts} />}
      {dayContent !== '' && (
        <AppText variant="caption" color="foregroundMuted">
          {dayContent}
        </AppText>
      )}
    </Card>
  );
}

function FirstDayCard({ day, isFirst }: { day: DiaryDay; isFirst: boolean }) {
  const date = useDateFormatter().formatDate(day.dayKey, 'fullWithYear');
  return (
    <ListCard label={isFirst ? `First day · ${date}` : date}>
      <DayContent day={day} />
    </ListCard>
  );
}

function InconsistentFoodsNotice({
  dayKeys: [firstDayKey, ...otherDayKeys],
}: {
  dayKeys: DayKey[];
}) {
  const { formatDate } = useDateFormatter();
  if (firstDayKey === undefined) {
    return null;
  }
  const otherDays =
    otherDayKeys.length > 0 ? ` and ${formatCount(otherDayKeys.length, 'other day')}` : '';
  return (
    <Notice
      icon="restaurant-outline"
      tone="noPoop"
      title={`The rows of ${formatDate(firstDayKey, 'shortWithYear')}${otherDays} list different foods`}
      message="A day gets the foods of all its rows. To take a food out, remove it from every row of that day and import the file again."
    />
  );
}

function DecisionsCard({ step }: PageProps) {
  const dispatch = useAppDispatch();
  const { draft, records, preview, resolution } = step;
  const differingCount = preview.differingDays.length;
  const unusedNames = listUnusedColumns(draft.mapping).map(({ name }) => name);
  return (
    <ListCard>
      {differingCount > 0 && (
        <ListRow
          title={`${formatCount(differingCount, 'day differs', 'days differ')} from your diary`}
          value={RESOLUTION_CHOICES.find(({ value }) => value === resolution)?.label ?? 'Choose'}
          isValuePrompt={resolution === null}
          onPress={() => dispatch(setImportStep({ ...step, page: 'differingDays' }))}
        />
      )}
      {records.excludedRows.length > 0 && (
        <ListRow
          title={`${formatCount(records.excludedRows.length, 'row')} left out`}
          value="See why"
          onPress={() => dispatch(setImportStep({ ...step, page: 'excludedRows' }))}
        />
      )}
      <ListRow
        title="Columns and values"
        value="Change"
        description={
          unusedNames.length > 0 ? `Not used: ${abbreviateText(unusedNames.join(', '))}` : undefined
        }
        onPress={() => dispatch(setImportStep({ status: 'mapping', draft, isAnalyzing: false }))}
      />
    </ListCard>
  );
}

function SummaryPage({ step }: PageProps) {
  const dispatch = useAppDispatch();
  const pickFile = usePickImportFile('csv');
  const closeScreen = useCloseScreen();
  const { records, preview } = step;
  const needsChoice = preview.differingDays.length > 0 && step.resolution === null;
  const resolution = step.resolution ?? 'skip';
  const summary = preview.summaries[resolution];
  const canImport = needsChoice || hasChanges(summary);
  const isAddOnly = RECORD_NAMES.every((name) => {
    const { updatedCount, removedCount, skippedCount } = summary[name];
    return updatedCount + removedCount + skippedCount === 0;
  });
  const [firstDay, ...nextDays] = canImport ? preview.firstDays : [];

  function leaveFlow() {
    dispatch(setImportStep({ ...step, followsMapping: false }));
    closeScreen();
  }

  const footer = canImport ? (
    <GuardedButton
      label="Import"
      disabledReason={needsChoice && 'Choose what happens to the days that differ'}
      onPress={() => void dispatch(writeImport({ kind: 'csv', records, resolution }))}
    />
  ) : (
    <Button label="Done" onPress={leaveFlow} />
  );

  return (
    <ImportScreen footer={footer}>
      {canImport && preview.range ? (
        <ContentCard step={step} range={preview.range} />
      ) : (
        <ImportStatusCard {...(preview.range ? NO_CHANGES_STATUS : NO_ROWS_STATUS)} />
      )}
      <InconsistentFoodsNotice dayKeys={records.inconsistentFoodDayKeys} />
      {firstDay && <FirstDayCard day={firstDay} isFirst />}
      <DecisionsCard step={step} />
      {!needsChoice && !isAddOnly && <ChangeSummary summary={summary} kind="csv" phase="planned" />}
      {!needsChoice && <DiscardedNotesCard discardedNotes={summary.discardedNotes} />}
      {nextDays.map((day) => (
        <FirstDayCard key={day.dayKey} day={day} isFirst={false} />
      ))}
      <Button variant="text" label="Choose another file" onPress={pickFile} />
    </ImportScreen>
  );
}

export function CsvPreviewPages({ step }: PageProps) {
  switch (step.page) {
    case 'summary':
      return <SummaryPage step={step} />;
    case 'differingDays':
      return <DifferingDaysPage step={step} />;
    case 'excludedRows':
      return <ExcludedRowsPage step={step} />;
  }
}
