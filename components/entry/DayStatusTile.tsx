import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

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

interface DayStatusMarkerProps {
  status: DayStatus;
  iconSize: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The tint and icon of a logged `status`, or a dashed outline for an unlogged day. */
export function DayStatusMarker({ status, iconSize, style, children }: DayStatusMarkerProps) {
  const { colors } = useAppTheme();
  if (status === 'unlogged') {
    return (
      <View style={[styles.marker, styles.dashed, { borderColor: colors.outline }, style]}>
        {children}
      </View>
    );
  }
  return (
    <View style={[styles.marker, { backgroundColor: colors[`${status}Tint`] }, style]}>
      {children}
      <Icon name={STATUS_ICONS[status]} size={iconSize} color={status} />
    </View>
  );
}

interface DayStatusTileProps {
  /** Null draws no marker, for a day that is in the future or not loaded. */
  status: DayStatus | null;
  isHighlighted: boolean;
  /** A label above the status icon. */
  children?: ReactNode;
}

export function DayStatusTile({ status, isHighlighted, children }: DayStatusTileProps) {
  const { colors } = useAppTheme();
  const hasLabel = children !== undefined;
  const tileStyle = [
    styles.tile,
    hasLabel && styles.labelledTile,
    isHighlighted && styles.highlightedTile,
  ];
  return (
    <View style={[styles.ring, { borderColor: isHighlighted ? colors.foreground : 'transparent' }]}>
      {status === null ? (
        <View style={[styles.marker, tileStyle]}>{children}</View>
      ) : (
        <DayStatusMarker status={status} iconSize={hasLabel ? 14 : 20} style={tileStyle}>
          {children}
        </DayStatusMarker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dashed: { borderStyle: 'dashed' },
  ring: {
    alignSelf: 'stretch',
    padding: 1,
    borderWidth: 2,
    borderRadius: RADII.control + 3,
    flexGrow: 1,
  },
  tile: { flexGrow: 1, minHeight: 42, borderRadius: RADII.control },
  labelledTile: { justifyContent: 'flex-start', paddingVertical: 2 },
  highlightedTile: { borderColor: 'transparent' },
});
