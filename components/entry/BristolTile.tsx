import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '@/constants/layout';
import type { BristolType } from '@/domain/entry';
import { useAppTheme } from '@/hooks/useAppTheme';

import { BristolPictogram } from './BristolPictogram';

export function BristolTile({ bristol }: { bristol: BristolType }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.stoolTint }]}>
      <BristolPictogram bristol={bristol} width={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.control,
  },
});
