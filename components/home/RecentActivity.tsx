import { DayCard } from '@/components/entry/DayCard';
import { RepeatMovementCard } from '@/components/entry/RepeatMovementCard';
import { useQuickLog } from '@/components/entry/useEntrySaver';
import { WarningSignNotice } from '@/components/entry/WarningSignNotice';
import { usePickImportFile } from '@/components/transfer/useImportActions';
import { TrialHomeRow } from '@/components/trial/TrialLinks';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { countMovements, getDay } from '@/domain/diaryDay';
import { createNormalMovement, type MovementEntry } from '@/domain/entry';
import {
  copyObservations,
  formatCopiedObservations,
  isRecentMovement,
} from '@/domain/history/previousMovement';
import { formatCount } from '@/domain/text';
import { findWeekWarning } from '@/domain/warningSigns';
import { useClockValue } from '@/hooks/useClockValue';
import { useTodayKey } from '@/hooks/useDevice';
import { useIsActiveTab } from '@/hooks/useScreen';
import { selectDataAndError } from '@/store/api';
import { useGetHomeOverviewQuery } from '@/store/diaryApi';

import { BackupPromptCard } from './BackupPromptCard';
import { CompletenessNudge } from './CompletenessNudge';
import { WeekCard } from './WeekCard';

function WelcomeCard() {
  const pickFile = usePickImportFile('backup');
  return (
    <MessageCard
      icon="leaf-outline"
      title="Welcome to Fennel"
      message="Log each time you go. It takes one tap. Everything stays on this phone, with no account and no cloud."
    >
      <Button variant="text" label="Restore a backup" onPress={pickFile} />
    </MessageCard>
  );
}

/** Logs a copy of `movement` in one tap, for as long as it is recent. */
function RepeatShortcut({ movement, summary }: { movement: MovementEntry; summary: string }) {
  const { logEntry, replacementDialog } = useQuickLog();
  const isRecent = useClockValue(useIsActiveTab(), (nowMs) => isRecentMovement(movement, nowMs));
  return (
    <>
      {isRecent && (
        <RepeatMovementCard
          bristol={movement.bristol}
          summary={summary}
          icon="add-circle"
          onPress={() =>
            logEntry((params) => copyObservations(movement, createNormalMovement(params)))
          }
        />
      )}
      {replacementDialog && <ConfirmDialog {...replacementDialog} />}
    </>
  );
}

function formatTodayLabel(movementCount: number): string {
  return movementCount > 0
    ? `Today · ${formatCount(movementCount, 'movement')}`
    : 'Today’s entries';
}

export function RecentActivity() {
  const todayKey = useTodayKey();
  const query = useGetHomeOverviewQuery(todayKey, {
    skip: !useIsActiveTab(),
    selectFromResult: selectDataAndError,
  });
  if (!query.data || query.isError) {
    return <QueryPlaceholder query={query} />;
  }

  const { days, lastMovement, currentTrial, nudge, diaryDayCount } = query.data;
  const today = getDay(days, todayKey);
  const repeatSummary = lastMovement && formatCopiedObservations(lastMovement);
  const warning = findWeekWarning(days, todayKey);
  return (
    <>
      {currentTrial && <TrialHomeRow overview={currentTrial} />}
      {lastMovement && repeatSummary !== null && (
        <RepeatShortcut movement={lastMovement} summary={repeatSummary} />
      )}
      {warning && <WarningSignNotice {...warning} />}
      {diaryDayCount === 0 && <WelcomeCard />}
      <WeekCard days={days} />
      <DayCard day={today} label={formatTodayLabel(countMovements(today))} offersDayRecord />
      {nudge && <CompletenessNudge nudge={nudge} />}
      <BackupPromptCard dayCount={diaryDayCount} />
    </>
  );
}
