import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { RECORD_NAMES, RECORD_TYPES } from '@/domain/recordTypes';
import { formatCount } from '@/domain/text';
import type { ChangeCounts, MergeSummary } from '@/domain/transfer/merge/planMerge';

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

function describeChange(countName: CountName, counts: ChangeCounts): string | undefined {
  switch (countName) {
    case 'addedCount':
      return undefined;
    case 'updatedCount':
      return 'The file has a newer version.';
    case 'removedCount':
      return 'No-poop marks that an entry in the file replaces.';
    case 'skippedCount':
      return describeSkippedRecords(counts);
  }
}

interface CountsCardProps {
  label: string;
  counts: ChangeCounts;
  phase: MergePhase;
  formatValue: (count: number) => string;
}

function CountsCard({ label, counts, phase, formatValue }: CountsCardProps) {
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
          description={describeChange(row.countName, counts)}
          isDestructive={row.countName === 'removedCount'}
        />
      ))}
    </ListCard>
  );
}

export function ChangeSummary({ summary, phase }: { summary: MergeSummary; phase: MergePhase }) {
  return (
    <>
      {RECORD_NAMES.map((name) => (
        <CountsCard
          key={name}
          label={RECORD_TYPES[name].label}
          counts={summary[name]}
          phase={phase}
          formatValue={(count) => formatCount(count, ...RECORD_TYPES[name].countNouns)}
        />
      ))}
      {summary.restoresPreferences && (
        <ListCard>
          <RowContent
            icon="options-outline"
            title="Settings from the backup"
            description="Reminders and appearance. A backup never holds the pattern lock."
          />
        </ListCard>
      )}
    </>
  );
}
