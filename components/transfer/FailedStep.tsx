import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import { ImportStatusCard } from './ImportStatusCard';

interface FailedStepProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
}

export function FailedStep({ title, message, retryLabel, onRetry }: FailedStepProps) {
  return (
    <>
      <ImportStatusCard
        icon="alert-circle-outline"
        tone="destructive"
        title={title}
        message={message}
      />
      <Notice icon="shield-checkmark-outline" tone="normal" title="Your diary is unchanged" />
      <Button label={retryLabel} onPress={onRetry} />
    </>
  );
}
