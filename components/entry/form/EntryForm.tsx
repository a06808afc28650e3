import { StackScreen } from '@/components/navigation/StackScreen';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { hasUnsavedNotes, type EntryDraft } from '@/domain/entryDraft';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryFormHeader } from './EntryFormHeader';
import { MovementFields } from './MovementFields';
import { NotesField } from './NotesField';
import { RepeatMovementButton } from './RepeatMovementButton';
import { TimeField } from './TimeField';
import { useEntryDraft } from './useEntryDraft';
import { useEntrySubmission } from './useEntrySubmission';

export function EntryForm({ initialDraft }: { initialDraft: EntryDraft }) {
  const [draft, setEntry] = useEntryDraft(initialDraft);
  const { submitDraft, errorMessage, replaceMarkDialog } = useEntrySubmission(draft);
  const { entry } = draft;
  const isEditing = draft.source === 'existing';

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
      <TimeField draft={draft} onChange={(occurredAt) => setEntry({ ...entry, occurredAt })} />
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
      {replaceMarkDialog && <ConfirmDialog {...replaceMarkDialog} />}
    </StackScreen>
  );
}
