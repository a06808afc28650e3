import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SEVERITIES, type Severity } from '@/domain/entry';
import { SEVERITY_LABELS } from '@/domain/entryLabels';

interface SeverityFieldProps {
  label: string;
  /** Null while unanswered. */
  value: Severity | null;
  onChange: (severity: Severity) => void;
}

export function SeverityField({ label, value, onChange }: SeverityFieldProps) {
  return (
    <Section label={label}>
      <SegmentedControl
        label={label}
        values={SEVERITIES}
        selectedValue={value}
        getLabel={(severity) => SEVERITY_LABELS[severity]}
        onChange={onChange}
      />
    </Section>
  );
}
