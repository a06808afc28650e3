import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { SPACING } from '@/constants/layout';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { FOOD_TAG_IDS, FOOD_TAG_LABELS, toggleTag } from '@/domain/diet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectDataAndError } from '@/store/api';
import { useGetCheckinQuery } from '@/store/diaryApi';
import { closeSheet } from '@/store/draftSlice';

import { FOOD_ICONS } from './foodIcons';
import { useDietSheet, type DietSheetProps } from './useDietSheet';

function DietSheet(props: DietSheetProps) {
  const { dayKey, checkin, onClose } = props;
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const isToday = useTodayKey() === dayKey;
  const sheet = useDietSheet(props);
  const { selectedTags } = sheet;
  const isLargeText = useIsLargeText();
  const dateStyle = isLargeText ? 'short' : 'full';
  const date = isToday ? formatDate(dayKey, dateStyle) : formatRelativeDate(dayKey, dateStyle);

  const textButtons = (isToday || checkin) && (
    <View style={styles.textButtons}>
      {isToday && <Button variant="text" label="Add to yesterday" onPress={sheet.addToYesterday} />}
      {checkin && (
        <Button variant="destructiveText" label="Remove foods" onPress={sheet.removeCheckin} />
      )}
    </View>
  );
  // At large text sizes the text buttons scroll with the foods, which would otherwise have no room.
  const footer = (
    <>
      {!isLargeText && textButtons}
      <TwoColumnGrid>
        <Button variant="secondary" label="None of these" onPress={sheet.recordNone} />
        <Button label="Done" onPress={sheet.saveSelection} />
      </TwoColumnGrid>
    </>
  );

  return (
    <>
      <Sheet
        title={isToday ? 'What did you eat today?' : 'What did you eat that day?'}
        subtitle={selectedTags.length > 0 ? `${date} · ${selectedTags.length} ticked` : date}
        dismissLabel="Skip"
        hasUnsavedChanges={sheet.hasUnsavedChanges}
        isSaving={sheet.isSaving}
        errorMessage={sheet.isError ? SAVE_ERROR_MESSAGE : null}
        footer={footer}
        onDismiss={onClose}
      >
        <TwoColumnGrid gap={SPACING.sm}>
          {FOOD_TAG_IDS.map((tagId) => (
            <ToggleChip
              key={tagId}
              icon={FOOD_ICONS[tagId]}
              label={FOOD_TAG_LABELS[tagId]}
              isSelected={selectedTags.includes(tagId)}
              onPress={() => sheet.selectTags(toggleTag(selectedTags, tagId))}
            />
          ))}
        </TwoColumnGrid>
        {isLargeText && textButtons}
      </Sheet>
      {sheet.dialog && <ConfirmDialog {...sheet.dialog} isDestructive />}
    </>
  );
}

/** Shows the diet sheet while it has a draft, once that day's check-in is loaded. */
export function DietSheetContainer() {
  const dispatch = useAppDispatch();
  const dayKey = useAppSelector((state) => state.drafts.sheets.dietSheet?.dayKey);
  const query = useGetCheckinQuery(dayKey ?? skipToken, { selectFromResult: selectDataAndError });
  const closeDietSheet = () => dispatch(closeSheet('dietSheet'));

  if (dayKey === undefined) {
    return null;
  }
  if (query.isError) {
    return (
      <Sheet title="Foods" dismissLabel="Skip" onDismiss={closeDietSheet}>
        <QueryPlaceholder query={query} />
      </Sheet>
    );
  }
  return query.currentData === undefined ? null : (
    <DietSheet key={dayKey} dayKey={dayKey} checkin={query.currentData} onClose={closeDietSheet} />
  );
}

const styles = StyleSheet.create({
  textButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
    // The buttons' touch targets are taller than their labels.
    marginTop: -SPACING.sm,
  },
});
