import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { SymptomSummary } from '@/domain/symptoms';
import { formatCount } from '@/domain/text';

export function SymptomsCard({ symptoms }: { symptoms: SymptomSummary[] }) {
  return (
    <Card label="Symptoms">
      {symptoms
        .filter(({ levels }) => levels.length > 0)
        .map(({ id, label, scope, levels }) => (
          <AppText key={id}>
            {label}: {formatCount(levels.length, scope)}
          </AppText>
        ))}
    </Card>
  );
}
