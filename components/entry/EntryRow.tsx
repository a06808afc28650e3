import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { isAbnormalMovement } from '@/domain/abnormality';
import { isMovement, type Entry } from '@/domain/entry';
import { formatEntryTitle, listEntryDetails } from '@/domain/entryLabels';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BristolTile } from './BristolTile';

function EntryTile({ entry }: { entry: Entry }) {
  return isMovement(entry) ? (
    <BristolTile bristol={entry.bristol} />
  ) : (
    <IconTile icon="remove-circle-outline" tone="noPoop" size="medium" />
  );
}

interface EntryRowProps {
  entry: Entry;
  /** Replaces the two-line preview of the notes. */
  notesContent?: ReactNode;
}

export function EntryRow({ entry, notesContent }: EntryRowProps) {
  const { formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const title = formatEntryTitle(entry);
  const details = isMovement(entry)
    ? [formatTime(entry.occurredAt), ...listEntryDetails(entry)]
    : [];
  const isAbnormal = isMovement(entry) && isAbnormalMovement(entry);

  return (
    <Touchable
      aria-label={[title, isAbnormal && 'Abnormal', ...details, entry.notes]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
      style={styles.row}
    >
      {!isLargeText && <EntryTile entry={entry} />}
      <View style={styles.textColumn}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong">{title}</AppText>
          {isAbnormal && <Badge icon="alert-circle" tone="abnormal" label="Abnormal" />}
        </View>
        {details.length > 0 && (
          <AppText variant="caption" color="foregroundMuted">
            {details.join(' · ')}
          </AppText>
        )}
        {entry.notes !== '' && (
          <AppText variant="caption" numberOfLines={notesContent ? undefined : 2}>
            {notesContent ?? entry.notes}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="foregroundMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  textColumn: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
