import { SegmentedControl } from '@/components/ui/SegmentedControl';

export const DEFAULT_RANGE_DAY_COUNT = 30;

const RANGE_DAY_COUNTS = [7, 30, 90];

export interface RangeProps {
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

interface RangeSelectorProps extends RangeProps {
  dayCounts?: readonly number[];
}

export function RangeSelector({
  dayCounts = RANGE_DAY_COUNTS,
  dayCount,
  onDayCountChange,
}: RangeSelectorProps) {
  return (
    <SegmentedControl
      label="Range"
      values={dayCounts}
      selectedValue={dayCount}
      getLabel={(value) => `${value} days`}
      onChange={onDayCountChange}
    />
  );
}
