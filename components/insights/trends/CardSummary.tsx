import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

interface CardSummaryProps {
  heading: string;
  caption: string;
}

/** A card's bold sentence with its quiet caption. */
export function CardSummary({ heading, caption }: CardSummaryProps) {
  return (
    <View style={styles.summary}>
      <AppText variant="cardHeading">{heading}</AppText>
      <AppText variant="caption" color="foregroundMuted">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, gap: SPACING.xs / 2, marginTop: -SPACING.xs },
});
