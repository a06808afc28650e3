import { router } from 'expo-router';
import { useState } from 'react';

import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { MessageCard } from '@/components/ui/MessageCard';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { FoodTagId } from '@/domain/diet';
import { getDayKey } from '@/domain/timestamps';
import { TRIAL_ROUND_COUNT, type FoodTrial } from '@/domain/trial/foodTrial';
import {
  createTrial,
  createTrialDraft,
  findStartDayError,
  type TrialDraft,
} from '@/domain/trial/trialDraft';
import { formatTrialTitle } from '@/domain/trial/trialLabels';
import { useTodayKey } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useCloseScreen, useHardwareBack } from '@/hooks/useScreen';
import { useServices } from '@/hooks/useServices';
import { useGetCurrentTrialQuery, useStartTrialMutation } from '@/store/trialApi';

import { SafetyStep, SetupStep } from './TrialFormSteps';
import { TRIAL_ICON } from './TrialLinks';

const TITLE = 'Test a food';

function BlockedScreen({ trial }: { trial: FoodTrial }) {
  return (
    <StackScreen header={<StackHeader title={TITLE} />}>
      <MessageCard
        icon={TRIAL_ICON}
        title="One test at a time"
        message={`Two at once would blur each other. You can start another when your ${formatTrialTitle(trial.tagId).toLowerCase()} is over.`}
      >
        <Button variant="text" label="See your test" onPress={() => replaceWithTrial(trial)} />
      </MessageCard>
    </StackScreen>
  );
}

function replaceWithTrial({ id }: FoodTrial) {
  router.replace({ pathname: '/trial/[id]', params: { id } });
}

export function TrialForm({ requestedTagId }: { requestedTagId?: string }) {
  const { clock, crypto } = useServices();
  const closeScreen = useCloseScreen();
  const todayKey = useTodayKey();
  const [draft, setDraft] = useFormDraft('trialForm', '/trial/new', () =>
    createTrialDraft(requestedTagId),
  );
  const [startTrial, { isLoading, data: startChange }] = useStartTrialMutation();
  const isStarting = isLoading || Boolean(startChange);
  const { data: currentTrial } = useGetCurrentTrialQuery(todayKey, { skip: isStarting });
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { tagId } = draft;
  const isSafetyStep = draft.step === 'safety' && tagId !== null;

  function changeDraft(changedDraft: TrialDraft) {
    setErrorMessage(null);
    setIsConfirmed(false);
    setDraft(changedDraft);
  }

  function goBack() {
    if (isSafetyStep) {
      changeDraft({ ...draft, step: 'setup' });
    } else if (draft.portion.trim() !== '') {
      setIsDiscardDialogOpen(true);
    } else {
      closeScreen();
    }
  }

  function openSafetyStep() {
    const message = tagId === null ? 'Choose a food to test.' : findStartDayError(draft, todayKey);
    if (message === null) {
      changeDraft({ ...draft, step: 'safety' });
    } else {
      setErrorMessage(message);
    }
  }

  const submitDraft = useExclusiveAction(
    async (selectedTagId: FoodTagId) => {
      const now = clock.getTimestamp();
      // The chosen start day can pass while the safety step is open.
      if (findStartDayError(draft, getDayKey(now)) !== null) {
        changeDraft({ ...draft, step: 'setup' });
        return;
      }
      setErrorMessage(null);
      const randomBytes = await crypto.createRandomBytes(TRIAL_ROUND_COUNT);
      const trial = createTrial(
        { ...draft, tagId: selectedTagId },
        { id: crypto.createUuid(), now, randomBytes },
      );
      if (await startTrial(trial).unwrap()) {
        replaceWithTrial(trial);
      }
    },
    () => setErrorMessage(SAVE_ERROR_MESSAGE),
  );

  useHardwareBack(goBack);

  if (currentTrial && currentTrial.status !== 'ended') {
    return <BlockedScreen trial={currentTrial.trial} />;
  }
  return (
    <StackScreen
      // Each step starts at the top of its own scroll view.
      key={draft.step}
      header={
        <StackHeader title={isSafetyStep ? formatTrialTitle(tagId) : TITLE} onBack={goBack} />
      }
      errorMessage={errorMessage}
      isSaving={isStarting}
      footer={
        isSafetyStep ? (
          <Button
            label="Start the test"
            disabled={!isConfirmed || isStarting}
            onPress={() => submitDraft(tagId)}
          />
        ) : (
          <Button label="Continue" onPress={openSafetyStep} />
        )
      }
    >
      {isSafetyStep ? (
        <SafetyStep tagId={tagId} isConfirmed={isConfirmed} onConfirmedChange={setIsConfirmed} />
      ) : (
        <SetupStep draft={draft} onChange={changeDraft} />
      )}
      {isDiscardDialogOpen && (
        <DiscardDialog
          title="Leave without starting?"
          message="What you typed has not been saved."
          onConfirm={closeScreen}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </StackScreen>
  );
}
