import type { ErrorBoundaryProps } from 'expo-router';
import { useState } from 'react';

import { FullScreen } from '@/components/navigation/FullScreen';
import { EraseDialog } from '@/components/settings/EraseDialog';
import { Button } from '@/components/ui/Button';
import { MessageCard, type MessageCardProps } from '@/components/ui/MessageCard';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useAppDispatch } from '@/hooks/useAppStore';
import { startApp } from '@/store/startApp';

function MessageScreen(cardProps: MessageCardProps) {
  return (
    <FullScreen>
      <MessageCard {...cardProps} />
    </FullScreen>
  );
}

export function DatabaseErrorScreen() {
  const dispatch = useAppDispatch();
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <OverlayHost>
      <MessageScreen
        icon="alert-circle-outline"
        tone="destructive"
        title="Could not open your diary"
        message="Nothing has been changed or deleted. Check that your phone has free storage, then try again."
      >
        <Button label="Retry" onPress={() => void dispatch(startApp())} />
        <Button
          variant="destructive"
          label="Erase all data"
          onPress={() => setIsEraseDialogOpen(true)}
        />
      </MessageScreen>
      {isEraseDialogOpen && <EraseDialog onCancel={() => setIsEraseDialogOpen(false)} />}
    </OverlayHost>
  );
}

export function NewerVersionScreen() {
  return (
    <MessageScreen
      icon="arrow-up-circle-outline"
      title="Update Fennel"
      message="This diary was saved by a newer Fennel. Update the app to open it."
    />
  );
}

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
