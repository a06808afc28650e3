import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SELECTED_BORDER_WIDTH, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { OptionTile } from './OptionTile';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps {
  label: string;
  /** Use "radio" inside a `ChipGroup` with the role "radiogroup". */
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

/** A pill that is as wide as its label. */
export function ChoiceChip({ label, role = 'checkbox', isSelected, onPress }: ChoiceChipProps) {
  return (
    <OptionTile
      role={role}
      aria-label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <AppText variant="control" color={isSelected ? 'accent' : 'foreground'}>
        {label}
      </AppText>
    </OptionTile>
  );
}

interface ActionChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
}

/** A button that stands among choice chips, such as "Add". */
export function ActionChip({ icon, label, ...touchableProps }: ActionChipProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Icon name={icon} size={18} color="accent" />
      <AppText variant="control" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

/** Wraps chips of any kind onto as many lines as they need. */
export function ChipGroup(viewProps: Omit<ViewProps, 'style'>) {
  return <View {...viewProps} style={styles.group} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderRadius: RADII.sheet,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
