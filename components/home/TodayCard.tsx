import { useState } from 'react';

import { DayCard } from '@/components/entry/DayCard';
import { Button } from '@/components/ui/Button';
import type { DiaryDay } from '@/domain/diaryDay';
import { formatCount } from '@/domain/text';

/** Keeps the foods row and the advice below it in reach on a day with many movements. */
const COLLAPSED_ENTRY_COUNT = 5;

export function TodayCard({ day }: { day: DiaryDay }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = isExpanded ? day.entries : day.entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const hiddenCount = day.entries.length - entries.length;
  return (
    <DayCard day={{ ...day, entries }} label="Today’s entries">
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show ${formatCount(hiddenCount, 'earlier entry', 'earlier entries')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DayCard>
  );
}
