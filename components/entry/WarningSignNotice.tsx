import { Notice } from '@/components/ui/Notice';

const ADVICE = [
  'Blood, black, red or pale stool, or severe pain is often harmless as a one-off, and a doctor can check it.',
  'Get advice soon for black stool or bloody diarrhea.',
  'Get emergency help for heavy bleeding, severe pain or feeling faint.',
].join(' ');

export function WarningSignNotice() {
  return (
    <Notice
      icon="medkit-outline"
      tone="abnormal"
      title="Worth keeping an eye on"
      message={ADVICE}
    />
  );
}
