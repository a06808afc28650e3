import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { isAbnormalMovement } from '@/domain/abnormality';
import { hasKnownTime, isMovement, type Entry } from '@/domain/entry';
import { formatEntryTitle, listEntryDetails } from '@/domain/entryLabels';
import { collapseWhitespace } from '@/domain/text';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BristolTile } from './BristolTile';

export const NOTE_PREVIEW_LINE_COUNT = 2;
const MARKER_SIZE = 18;

function AbnormalMarker() {
  const { colors } = useAppTheme();
  return (
    <AppText
      aria-hidden
      variant="iconLabel"
      color="onAbnormal"
      align="center"
      allowFontScaling={false}
      style={[styles.marker, { backgroundColor: colors.abnormalMedium }]}
    >
      !
    </AppText>
  );
}

interface EntryRowProps {
  entry: Entry;
  /** Replaces the two-line preview of the notes. */
  notesContent?: ReactNode;
  /** If true, the row is not a button that opens the entry's form. */
  isReadOnly?: boolean;
  /** Draws the line below the row as a border, which needs no view of its own. */
  hasDivider?: boolean;
}

export function EntryRow({ entry, notesContent, isReadOnly, hasDivider }: EntryRowProps) {
  const { colors } = useAppTheme();
  const { formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  // The elements depend only on primitives, so a refetched, equal entry renders no child again.
  const { id, bristol } = entry;
  const title = formatEntryTitle(entry);
  const time = hasKnownTime(entry) ? formatTime(entry.occurredAt) : '';
  const details = listEntryDetails(entry).join(' · ');
  const notes = collapseWhitespace(entry.notes);
  const isAbnormal = isMovement(entry) && isAbnormalMovement(entry);
  const label = [title, isAbnormal && 'Abnormal', time, details.replaceAll(' · ', ', '), notes]
    .filter(Boolean)
    .join(', ');
  const rowStyle = [styles.row, hasDivider && [styles.divider, { borderColor: colors.divider }]];

  const content = (
    <>
      {!isLargeText && bristol !== null && <BristolTile bristol={bristol} />}
      {!isLargeText && bristol === null && (
        <IconTile icon="remove-circle-outline" tone="noPoop" size="medium" />
      )}
      <View style={styles.textColumn}>
        <View style={!isLargeText && styles.titleLine}>
          <AppText variant="bodyStrong">{title}</AppText>
          {time !== '' && (
            <AppText variant="caption" color="foregroundMuted" style={styles.time}>
              {time}
            </AppText>
          )}
        </View>
        {isAbnormal && isLargeText && (
          <AppText variant="control" color="abnormal">
            Abnormal
          </AppText>
        )}
        {details !== '' && (
          <AppText variant="caption" color="foregroundMuted">
            {details}
          </AppText>
        )}
        {notes !== '' && (
          <AppText
            variant="caption"
            numberOfLines={notesContent ? undefined : NOTE_PREVIEW_LINE_COUNT}
          >
            {notesContent ?? notes}
          </AppText>
        )}
      </View>
      {isAbnormal && !isLargeText && <AbnormalMarker />}
    </>
  );

  if (isReadOnly) {
    return (
      <View accessible role="group" aria-label={label} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id } })}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: 10 },
  divider: { borderBottomWidth: 1 },
  textColumn: { flex: 1, alignSelf: 'center', gap: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  time: { flexShrink: 0 },
  // Overlaps the top trailing corner of the tile.
  marker: {
    position: 'absolute',
    top: 5,
    start: 31,
    width: MARKER_SIZE,
    lineHeight: MARKER_SIZE,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
