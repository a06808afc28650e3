import { Button } from '@/components/ui/Button';
import { hasChanges, type MergeSummary } from '@/domain/transfer/merge/planMerge';
import type { IgnoredContent } from '@/domain/transfer/types';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { ChangeSummary } from './ChangeSummary';
import { DiscardedNotesCard } from './DiscardedNotesCard';
import { IgnoredContentCard } from './IgnoredContentCard';
import { ImportStatusCard } from './ImportStatusCard';
import { usePickImportFile } from './usePickImportFile';

const READY_STATUS = {
  icon: 'download-outline',
  title: 'Ready to restore',
  message: 'Nothing changes until you tap Restore.',
} as const;

const NO_CHANGES_STATUS = {
  icon: 'checkmark-done-outline',
  title: 'Nothing new',
  message: 'This file has nothing to add to your diary.',
} as const;

interface PreviewStepProps {
  summary: MergeSummary;
  ignored: IgnoredContent;
  onRestore: () => void;
}

export function PreviewStep({ summary, ignored, onRestore }: PreviewStepProps) {
  const closeScreen = useCloseScreen();
  const pickFile = usePickImportFile();
  const canRestore = hasChanges(summary);
  return (
    <>
      <ImportStatusCard {...(canRestore ? READY_STATUS : NO_CHANGES_STATUS)} />
      <ChangeSummary summary={summary} phase="planned" />
      <IgnoredContentCard ignored={ignored} />
      <DiscardedNotesCard discardedNotes={summary.discardedNotes} />
      {canRestore ? (
        <Button label="Restore" onPress={onRestore} />
      ) : (
        <Button label="Done" onPress={closeScreen} />
      )}
      <Button variant="text" label="Choose another file" onPress={pickFile} />
    </>
  );
}
