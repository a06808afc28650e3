import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import type { ChangeMarker } from '@/domain/changeMarker';
import {
  formatMissingDays,
  hasEnoughDays,
  type MarkerComparison,
} from '@/domain/insights/markerComparison';
import { useDateFormatter } from '@/hooks/useDevice';

import { SideRates } from './SideBars';

const FOLDED_MARKER_COUNT = 3;

function openMarker({ id }: ChangeMarker) {
  router.navigate({ pathname: '/change/[id]', params: { id } });
}

interface MarkersCardProps {
  /** That of the latest marker. */
  comparison: MarkerComparison;
  earlierMarkers: ChangeMarker[];
}

/** Leads to every marker of the diary, whatever range is selected. */
export function MarkersCard({ comparison, earlierMarkers }: MarkersCardProps) {
  const { formatRelativeDate } = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderRow(marker: ChangeMarker) {
    return (
      <ListRow
        key={marker.id}
        title={marker.label}
        value={formatRelativeDate(marker.dayKey, 'short')}
        onPress={() => openMarker(marker)}
      />
    );
  }

  return (
    <ListCard label="Before and after">
      <View style={styles.latest}>
        {renderRow(comparison.marker)}
        {hasEnoughDays(comparison) ? (
          <SideRates comparison={comparison} />
        ) : (
          <AppText variant="caption" color="foregroundMuted">
            {formatMissingDays(comparison)}
          </AppText>
        )}
      </View>
      {earlierMarkers.slice(0, isExpanded ? undefined : FOLDED_MARKER_COUNT).map(renderRow)}
      {earlierMarkers.length > FOLDED_MARKER_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${earlierMarkers.length + 1} changes`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  latest: { paddingBottom: SPACING.lg },
});
