import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RADII } from '@/constants/layout';
import type { DayStatus } from '@/domain/abnormality';
import { useAppTheme } from '@/hooks/useAppTheme';

export const DAY_STATUS_LABELS: Record<DayStatus, string> = {
  normal: 'Normal',
  abnormal: 'Abnormal',
  noPoop: 'No poop',
  unlogged: 'Not logged',
};

const STATUS_ICONS: Record<Exclude<DayStatus, 'unlogged'>, IconName> = {
  normal: 'checkmark',
  abnormal: 'alert',
  noPoop: 'remove',
};

interface DayStatusTileProps {
  status: DayStatus;
  isHighlighted: boolean;
}

export function DayStatusTile({ status, isHighlighted }: DayStatusTileProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.ring, { borderColor: isHighlighted ? colors.foreground : 'transparent' }]}>
      {status === 'unlogged' ? (
        <View
          style={[
            styles.tile,
            !isHighlighted && styles.unloggedTile,
            { borderColor: colors.outline },
          ]}
        />
      ) : (
        <View style={[styles.tile, { backgroundColor: colors[`${status}Tint`] }]}>
          <Icon name={STATUS_ICONS[status]} color={status} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'stretch',
    aspectRatio: 1,
    padding: 1,
    borderWidth: 2,
    borderRadius: RADII.control + 3,
  },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  unloggedTile: { borderWidth: 1, borderStyle: 'dashed' },
});
