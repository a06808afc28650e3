import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { getDay, type DiaryDay } from '@/domain/diaryDay';
import type { Entry } from '@/domain/entry';
import { matchesCriteria, type SearchCriteria } from '@/domain/history/search';
import { useLazyGetDaysQuery } from '@/store/diary/diaryApi';

/**
 * Returns the current matches of `scannedDay`. The scan that follows an edit can take seconds on a
 * long diary, so each mounted day is read again when the screen regains focus.
 */
export function useMatchingEntries(scannedDay: DiaryDay, criteria: SearchCriteria): Entry[] {
  const { dayKey } = scannedDay;
  const navigation = useNavigation();
  const [readDays, { currentData: days, originalArgs: range }] = useLazyGetDaysQuery();

  useEffect(
    () =>
      navigation.addListener(
        'focus',
        () => void readDays({ firstDayKey: dayKey, lastDayKey: dayKey }),
      ),
    [dayKey, navigation, readDays],
  );

  // FlashList recycles components, so `days` can belong to a previous `dayKey`.
  if (!days || range?.firstDayKey !== dayKey) {
    return scannedDay.entries;
  }
  return getDay(days, dayKey).entries.filter((entry) => matchesCriteria(entry, criteria));
}
