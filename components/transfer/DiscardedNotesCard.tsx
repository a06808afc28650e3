import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/text';
import type { DiscardedNote } from '@/domain/transfer/merge/planMerge';
import { useDateFormatter } from '@/hooks/useDevice';

import { usePagedItems } from './ImportScreen';

const NOTES_PER_PAGE = 10;
const SOURCE_LABELS = { diary: 'In your diary', file: 'In the file' };

export function DiscardedNotesCard({ discardedNotes }: { discardedNotes: DiscardedNote[] }) {
  const { formatDate } = useDateFormatter();
  const { visibleItems, moreButton } = usePagedItems(
    discardedNotes,
    NOTES_PER_PAGE,
    'Show more notes',
  );
  if (discardedNotes.length === 0) {
    return null;
  }
  return (
    <Card label="Notes">
      <Notice
        icon="warning-outline"
        tone="abnormal"
        title={`${formatCount(discardedNotes.length, 'note')} won’t be kept`}
        message="Where your diary and the file differ, only one version stays."
      />
      {visibleItems.map(({ source, dayKey, notes }, index) => (
        <View key={index}>
          <AppText variant="caption" color="foregroundMuted">
            {formatDate(dayKey, 'shortWithYear')} · {SOURCE_LABELS[source]}
          </AppText>
          <AppText selectable>{notes}</AppText>
        </View>
      ))}
      {moreButton}
    </Card>
  );
}
