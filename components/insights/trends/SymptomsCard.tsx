import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { listSymptomDetails } from '@/domain/insights/trendLabels';
import type { SymptomSummary } from '@/domain/symptoms';
import { formatCount } from '@/domain/text';

function SymptomRow({ symptom }: { symptom: SymptomSummary }) {
  const dayCount = formatCount(symptom.dayKeys.length, 'day');
  const details = listSymptomDetails(symptom);
  return (
    <View
      accessible
      role="group"
      aria-label={`${symptom.label}: ${[dayCount, ...details].join(', ')}`}
    >
      <RowContent
        title={symptom.label}
        value={dayCount}
        description={details.join(' · ') || undefined}
      />
    </View>
  );
}

export function SymptomsCard({ symptoms }: { symptoms: SymptomSummary[] }) {
  return (
    <ListCard label="Symptoms">
      {symptoms.map((symptom) => (
        <SymptomRow key={symptom.id} symptom={symptom} />
      ))}
    </ListCard>
  );
}
