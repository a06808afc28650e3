import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { ImportFlow } from '@/components/transfer/ImportFlow';
import { useImportExitGuard } from '@/components/transfer/useImportExitGuard';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectImportStep } from '@/store/transfer/importSlice';

export default function RestoreRoute() {
  const status = useAppSelector((state) => selectImportStep(state)?.status);
  useImportExitGuard();
  // The key starts each step scrolled to the top.
  return (
    <StackScreen key={status} header={<StackHeader title="Restore from a file" />}>
      <ImportFlow />
    </StackScreen>
  );
}
