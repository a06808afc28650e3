import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { CARD_SHADOW, RADII } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  /** Draws the button on a circular surface, as in a tab's header. */
  isRaised?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, color, isRaised, disabled, onPress }: IconButtonProps) {
  const { colors } = useAppTheme();
  const surfaceStyle = [
    styles.raised,
    { backgroundColor: colors.surface, borderColor: colors.divider },
  ];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isRaised && surfaceStyle]}
    >
      <Icon name={icon} size={isRaised ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  raised: { borderWidth: 1, borderRadius: RADII.pill, boxShadow: CARD_SHADOW },
});
