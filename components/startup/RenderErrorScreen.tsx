import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';

import { MessageScreen } from './MessageScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="destructive"
      title="Something went wrong"
      message="Fennel could not show this screen. Everything you saved is still in your diary."
    >
      <Button label="Retry" onPress={() => void retry()} />
    </MessageScreen>
  );
}
