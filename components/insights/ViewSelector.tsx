import { useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const VIEWS = ['foods', 'trends'] as const;

export type InsightsView = (typeof VIEWS)[number];

const VIEW_LABELS: Record<InsightsView, string> = { foods: 'Foods', trends: 'Trends' };

/** Without a definite width, Yoga stretches a row of growing segments to the whole line. */
const COMPACT_WIDTH = 164;

interface ViewSelectorProps {
  view: InsightsView;
  onChange: (view: InsightsView) => void;
}

export function ViewSelector({ view, onChange }: ViewSelectorProps) {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ width: isLargeText ? '100%' : COMPACT_WIDTH * fontScale }}>
      <SegmentedControl
        label="View"
        values={VIEWS}
        selectedValue={view}
        getLabel={(value) => VIEW_LABELS[value]}
        onChange={onChange}
      />
    </View>
  );
}
