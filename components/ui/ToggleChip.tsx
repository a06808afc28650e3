import { StyleSheet } from 'react-native';

import { ROW_HEIGHT, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { OptionTile } from './OptionTile';

const CHECKMARK_SIZE = 18;

interface ToggleChipProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ToggleChip({ icon, label, isSelected, onPress }: ToggleChipProps) {
  const color = isSelected ? 'accent' : 'foreground';
  return (
    <OptionTile
      role="checkbox"
      aria-label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="control"
        color={color}
        style={[styles.label, !isSelected && styles.unselectedLabel]}
      >
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark-circle" size={CHECKMARK_SIZE} color="accent" />}
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexGrow: 1, marginStart: SPACING.sm },
  // Reserves the checkmark's width, so selection does not wrap the label.
  unselectedLabel: { marginEnd: CHECKMARK_SIZE },
});
