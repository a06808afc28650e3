import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { SectionLabel } from './SectionLabel';

const CardGradient = memo(function CardGradient() {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.surfaceGradientTop, colors.surfaceGradientBottom]}
      style={styles.gradient}
    />
  );
});

interface CardProps extends ViewProps {
  label?: string;
  /** Fills the card with the accent color instead of the surface gradient. */
  isAccented?: boolean;
}

export function Card({ label, isAccented, style, children, ...viewProps }: CardProps) {
  const { colors } = useAppTheme();
  const colorStyle = isAccented
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <View {...viewProps} style={[styles.card, colorStyle, style]}>
      {!isAccented && <CardGradient />}
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {children}
    </View>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.card,
    boxShadow: CARD_SHADOW,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADII.card - BORDER_WIDTH },
});
