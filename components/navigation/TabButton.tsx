import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { TabDefinition } from './tabs';

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
  onPress: () => void;
}

export function TabButton({ tab, isActive, onPress }: TabButtonProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const color = isActive ? 'accent' : 'foregroundMuted';
  return (
    <Touchable
      // iOS has no accessibility trait for a tab, so VoiceOver would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={tab.label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, { backgroundColor: isActive ? colors.accentTint : 'transparent' }]}
    >
      <Icon
        name={isActive ? tab.activeIcon : tab.icon}
        size={isLargeText ? 28 : 22}
        color={color}
      />
      {!isLargeText && (
        <AppText variant="iconLabel" color={color}>
          {tab.label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
