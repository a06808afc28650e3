import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** In points, at a font scale of 1. */
const NAME_WIDTH = 92;
const GROUP_WIDTH = 73;
const DIFFERENCE_WIDTH = 64;

interface FoodTableColumnsProps {
  name: ReactNode;
  withTag: ReactNode;
  withoutTag: ReactNode;
  difference: ReactNode;
}

/** Aligns the header and the rows. If the columns do not fit, the numbers wrap below the name. */
export function FoodTableColumns({ name, withTag, withoutTag, difference }: FoodTableColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const numbersWidth = (2 * GROUP_WIDTH + DIFFERENCE_WIDTH) * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>{name}</View>
      <View style={[styles.numbers, { flexBasis: numbersWidth }]}>
        <View style={styles.group}>{withTag}</View>
        <View style={styles.group}>{withoutTag}</View>
        <View style={styles.difference}>{difference}</View>
      </View>
    </View>
  );
}

export function GroupColumns({ dayCount, rate }: { dayCount: ReactNode; rate: ReactNode }) {
  return (
    <View style={styles.groupRow}>
      <View style={styles.dayCount}>{dayCount}</View>
      <View style={styles.rate}>{rate}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexGrow: 4, flexDirection: 'row' },
  numbers: { flexGrow: 1, flexDirection: 'row' },
  group: { flex: GROUP_WIDTH, justifyContent: 'center' },
  difference: {
    flex: DIFFERENCE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  groupRow: { flexDirection: 'row' },
  dayCount: { width: '44%', alignItems: 'center' },
  rate: { flex: 1, alignItems: 'center' },
});
