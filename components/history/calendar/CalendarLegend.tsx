import { StyleSheet, View } from 'react-native';

import { DAY_STATUS_LABELS, DayStatusMarker } from '@/components/entry/DayStatusTile';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { DayStatus } from '@/domain/abnormality';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const STATUSES: DayStatus[] = ['normal', 'abnormal', 'noPoop', 'unlogged'];
const MARKER_SIZE = 16;

/** Hidden from screen readers, because the label of each day includes its status. */
export function CalendarLegend() {
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden style={styles.legend}>
      {STATUSES.map((status) => (
        <View key={status} style={[styles.item, isLargeText && styles.largeTextItem]}>
          <DayStatusMarker status={status} iconSize={12} style={styles.marker} />
          <AppText variant="iconLabel" color="foregroundMuted">
            {DAY_STATUS_LABELS[status]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  largeTextItem: { width: '100%' },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 3 },
});
