import { skipToken } from '@reduxjs/toolkit/query/react';

import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Sheet } from '@/components/ui/Sheet';
import { getDay } from '@/domain/diaryDay';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGetDaysQuery } from '@/store/diary/diaryApi';
import { closeDietSheet } from '@/store/diary/dietSheetSlice';

import { DietSheet } from './DietSheet';

/** Opens the diet sheet for the day in the store, once that day's tags are loaded. */
export function DietSheetContainer() {
  const dispatch = useAppDispatch();
  const dayKey = useAppSelector((state) => state.dietSheet.dayKey);
  const query = useGetDaysQuery(
    dayKey === null ? skipToken : { firstDayKey: dayKey, lastDayKey: dayKey },
  );

  function closeSheet() {
    dispatch(closeDietSheet());
  }

  if (dayKey !== null && query.currentData) {
    const savedTags = getDay(query.currentData, dayKey).checkin?.tags ?? [];
    return <DietSheet key={dayKey} dayKey={dayKey} savedTags={savedTags} onClose={closeSheet} />;
  }
  if (query.isError) {
    return (
      <Sheet title="Foods" dismissLabel="Skip" onDismiss={closeSheet}>
        <QueryPlaceholder query={query} />
      </Sheet>
    );
  }
  return null;
}
