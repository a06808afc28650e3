import { Button } from '@/components/ui/Button';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { selectImportStep } from '@/store/transfer/importSlice';
import { writeImportFile } from '@/store/transfer/importThunks';

import { ChangeSummary } from './ChangeSummary';
import { DateOrderStep } from './DateOrderStep';
import { FailedStep } from './FailedStep';
import { ImportStatusCard } from './ImportStatusCard';
import { PreviewStep } from './PreviewStep';
import { ReadingStep } from './ReadingStep';
import { usePickImportFile } from './usePickImportFile';
import { WritingStep } from './WritingStep';

/** Renders the import step that the store holds. */
export function ImportFlow() {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectImportStep);
  const closeScreen = useCloseScreen();
  const pickFile = usePickImportFile();
  const writeFile = () => void dispatch(writeImportFile());

  switch (step?.status) {
    case undefined:
      return (
        <ImportStatusCard
          icon="folder-open-outline"
          title="No file chosen"
          message="Choose a Fennel backup or a CSV."
        >
          <Button label="Choose a file" onPress={pickFile} />
        </ImportStatusCard>
      );
    case 'reading':
      return <ReadingStep />;
    case 'needsDateOrder':
      return <DateOrderStep example={step.example} />;
    case 'invalid':
      return (
        <FailedStep
          title="Fennel can’t use this file"
          message={step.message}
          retryLabel="Choose another file"
          onRetry={pickFile}
        />
      );
    case 'preview':
      return <PreviewStep summary={step.summary} ignored={step.ignored} onRestore={writeFile} />;
    case 'writing':
      return <WritingStep progress={step.progress} />;
    case 'writeFailed':
      return (
        <FailedStep
          title={SAVE_ERROR_MESSAGE}
          message="Nothing was restored. Check that this phone has some free storage."
          retryLabel="Retry"
          onRetry={writeFile}
        />
      );
    case 'complete':
      return (
        <>
          <ImportStatusCard
            icon="checkmark"
            tone="normal"
            title="Restore complete"
            message="You’ll find these days in History."
          />
          <ChangeSummary summary={step.summary} phase="applied" />
          <Button label="Done" onPress={closeScreen} />
        </>
      );
  }
}
