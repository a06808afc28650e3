import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';

import { HISTORY_VIEW_MODES, type HistoryViewMode } from './useHistorySelection';

const VIEW_MODE_LABELS: Record<HistoryViewMode, string> = { list: 'List', calendar: 'Calendar' };

interface HistoryHeaderProps {
  viewMode: HistoryViewMode;
  onChangeViewMode: (viewMode: HistoryViewMode) => void;
}

export function HistoryHeader({ viewMode, onChangeViewMode }: HistoryHeaderProps) {
  return (
    <View style={styles.header}>
      <TabHeader title="History">
        <IconButton
          isRaised
          icon="search-outline"
          label="Search"
          onPress={() => router.navigate('/search')}
        />
      </TabHeader>
      <SegmentedControl
        label="View"
        values={HISTORY_VIEW_MODES}
        selectedValue={viewMode}
        getLabel={(value) => VIEW_MODE_LABELS[value]}
        onChange={onChangeViewMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
