import { useLocalSearchParams } from 'expo-router';

import { EntryForm } from '@/components/entry/form/EntryForm';
import { StackHeader } from '@/components/navigation/StackHeader';
import { MissingRecordCard, StackScreen } from '@/components/navigation/StackScreen';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { createEntryDraft } from '@/domain/entryDraft';
import { useAppSelector } from '@/hooks/useAppStore';
import { useGetEntryQuery } from '@/store/diaryApi';

export default function EditEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const href = `/entry/${id}`;

  const query = useGetEntryQuery(id);
  // Undo can delete the entry while its form is open, and the draft must still come back.
  const draftEntry = useAppSelector(({ drafts: { forms } }) =>
    forms.entryForm?.href === href ? forms.entryForm.draft.initialEntry : undefined,
  );
  const entry = draftEntry ?? query.currentData;

  if (entry) {
    return (
      <EntryForm key={id} href={href} createDraft={() => createEntryDraft('existing', entry)} />
    );
  }
  return (
    <StackScreen header={<StackHeader title="Edit entry" />}>
      {entry === null ? (
        <MissingRecordCard message="This entry is no longer in your diary." />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
