import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import type { MessageCardProps } from '@/components/ui/MessageCard';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useScreen';
import { selectIsLocked } from '@/store/lock/lockSlice';
import { openToast } from '@/store/toastSlice';
import { readDecryptedBackup } from '@/store/transfer/importReadThunks';
import {
  clearImport,
  selectImportKind,
  selectImportProgress,
  selectImportStep,
  setImportStep,
  type ImportStep,
} from '@/store/transfer/importSlice';
import { writeImport } from '@/store/transfer/importWriteThunks';
import type { ImportResult } from '@/usecases/diaryTransfer';

import { BackupPasswordStep } from './BackupPassword';
import { BackupPreviewPage, PREFERENCES_ROW } from './BackupPreviewPage';
import { ChangeSummary } from './ChangeSummary';
import { CsvMapping } from './csv/CsvMapping';
import { CsvPreviewPages } from './csv/CsvPreviewPages';
import { ImportScreen, ImportStatusCard } from './ImportScreen';
import { ProgressBar } from './ProgressBar';
import { IMPORT_WORDING, usePickImportFile, useUndoImport } from './useImportActions';

/** Returns the step that Back leads to, or null if Back closes the screen. */
function getPreviousStep(step: ImportStep | undefined): ImportStep | null {
  if (step?.status !== 'csvPreview') {
    return null;
  }
  if (step.page !== 'summary') {
    return { ...step, page: 'summary' };
  }
  return step.followsMapping ? { status: 'mapping', draft: step.draft, isAnalyzing: false } : null;
}

/** Keeps Back inside the flow, and drops the picked file on any unmount other than a relock. */
function useImportExit(step: ImportStep | undefined): void {
  const store = useAppStore();
  const { busy } = IMPORT_WORDING[useAppSelector(selectImportKind)];
  const navigation = useNavigation();
  const isWriting = step?.status === 'writing';

  usePreventRemove(isWriting || getPreviousStep(step) !== null, ({ data }) => {
    // "Done" changes the step just before it closes the screen.
    const previousStep = getPreviousStep(selectImportStep(store.getState()));
    if (isWriting) {
      store.dispatch(
        openToast({ kind: 'info', message: `Still ${busy.toLowerCase()}, one moment` }),
      );
    } else if (previousStep) {
      store.dispatch(setImportStep(previousStep));
    } else {
      navigation.dispatch(data.action);
    }
  });

  useEffect(
    () => () => {
      if (!selectIsLocked(store.getState())) {
        store.dispatch(clearImport());
      }
    },
    [store],
  );
}

function ProgressStep(cardProps: MessageCardProps & { title: string }) {
  const percent = useAppSelector((state) => Math.round(100 * selectImportProgress(state)));
  return (
    <ImportScreen>
      <ImportStatusCard {...cardProps}>
        <ProgressBar label={cardProps.title} percent={percent} />
        <AppText aria-hidden variant="control" align="center" hasTabularNumerals>
          {percent}%
        </AppText>
      </ImportStatusCard>
    </ImportScreen>
  );
}

interface FailedStepProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
}

function FailedStep({ title, message, retryLabel, onRetry }: FailedStepProps) {
  return (
    <ImportScreen footer={<Button label={retryLabel} onPress={onRetry} />}>
      <ImportStatusCard
        icon="alert-circle-outline"
        tone="destructive"
        title={title}
        message={message}
      />
      <Notice icon="shield-checkmark-outline" tone="normal" title="Your diary is unchanged" />
    </ImportScreen>
  );
}

function CompleteStep({ result }: { result: ImportResult }) {
  const closeScreen = useCloseScreen();
  const undoAction = useUndoImport(closeScreen);
  const { entries, checkins, dayRecords } = result.change.after;
  const hasWrittenDays = [entries, checkins, dayRecords].some((records) => records?.length);
  return (
    <ImportScreen footer={<Button label="Done" onPress={closeScreen} />}>
      <ImportStatusCard
        icon="checkmark"
        tone="normal"
        title={IMPORT_WORDING[result.kind].complete}
        message={
          hasWrittenDays ? 'You’ll find these days in History.' : 'The changes are listed below.'
        }
      >
        {undoAction && <Button variant="secondary" icon="arrow-undo-outline" {...undoAction} />}
      </ImportStatusCard>
      <ChangeSummary summary={result.summary} kind={result.kind} phase="applied" />
      {result.previousPreferences && (
        <ListCard>
          <RowContent {...PREFERENCES_ROW} />
        </ListCard>
      )}
    </ImportScreen>
  );
}

/** Renders the step that the store holds. */
export function ImportFlow() {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectImportStep);
  const kind = useAppSelector(selectImportKind);
  const pickFile = usePickImportFile(kind);
  useImportExit(step);

  switch (step?.status) {
    case undefined:
      return (
        <ImportScreen>
          <ImportStatusCard
            icon="folder-open-outline"
            title="No file chosen"
            message="Choose a Fennel backup or a CSV."
          >
            <Button label="Choose a file" onPress={pickFile} />
          </ImportStatusCard>
        </ImportScreen>
      );
    case 'reading':
      return (
        <ProgressStep
          icon="search-outline"
          title="Reading the file"
          message="A long diary can take a few seconds."
        />
      );
    case 'invalid':
      return (
        <FailedStep
          title="Fennel can’t use this file"
          message={step.message}
          retryLabel="Choose another file"
          onRetry={pickFile}
        />
      );
    case 'password':
      return (
        <ImportScreen>
          <BackupPasswordStep
            backup={step.backup}
            onDecrypted={(bytes) => dispatch(readDecryptedBackup(step, bytes))}
          />
        </ImportScreen>
      );
    case 'mapping':
      return <CsvMapping step={step} />;
    case 'csvPreview':
      return <CsvPreviewPages step={step} />;
    case 'backupPreview':
      return <BackupPreviewPage step={step} />;
    case 'writing':
      return (
        <ProgressStep
          icon="download-outline"
          title={IMPORT_WORDING[kind].busy}
          message="Keep Fennel open until this is done."
        />
      );
    case 'writeFailed':
      return (
        <FailedStep
          title={SAVE_ERROR_MESSAGE}
          message={`${IMPORT_WORDING[kind].failed} Check that this phone has some free storage.`}
          retryLabel="Retry"
          onRetry={() => void dispatch(writeImport(step.request))}
        />
      );
    case 'complete':
      return <CompleteStep result={step.result} />;
  }
}
