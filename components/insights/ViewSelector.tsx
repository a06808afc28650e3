import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const VIEWS = ['foods', 'trends'] as const;

export type InsightsView = (typeof VIEWS)[number];

const VIEW_LABELS: Record<InsightsView, string> = { foods: 'Foods', trends: 'Trends' };

interface ViewSelectorProps {
  view: InsightsView;
  onChange: (view: InsightsView) => void;
}

export function ViewSelector({ view, onChange }: ViewSelectorProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.fullWidth : styles.compact}>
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

const styles = StyleSheet.create({
  compact: { minWidth: 168 },
  fullWidth: { width: '100%' },
});
