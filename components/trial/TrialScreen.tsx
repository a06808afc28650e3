import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/navigation/StackHeader';
import { MissingRecordCard, StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SPACING } from '@/constants/layout';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { getDayKey } from '@/domain/timestamps';
import type { FoodTrial } from '@/domain/trial/foodTrial';
import { formatTrialTitle } from '@/domain/trial/trialLabels';
import type { TrialOverview } from '@/domain/trial/trialOverview';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useTodayKey } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useCloseScreen } from '@/hooks/useScreen';
import { useServices } from '@/hooks/useServices';
import { useWriteRecordsMutation } from '@/store/diaryApi';
import { openToast } from '@/store/toastSlice';
import { useGetTrialOverviewQuery } from '@/store/trialApi';

import { TrialProgress } from './TrialProgress';
import { TrialResultCards } from './TrialResultCards';

function StopButton({ trial }: { trial: FoodTrial }) {
  const { clock } = useServices();

  // The dialog leaves with this button, once the screen reads the stopped trial.
  const { openDialog, dialogProps } = useConfirmedWrite(() => {
    const now = clock.getTimestamp();
    return { saved: { foodTrials: [{ ...trial, stoppedOn: getDayKey(now), updatedAt: now }] } };
  });

  return (
    <>
      <Button variant="destructiveText" label="Stop the test" onPress={openDialog} />
      {dialogProps && (
        <ConfirmDialog
          {...dialogProps}
          title="Stop this test?"
          message="You’ll see the finished rounds, but no result. A stopped test can’t be picked up again."
          confirmLabel="Stop"
          cancelLabel="Keep going"
          isDestructive
        />
      )}
    </>
  );
}

export function TrialScreen({ id }: { id: string }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const todayKey = useTodayKey();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const [writeRecords, deletion] = useWriteRecordsMutation();
  // A skipped query keeps its data, so a deleted trial stays visible while the screen closes.
  const query = useGetTrialOverviewQuery(
    { id, todayKey },
    { skip: deletion.isLoading || deletion.isSuccess },
  );
  const overview = query.data;

  const deleteTrial = useExclusiveAction(async ({ trial, status }: TrialOverview) => {
    const { data: change } = await writeRecords({ deleted: { foodTrials: [trial] } });
    if (change) {
      setIsDeleteDialogOpen(false);
      closeScreen();
      // Undo of an open trial could bring it back beside a newly started one.
      const undoableChange = status === 'ended' ? change : undefined;
      dispatch(openToast({ kind: 'success', message: 'Test deleted', undoableChange }));
    }
  });

  function closeDeleteDialog() {
    deletion.reset();
    setIsDeleteDialogOpen(false);
  }

  if (!overview || query.isError) {
    return (
      <StackScreen header={<StackHeader title="Food test" />}>
        {overview === null ? (
          <MissingRecordCard message="This test is no longer in your diary." />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen header={<StackHeader title={formatTrialTitle(overview.trial.tagId)} />}>
      {overview.status === 'ended' ? (
        <TrialResultCards overview={overview} />
      ) : (
        <TrialProgress overview={overview} />
      )}
      <View style={styles.actions}>
        {overview.status === 'running' && <StopButton trial={overview.trial} />}
        <Button
          variant="destructiveText"
          label="Delete the test"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </View>
      {isDeleteDialogOpen && (
        <ConfirmDialog
          title="Delete this test?"
          message="Its plan and result go. Your entries and foods stay."
          confirmLabel="Delete"
          isDestructive
          errorMessage={deletion.isError ? SAVE_ERROR_MESSAGE : null}
          onConfirm={() => deleteTrial(overview)}
          onCancel={closeDeleteDialog}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
});
