import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText, useScaledWidth } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Grid } from './Grid';
import { Selectable } from './Touchable';

interface SwatchProps {
  label: string;
  fill: string;
  checkmark: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Swatch({ label, fill, checkmark, isSelected, onPress }: SwatchProps) {
  const { colors } = useAppTheme();
  return (
    <Selectable
      role="radio"
      aria-label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.accent : 'transparent' }]}>
        <View style={[styles.fill, { backgroundColor: fill, borderColor: colors.outline }]}>
          {isSelected && <Ionicons name="checkmark" size={20} color={checkmark} aria-hidden />}
        </View>
      </View>
      <AppText variant="iconLabel" color={isSelected ? 'foreground' : 'foregroundMuted'}>
        {label}
      </AppText>
    </Selectable>
  );
}

/** Six labelled swatches in one row of a card need this window width divided by the font scale. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function SwatchGroup({ label, children }: { label: string; children: ReactNode }) {
  const wrappedColumnCount = useIsLargeText() ? 2 : 3;
  const columnCount = useScaledWidth() < MIN_SINGLE_ROW_WIDTH ? wrappedColumnCount : 6;
  return (
    <Grid
      role="radiogroup"
      aria-label={label}
      columnCount={columnCount}
      columnGap={0}
      rowGap={SPACING.sm}
    >
      {children}
    </Grid>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', gap: SPACING.xs },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.pill,
  },
});
