import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { SPACING } from '@/constants/layout';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { DayKey } from '@/domain/days';
import { FOOD_TAG_IDS, FOOD_TAG_LABELS, type FoodTagId } from '@/domain/diet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useSaveCheckinMutation } from '@/store/diary/diaryApi';
import { toggleDraftTag } from '@/store/diary/dietSheetSlice';
import { openToast } from '@/store/toastSlice';

import { FOOD_ICONS } from './foodIcons';

interface DietSheetProps {
  dayKey: DayKey;
  savedTags: FoodTagId[];
  onClose: () => void;
}

export function DietSheet({ dayKey, savedTags, onClose }: DietSheetProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const isToday = useTodayKey() === dayKey;
  const selectedTags = useAppSelector((state) => state.dietSheet.draftTags) ?? savedTags;
  const [saveCheckin, { isError }] = useSaveCheckinMutation();

  const saveTags = useExclusiveAction(async (tags: FoodTagId[]) => {
    const { error } = await saveCheckin({ dayKey, tags });
    if (!error) {
      haptics.playImpact();
      dispatch(openToast({ kind: 'success', message: 'Foods saved' }));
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
            onPress={() => dispatch(toggleDraftTag({ tagId, savedTags }))}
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
