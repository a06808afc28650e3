import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { isAbnormalDay } from '@/domain/abnormality';
import type { Entry } from '@/domain/entry';
import { formatCount } from '@/domain/text';

export function DaySummary({ entries }: { entries: Entry[] }) {
  if (isAbnormalDay(entries)) {
    return <Badge icon="alert-circle" tone="abnormal" label="Abnormal day" />;
  }
  return (
    <AppText variant="caption" color="foregroundMuted">
      {entries.length > 0 ? formatCount(entries.length, 'movement') : 'Not logged'}
    </AppText>
  );
}
