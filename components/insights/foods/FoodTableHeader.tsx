import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

import { FoodTableColumns, GroupColumns } from './FoodTableColumns';

function ColumnLabel({ label }: { label: string }) {
  return (
    <AppText variant="caption" color="foregroundMuted" style={styles.label}>
      {label}
    </AppText>
  );
}

function GroupHeader({ label }: { label: string }) {
  return (
    <>
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
      <GroupColumns dayCount={<ColumnLabel label="Days" />} rate={<ColumnLabel label="Abn." />} />
    </>
  );
}

/** Hidden from screen readers, because the label of each row names its columns. */
export function FoodTableHeader() {
  return (
    <View aria-hidden style={styles.header}>
      <FoodTableColumns
        name={<ColumnLabel label="Food" />}
        withTag={<GroupHeader label="With" />}
        withoutTag={<GroupHeader label="Without" />}
        difference={<ColumnLabel label="Diff." />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  label: { marginTop: 'auto' },
});
