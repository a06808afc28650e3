import { SegmentedControl } from '@/components/ui/SegmentedControl';

export const DEFAULT_RANGE_DAY_COUNT = 30;

const RANGE_DAY_COUNTS = [7, 30, 90];

export interface RangeProps {
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

export function RangeSelector({ dayCount, onDayCountChange }: RangeProps) {
  return (
    <SegmentedControl
      label="Range"
      values={RANGE_DAY_COUNTS}
      selectedValue={dayCount}
      getLabel={(value) => `${value} days`}
      onChange={onDayCountChange}
    />
  );
}
