import { useState } from 'react';

import { useEntrySaver } from '@/components/entry/useEntrySaver';
import { StackScreen } from '@/components/navigation/StackScreen';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Entry } from '@/domain/entry';
import {
  finalizeEntryDraft,
  hasFutureTime,
  hasUnsavedNotes,
  type EntryDraft,
} from '@/domain/entryDraft';
import type { Timestamp } from '@/domain/timestamps';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryFormHeader } from './EntryFormHeader';
import { MovementFields } from './MovementFields';
import { NotesField } from './NotesField';
import { RepeatMovementButton } from './RepeatMovementButton';
import { TimeField } from './TimeField';

const FUTURE_TIME_MESSAGES = {
  movement: 'That time is in the future. Choose an earlier one.',
  no_poop: 'That day is in the future. Choose an earlier one.',
};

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
  const { entry } = draft;
  const isEditing = draft.source === 'existing';
  const { saveEntry, replacementDialog } = useEntrySaver({
    asksAboutFoods: () => !isEditing,
    onSaved: closeScreen,
    onFailure: ({ message }) => setErrorMessage(message),
  });

  function setEntry(changedEntry: Entry) {
    setDraft({ ...draft, entry: changedEntry });
  }

  function changeTime(occurredAt: Timestamp) {
    setErrorMessage(null);
    setEntry({ ...entry, occurredAt, timeUnknown: false });
  }

  const submitDraft = useExclusiveAction(async () => {
    const now = clock.getTimestamp();
    if (hasFutureTime(draft, now)) {
      setErrorMessage(FUTURE_TIME_MESSAGES[entry.kind]);
      return;
    }
    setErrorMessage(null);
    await saveEntry({
      entry: finalizeEntryDraft(draft, now),
      shouldClearTimer: draft.source === 'timer',
    });
  });

  return (
    <StackScreen
      header={
        <EntryFormHeader
          title={isEditing ? 'Edit entry' : 'Detailed log'}
          errorMessage={errorMessage}
          hasUnsavedNotes={hasUnsavedNotes(draft)}
          onSave={submitDraft}
        />
      }
    >
      <TimeField draft={draft} onChange={changeTime} />
      {!isEditing && entry.kind === 'movement' && (
        <RepeatMovementButton
          movement={entry}
          initialTime={draft.initialEntry.occurredAt}
          onChange={setEntry}
        />
      )}
      {entry.kind === 'movement' && <MovementFields movement={entry} onChange={setEntry} />}
      <NotesField notes={entry.notes} onChange={(notes) => setEntry({ ...entry, notes })} />
      {isEditing && <DeleteEntryButton entry={draft.initialEntry} />}
      {replacementDialog && <ConfirmDialog {...replacementDialog} />}
    </StackScreen>
  );
}
