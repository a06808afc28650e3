import { skipToken } from '@reduxjs/toolkit/query';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { SPACING } from '@/constants/layout';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { DayKey } from '@/domain/days';
import { FOOD_TAG_IDS, FOOD_TAG_LABELS, toggleTag, type FoodTagId } from '@/domain/diet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useGetCheckinQuery, useWriteRecordsMutation } from '@/store/diaryApi';
import { closeSheet, setSheetDraft } from '@/store/draftSlice';
import { openToast } from '@/store/toastSlice';

import { FOOD_ICONS } from './foodIcons';

interface DietSheetProps {
  dayKey: DayKey;
  savedTags: FoodTagId[];
  onClose: () => void;
}

function DietSheet({ dayKey, savedTags, onClose }: DietSheetProps) {
  const dispatch = useAppDispatch();
  const { clock, haptics } = useServices();
  const { formatDate, formatRelativeDate, formatDayMessage } = useDateFormatter();
  const isToday = useTodayKey() === dayKey;
  const selectedTags = useAppSelector((state) => state.drafts.sheets.dietSheet?.tags) ?? savedTags;
  const [writeRecords, { isError }] = useWriteRecordsMutation();

  const saveTags = useExclusiveAction(async (tags: FoodTagId[]) => {
    const { error } = await writeRecords({
      saved: { checkins: [{ dayKey, tags, updatedAt: clock.getTimestamp() }] },
    });
    if (!error) {
      haptics.playImpact();
      dispatch(openToast({ kind: 'success', message: formatDayMessage('Foods saved', dayKey) }));
      onClose();
    }
  });

  const date = isToday ? formatDate(dayKey, 'full') : formatRelativeDate(dayKey, 'full');
  return (
    <Sheet
      title={isToday ? 'What did you eat today?' : 'What did you eat that day?'}
      subtitle={selectedTags.length > 0 ? `${date} · ${selectedTags.length} ticked` : date}
      dismissLabel="Skip"
      onDismiss={onClose}
    >
      <TwoColumnGrid gap={SPACING.sm}>
        {FOOD_TAG_IDS.map((tagId) => (
          <ToggleChip
            key={tagId}
            icon={FOOD_ICONS[tagId]}
            label={FOOD_TAG_LABELS[tagId]}
            isSelected={selectedTags.includes(tagId)}
            onPress={() =>
              dispatch(
                setSheetDraft({ dietSheet: { dayKey, tags: toggleTag(selectedTags, tagId) } }),
              )
            }
          />
        ))}
      </TwoColumnGrid>
      {isError && <ErrorNotice message={SAVE_ERROR_MESSAGE} />}
      <TwoColumnGrid>
        <Button variant="secondary" label="None of these" onPress={() => saveTags([])} />
        <Button label="Done" onPress={() => saveTags(selectedTags)} />
      </TwoColumnGrid>
    </Sheet>
  );
}

/** Shows the diet sheet while it has a draft, once that day's check-in is loaded. */
export function DietSheetContainer() {
  const dispatch = useAppDispatch();
  const dayKey = useAppSelector((state) => state.drafts.sheets.dietSheet?.dayKey);
  const query = useGetCheckinQuery(dayKey ?? skipToken);
  const closeDietSheet = () => dispatch(closeSheet('dietSheet'));

  if (dayKey !== undefined && query.currentData !== undefined) {
    return (
      <DietSheet
        key={dayKey}
        dayKey={dayKey}
        savedTags={query.currentData?.tags ?? []}
        onClose={closeDietSheet}
      />
    );
  }
  if (query.isError) {
    return (
      <Sheet title="Foods" dismissLabel="Skip" onDismiss={closeDietSheet}>
        <QueryPlaceholder query={query} />
      </Sheet>
    );
  }
  return null;
}
