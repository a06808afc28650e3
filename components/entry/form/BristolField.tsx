import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionTile';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import { BRISTOL_TYPES, type BristolType } from '@/domain/entry';
import { BRISTOL_LABELS, formatBristolType } from '@/domain/entryLabels';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BristolPictogram } from '../BristolPictogram';

interface BristolFieldProps {
  value: BristolType;
  onChange: (bristol: BristolType) => void;
}

export function BristolField({ value, onChange }: BristolFieldProps) {
  const isLargeText = useIsLargeText();
  return (
    <Section label="Stool type">
      <Grid
        role="radiogroup"
        aria-label="Stool type"
        columnCount={isLargeText ? 2 : 4}
        columnGap={6}
      >
        {BRISTOL_TYPES.map((bristol) => {
          const color = bristol === value ? 'accent' : 'foreground';
          return (
            <OptionTile
              key={bristol}
              role="radio"
              aria-label={formatBristolType(bristol)}
              isSelected={bristol === value}
              onPress={() => onChange(bristol)}
              style={styles.tile}
            >
              <AppText variant="iconLabel" color={color} style={styles.typeNumber}>
                {bristol}
              </AppText>
              <BristolPictogram bristol={bristol} width={44} />
              <AppText variant="iconLabel" color={color} align="center">
                {BRISTOL_LABELS[bristol]}
              </AppText>
            </OptionTile>
          );
        })}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  typeNumber: { position: 'absolute', top: SPACING.xs, start: 6 },
});
