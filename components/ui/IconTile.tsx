import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';

const DIMENSIONS = {
  small: { width: 30, iconSize: 18, borderRadius: RADII.small },
  medium: { width: MIN_TARGET_SIZE, iconSize: 24, borderRadius: RADII.control },
  large: { width: 56, iconSize: 30, borderRadius: RADII.pill },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'accent', size = 'small' }: IconTileProps) {
  const { colors } = useAppTheme();
  const { width, iconSize, borderRadius } = DIMENSIONS[size];
  const backgroundColor = colors[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width, height: width, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
