import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { SYMPTOM_LABELS, SYMPTOMS, type Symptom } from '@/domain/insights/symptoms';
import { formatCount } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface SymptomsCardProps {
  counts: Record<Symptom, number>;
  movementCount: number;
}

export function SymptomsCard({ counts, movementCount }: SymptomsCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card label="Symptoms">
      <Grid columnCount={isLargeText ? 2 : SYMPTOMS.length}>
        {SYMPTOMS.map((symptom) => (
          <View
            key={symptom}
            accessible
            role="group"
            aria-label={`${SYMPTOM_LABELS[symptom]}: ${formatCount(counts[symptom], 'movement')}`}
          >
            <AppText variant="heading">{counts[symptom]}</AppText>
            <AppText variant="detail">{SYMPTOM_LABELS[symptom]}</AppText>
          </View>
        ))}
      </Grid>
      <AppText variant="caption" color="foregroundMuted">
        Out of {formatCount(movementCount, 'movement')}, mild symptoms included
      </AppText>
    </Card>
  );
}
