import { StyleSheet } from 'react-native';

import { RADII, SELECTED_BORDER_WIDTH } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Selectable, type SelectableProps } from './Touchable';

/** A bordered option that is tinted when selected. Selection does not change its size. */
export function OptionTile({ style, ...selectableProps }: SelectableProps) {
  const { colors } = useAppTheme();
  return (
    <Selectable
      {...selectableProps}
      style={[
        styles.tile,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        style,
        selectableProps.isSelected && {
          backgroundColor: colors.accentTint,
          borderColor: colors.accent,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: SELECTED_BORDER_WIDTH, borderRadius: RADII.control },
});
