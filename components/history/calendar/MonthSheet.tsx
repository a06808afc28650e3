import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionTile';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { ROW_HEIGHT } from '@/constants/layout';
import type { DayKey, DayRange } from '@/domain/days';
import { getYear, listMonths } from '@/domain/history/calendar';
import { useDateFormatter } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface MonthSheetProps {
  selectedMonth: DayRange;
  /** Months that start after this day are disabled. */
  maxDayKey: DayKey;
  onSelect: (month: DayRange) => void;
  onDismiss: () => void;
}

/** Offers the months of any year, starting with the year of `selectedMonth`. */
export function MonthSheet({ selectedMonth, maxDayKey, onSelect, onDismiss }: MonthSheetProps) {
  const { formatDate } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const [year, setYear] = useState(getYear(selectedMonth.firstDayKey));

  return (
    <Sheet title="Go to a month" dismissLabel="Cancel" onDismiss={onDismiss}>
      <Stepper
        title={String(year)}
        previousLabel="Previous year"
        nextLabel="Next year"
        isNextDisabled={year >= getYear(maxDayKey)}
        onStep={(offset) => setYear(year + offset)}
      />
      <Grid role="radiogroup" aria-label="Month" columnCount={isLargeText ? 1 : 3}>
        {listMonths(year).map((month) => {
          const isSelected = month.firstDayKey === selectedMonth.firstDayKey;
          return (
            <OptionTile
              key={month.firstDayKey}
              role="radio"
              aria-label={formatDate(month.firstDayKey, 'month')}
              isSelected={isSelected}
              disabled={month.firstDayKey > maxDayKey}
              onPress={() => onSelect(month)}
              style={styles.month}
            >
              <AppText
                variant="control"
                color={isSelected ? 'accent' : 'foreground'}
                align="center"
              >
                {formatDate(month.firstDayKey, 'monthName')}
              </AppText>
            </OptionTile>
          );
        })}
      </Grid>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { justifyContent: 'center', minHeight: ROW_HEIGHT },
});
