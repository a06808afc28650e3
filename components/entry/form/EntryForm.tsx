import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { RepeatMovementCard } from '@/components/entry/RepeatMovementCard';
import { useEntrySaver } from '@/components/entry/useEntrySaver';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { isMovement, MAX_NOTES_LENGTH, type Entry, type MovementEntry } from '@/domain/entry';
import {
  finalizeEntryDraft,
  hasUnsavedText,
  findEntryDraftError,
  type EntryDraft,
} from '@/domain/entryDraft';
import { copyObservations, formatCopiedObservations } from '@/domain/history/previousMovement';
import type { Timestamp } from '@/domain/timestamps';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useCloseScreen } from '@/hooks/useScreen';
import { useServices } from '@/hooks/useServices';
import { useGetPreviousMovementQuery } from '@/store/diaryApi';

import { DeleteEntryButton } from './DeleteEntryButton';
import { DurationField } from './DurationField';
import { EntryFormHeader } from './EntryFormHeader';
import { MovementFields } from './MovementFields';
import { TimeField } from './TimeField';

interface RepeatFieldProps {
  movement: MovementEntry;
  /** The initial `occurredAt` of the draft. The latest movement up to this time is copied. */
  initialTime: Timestamp;
  onChange: (movement: MovementEntry) => void;
}

function RepeatField({ movement, initialTime, onChange }: RepeatFieldProps) {
  const { accessibility, haptics } = useServices();
  const { currentData: previousMovement } = useGetPreviousMovementQuery(initialTime);
  const summary = previousMovement && formatCopiedObservations(previousMovement);
  if (!previousMovement || !summary) {
    return null;
  }

  const repeatedMovement = copyObservations(previousMovement, movement);

  function repeatMovement() {
    haptics.playSelection();
    accessibility.announceMessage(`Filled in: ${summary}`);
    onChange(repeatedMovement);
  }

  return (
    <RepeatMovementCard
      bristol={previousMovement.bristol}
      summary={summary}
      icon={
        shallowEqual(movement, repeatedMovement) ? 'checkmark-circle' : 'arrow-down-circle-outline'
      }
      onPress={repeatMovement}
    />
  );
}

interface EntryFormProps {
  /** The form's own route, which reopens it. */
  href: string;
  createDraft: () => EntryDraft;
}

export function EntryForm({ href, createDraft }: EntryFormProps) {
  const { clock } = useServices();
  const closeScreen = useCloseScreen();
  const [draft, setDraft] = useFormDraft('entryForm', href, createDraft);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { entry, initialEntry } = draft;
  const isEditing = draft.source === 'existing';
  const { saveEntry, replacementDialog } = useEntrySaver({
    asksAboutFoods: () => !isEditing,
    onSavingChange: setIsSaving,
    onSaved: closeScreen,
    onFailure: ({ message }) => setErrorMessage(message),
  });

  function changeDraft(changedDraft: EntryDraft) {
    setErrorMessage(null);
    setDraft(changedDraft);
  }

  function changeEntry(changedEntry: Entry) {
    changeDraft({ ...draft, entry: changedEntry });
  }

  const submitDraft = useExclusiveAction(async () => {
    const now = clock.getTimestamp();
    const draftError = findEntryDraftError(draft, now);
    setErrorMessage(draftError);
    if (draftError === null) {
      await saveEntry({
        entry: finalizeEntryDraft(draft, now),
        shouldClearTimer: draft.source === 'timer',
      });
    }
  });

  return (
    <StackScreen
      header={
        <EntryFormHeader
          title={isEditing ? 'Edit entry' : 'Detailed log'}
          hasUnsavedText={hasUnsavedText(draft)}
          isSaving={isSaving}
        />
      }
      footer={
        <View style={styles.footer}>
          {isEditing && <DeleteEntryButton entry={initialEntry} isDisabled={isSaving} />}
          <Button label="Save" onPress={submitDraft} style={styles.saveButton} />
        </View>
      }
      errorMessage={errorMessage}
      isSaving={isSaving}
    >
      <TimeField draft={draft} onChange={changeEntry} />
      {isMovement(entry) && (
        <>
          {!isEditing && (
            <RepeatField
              movement={entry}
              initialTime={initialEntry.occurredAt}
              onChange={changeEntry}
            />
          )}
          <MovementFields movement={entry} onChange={changeEntry} />
          <DurationField draft={draft} onChange={changeDraft} />
        </>
      )}
      <Card>
        <TextField
          label="Notes"
          multiline
          value={entry.notes}
          maxCharacterCount={MAX_NOTES_LENGTH}
          placeholder="Anything to add?"
          onChangeText={(notes) => changeEntry({ ...entry, notes })}
        />
      </Card>
      {replacementDialog && <ConfirmDialog {...replacementDialog} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  saveButton: { flex: 1 },
});
