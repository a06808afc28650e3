import { useState } from 'react';

import { EraseDialog } from '@/components/settings/EraseDialog';
import { Button } from '@/components/ui/Button';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useAppDispatch } from '@/hooks/useAppStore';
import { startApp } from '@/store/startApp';

import { MessageScreen } from './MessageScreen';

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
