import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { SectionLabel } from './Section';

function CardLabel({ label, action }: { label: string; action: ReactNode }) {
  if (!action) {
    return <SectionLabel>{label}</SectionLabel>;
  }
  return (
    <View style={styles.labelRow}>
      <SectionLabel>{label}</SectionLabel>
      {action}
    </View>
  );
}

interface CardProps extends ViewProps {
  label?: string;
  /** A control at the end of the label's row, such as an "Edit" text button. */
  action?: ReactNode;
  /** Fills the card with the accent color instead of the surface gradient. */
  isAccented?: boolean;
}

export function Card({ label, action, isAccented, style, children, ...viewProps }: CardProps) {
  const { colors, isHighContrast } = useAppTheme();
  const colorStyle = isAccented
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <View {...viewProps} style={[styles.card, colorStyle, style]}>
      {!isAccented && !isHighContrast && (
        <LinearGradient
          colors={[colors.surfaceGradientTop, colors.surfaceGradientBottom]}
          style={styles.gradient}
        />
      )}
      {label !== undefined && <CardLabel label={label} action={action} />}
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
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    // The action's touch target is taller than the label and extends into the card's padding.
    marginVertical: -SPACING.sm,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADII.card - BORDER_WIDTH },
});
