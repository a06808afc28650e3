import { TRIAL_ICON } from '@/components/trial/TrialLinks';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import { RECORD_NAMES, RECORD_TYPES } from '@/domain/recordTypes';
import { formatCount } from '@/domain/text';
import type { ChangeCounts, MergeSummary } from '@/domain/transfer/merge/planMerge';
import type { FileKind } from '@/domain/transfer/types';

const CHANGE_ROWS = [
  { countName: 'addedCount', icon: 'add', planned: 'To add', applied: 'Added' },
  { countName: 'updatedCount', icon: 'refresh', planned: 'To update', applied: 'Updated' },
  { countName: 'removedCount', icon: 'remove', planned: 'To remove', applied: 'Removed' },
  {
    countName: 'skippedCount',
    icon: 'play-skip-forward-outline',
    planned: 'To skip',
    applied: 'Skipped',
  },
] as const;

type CountName = (typeof CHANGE_ROWS)[number]['countName'];
type MergePhase = 'planned' | 'applied';

function describeSkippedRecords({ skippedCount, conflictCount }: ChangeCounts): string {
  if (conflictCount === 0) {
    return 'Already in your diary.';
  }
  const conflicts = `${formatCount(conflictCount, 'differs', 'differ')} from what your diary keeps.`;
  return conflictCount === skippedCount ? conflicts : `${conflicts} It already has the rest.`;
}

function describeChange(
  countName: CountName,
  counts: ChangeCounts,
  kind: FileKind,
): string | undefined {
  const isBackup = kind === 'backup';
  switch (countName) {
    case 'addedCount':
      return undefined;
    case 'updatedCount':
      return isBackup ? 'The file has a newer version.' : 'With what the file says.';
    case 'removedCount':
      return isBackup
        ? 'No-poop days that an entry in the file replaces.'
        : 'The file’s rows take their place.';
    case 'skippedCount':
      return isBackup ? describeSkippedRecords(counts) : 'Your diary keeps what it has.';
  }
}

interface CountsCardProps {
  label: string;
  counts: ChangeCounts;
  kind: FileKind;
  phase: MergePhase;
  formatValue: (count: number) => string;
}

function CountsCard({ label, counts, kind, phase, formatValue }: CountsCardProps) {
  const rows = CHANGE_ROWS.filter(({ countName }) => counts[countName] > 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <ListCard label={label}>
      {rows.map((row) => (
        <RowContent
          key={row.countName}
          icon={row.icon}
          title={row[phase]}
          value={formatValue(counts[row.countName])}
          description={describeChange(row.countName, counts, kind)}
          isDestructive={row.countName === 'removedCount'}
        />
      ))}
    </ListCard>
  );
}

interface ChangeSummaryProps {
  summary: MergeSummary;
  kind: FileKind;
  phase: MergePhase;
}

export function ChangeSummary({ summary, kind, phase }: ChangeSummaryProps) {
  return (
    <>
      {RECORD_NAMES.map((name) => (
        <CountsCard
          key={name}
          label={RECORD_TYPES[name].label}
          counts={summary[name]}
          kind={kind}
          phase={phase}
          formatValue={(count) => formatCount(count, ...RECORD_TYPES[name].countNouns)}
        />
      ))}
      {summary.stoppedTrialCount > 0 && (
        <Notice
          icon={TRIAL_ICON}
          tone="noPoop"
          title={`${formatCount(summary.stoppedTrialCount, 'food test arrives', 'food tests arrive')} stopped`}
          message="Only one test can run at a time. The rounds finished so far are kept."
        />
      )}
    </>
  );
}
