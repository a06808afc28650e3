import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openDay } from '@/components/history/DayHeading';
import { AddMarkerButton } from '@/components/insights/markers/MarkerSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChoiceChip';
import { Divider } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { Stepper } from '@/components/ui/Stepper';
import { SPACING } from '@/constants/layout';
import { shiftDayKey, type DayKey } from '@/domain/days';
import type { DailyCount } from '@/domain/insights/dailySeries';
import {
  formatRate,
  formatRateBase,
  formatRateChange,
  type Frequency,
} from '@/domain/insights/frequency';
import {
  formatDailyCount,
  listStoolGroupLabels,
  listStripLabels,
} from '@/domain/insights/trendLabels';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Trends } from '@/usecases/trendReads';

import { CardSummary } from './CardSummary';
import { DailyChart } from './DailyChart';

function formatRateCaption({ frequency, previous }: Trends & { frequency: Frequency }): string {
  const base = formatRateBase(frequency);
  return previous ? `${base}, ${formatRateChange(frequency, previous.frequency)}` : base;
}

interface DayDetailsProps {
  trends: Trends;
  day: DailyCount;
  onSelectDay: (dayKey: DayKey) => void;
}

function DayDetails({
  trends: { dailyCounts, strips, markers },
  day,
  onSelectDay,
}: DayDetailsProps) {
  const { formatRelativeDate } = useDateFormatter();
  const { dayKey } = day;
  const dayIndex = dailyCounts.indexOf(day);
  const stripLabels = listStripLabels(strips, dayIndex);
  const dayMarkers = markers.filter((marker) => marker.dayKey === dayKey);
  const isLargeText = useIsLargeText();
  const openButton = <Button variant="pill" label="Open day" onPress={() => openDay(dayKey)} />;
  return (
    <>
      <Stepper
        title={formatRelativeDate(dayKey, 'full')}
        previousLabel="Previous day"
        nextLabel="Next day"
        isPreviousDisabled={dayIndex === 0}
        isNextDisabled={dayIndex === dailyCounts.length - 1}
        onStep={(offset) => onSelectDay(shiftDayKey(dayKey, offset))}
      />
      <View style={styles.dayRow}>
        <RowContent
          title={formatDailyCount(day)}
          description={listStoolGroupLabels(day).join(' · ') || undefined}
        >
          {!isLargeText && openButton}
        </RowContent>
        {isLargeText && openButton}
      </View>
      {stripLabels.length + dayMarkers.length > 0 && (
        <ChipGroup>
          {dayMarkers.map(({ id, label }) => (
            <Chip key={id} icon="flag-outline" label={label} />
          ))}
          {stripLabels.map(({ id, label }) => (
            <Chip key={id} label={label} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

export function MovementsCard({ trends }: { trends: Trends }) {
  const { frequency, loggedDays, dailyCounts, strips, markers } = trends;
  const todayKey = useTodayKey();
  const [selectedDayKey, setSelectedDayKey] = useState<DayKey | null>(null);
  const selectedDay = dailyCounts.find((day) => day.dayKey === selectedDayKey);
  const isLargeText = useIsLargeText();
  const toggleIcon = selectedDay ? 'chevron-up' : 'calendar-outline';
  const hasRate = frequency !== null && loggedDays.dayCount > 0;
  return (
    <Card label="Movements">
      <CardSummary
        heading={hasRate ? formatRate(frequency) : 'None logged'}
        caption={
          hasRate
            ? formatRateCaption({ ...trends, frequency })
            : `Here is what else you noted in the last ${dailyCounts.length} days`
        }
      />
      <DailyChart
        dailyCounts={dailyCounts}
        strips={strips}
        markers={markers}
        selectedDay={selectedDay}
        onSelectDay={setSelectedDayKey}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon={isLargeText ? undefined : toggleIcon}
          label={selectedDay ? 'Hide day' : 'Pick a day'}
          aria-expanded={selectedDay !== undefined}
          onPress={() => setSelectedDayKey(selectedDay ? null : todayKey)}
        />
        <AddMarkerButton variant="text" dayKey={selectedDay?.dayKey} />
      </View>
      {selectedDay && (
        <>
          <Divider />
          <DayDetails trends={trends} day={selectedDay} onSelectDay={setSelectedDayKey} />
        </>
      )}
    </Card>
  );
}

// The touch targets are taller than their text and extend into the card's gaps.
const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
  dayRow: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
});
