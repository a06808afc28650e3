import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryCalendar } from '@/components/history/calendar/HistoryCalendar';
import { HistoryList } from '@/components/history/HistoryList';
import { TabHeader } from '@/components/navigation/TabHeader';
import { TabScreen } from '@/components/navigation/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';

const VIEW_MODES = ['List', 'Calendar'] as const;

export default function HistoryRoute() {
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('List');

  const header = (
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
        values={VIEW_MODES}
        selectedValue={viewMode}
        getLabel={String}
        onChange={setViewMode}
      />
    </View>
  );

  return (
    <TabScreen>
      {viewMode === 'List' ? <HistoryList header={header} /> : <HistoryCalendar header={header} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
