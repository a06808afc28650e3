import { StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export function ListRow({ onPress, ...content }: RowContentProps & { onPress: () => void }) {
  const label = content.value === undefined ? content.title : `${content.title}, ${content.value}`;
  return (
    <Touchable aria-label={label} accessibilityHint={content.description} onPress={onPress}>
      <RowContent {...content}>
        <Icon name="chevron-forward" size={18} color="foregroundMuted" />
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'icon' | 'title' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row with the platform's switch. A tap on the text toggles it too. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useAppTheme();
  const { haptics } = useServices();

  function toggleSwitch() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <View style={styles.switchRow}>
      <Touchable
        role="none"
        accessible={false}
        importantForAccessibility="no"
        onPress={toggleSwitch}
        style={styles.switchLabel}
      >
        <RowContent {...content} />
      </Touchable>
      <Switch
        // The native Switch ignores `aria-*` props.
        accessible
        accessibilityLabel={content.title}
        accessibilityState={{ checked: isOn }}
        value={isOn}
        onValueChange={toggleSwitch}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.switchThumb}
        ios_backgroundColor={colors.outline}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switchRow: { flexDirection: 'row', gap: SPACING.md },
  switchLabel: { flex: 1 },
  // On iOS, Switch sets `alignSelf: 'flex-start'`, which overrides the row's `alignItems`.
  switch: { alignSelf: 'center' },
});
