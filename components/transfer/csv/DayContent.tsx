import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOOD_ICONS } from '@/components/diet/foodIcons';
import { EntryRow } from '@/components/entry/EntryRow';
import { usePagedItems } from '@/components/transfer/ImportScreen';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChoiceChip';
import { Divider } from '@/components/ui/ListCard';
import { SPACING } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';
import { FOOD_TAG_LABELS } from '@/domain/diet';
import { listDayRecordLabels } from '@/domain/entryLabels';

const ENTRIES_PER_PAGE = 5;

/** A day as History shows it, without the buttons that edit it. */
export function DayContent({ day: { entries, checkin, dayRecord } }: { day: DiaryDay }) {
  const { visibleItems, moreButton } = usePagedItems(
    entries,
    ENTRIES_PER_PAGE,
    'Show more entries',
  );
  const labels = dayRecord ? listDayRecordLabels(dayRecord) : [];
  return (
    <View>
      {visibleItems.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <EntryRow entry={entry} isReadOnly />
        </Fragment>
      ))}
      {moreButton}
      {entries.length === 0 && (
        <AppText color="foregroundMuted" style={styles.block}>
          No entries
        </AppText>
      )}
      {checkin && (
        <View style={styles.block}>
          <ChipGroup>
            {checkin.tags.map((tagId) => (
              <Chip key={tagId} icon={FOOD_ICONS[tagId]} label={FOOD_TAG_LABELS[tagId]} />
            ))}
            {checkin.tags.length === 0 && (
              <Chip icon="checkmark" label="None of the listed foods" />
            )}
          </ChipGroup>
        </View>
      )}
      {dayRecord && (
        <View style={styles.block}>
          {labels.length > 0 && <AppText variant="control">{labels.join(' · ')}</AppText>}
          {dayRecord.note !== '' && (
            <AppText variant="caption" numberOfLines={3}>
              {dayRecord.note}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACING.sm },
});
