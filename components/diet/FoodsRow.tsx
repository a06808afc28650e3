import { StyleSheet, View } from 'react-native';

import { AddRow } from '@/components/day/AddRow';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';
import { FOOD_TAG_LABELS, formatTagList } from '@/domain/diet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { openDietSheet } from '@/store/draftSlice';

import { FOOD_ICONS } from './foodIcons';

const EMPTY_CHECKIN_LABEL = 'None of the listed foods';

/** Shows a day's tags and opens its diet sheet. */
export function FoodsRow({ dayKey, checkin }: Pick<DiaryDay, 'dayKey' | 'checkin'>) {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const date = useDateFormatter().formatRelativeDate(dayKey, 'full');

  function openSheet() {
    dispatch(openDietSheet(dayKey));
  }

  if (!checkin) {
    return (
      <AddRow label="Add foods" accessibilityLabel={`Add foods, ${date}`} onPress={openSheet} />
    );
  }

  const tagList = formatTagList(checkin.tags);
  return (
    <Touchable
      aria-label={`Edit foods, ${date}: ${tagList || EMPTY_CHECKIN_LABEL}`}
      onPress={openSheet}
      style={[styles.container, !isLargeText && styles.row]}
    >
      <View style={styles.chips}>
        {checkin.tags.map((tagId) => (
          <Chip key={tagId} icon={FOOD_ICONS[tagId]} label={FOOD_TAG_LABELS[tagId]} />
        ))}
        {checkin.tags.length === 0 && <Chip icon="checkmark" label={EMPTY_CHECKIN_LABEL} />}
      </View>
      <AppText variant="bodyStrong" color="accent" style={styles.editLabel}>
        Edit
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  editLabel: { flexShrink: 0 },
});
