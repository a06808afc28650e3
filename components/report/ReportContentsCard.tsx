import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { formatRange } from '@/domain/report/rangeLabel';
import { formatCount } from '@/domain/text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { ReportContents } from '@/store/reportApi';

interface ReportContentsCardProps {
  contents: ReportContents;
  includesNotes: boolean;
}

export function ReportContentsCard({ contents, includesNotes }: ReportContentsCardProps) {
  const { range, loggedDayCount, movementCount, noteCount } = contents;
  const dateFormatter = useDateFormatter();
  const diaryCounts = [
    formatCount(loggedDayCount, 'logged day'),
    formatCount(movementCount, 'movement'),
    includesNotes ? formatCount(noteCount, 'note') : 'no notes',
  ];
  return (
    <ListCard label={formatRange(range, dateFormatter)}>
      <RowContent
        icon="document-text-outline"
        title="One-page summary"
        description="Frequency, stool types, foods, and dates with blood, unusual color, pain or urgency"
      />
      <RowContent
        icon="calendar-outline"
        title="Day-by-day diary"
        description={diaryCounts.join(', ')}
      />
    </ListCard>
  );
}
