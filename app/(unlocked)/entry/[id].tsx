import { useLocalSearchParams } from 'expo-router';

import { EntryForm } from '@/components/entry/form/EntryForm';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { createEntryDraft } from '@/domain/entryDraft';
import { useGetEntryQuery } from '@/store/diaryApi';

export default function EditEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();

  const query = useGetEntryQuery(id);
  const entry = query.currentData;

  if (entry) {
    return (
      <EntryForm
        key={id}
        href={`/entry/${id}`}
        createDraft={() => createEntryDraft('existing', entry)}
      />
    );
  }
  return (
    <StackScreen header={<StackHeader title="Edit entry" />}>
      {entry === null ? (
        <MessageCard icon="search-outline" message="This entry is no longer in your diary." />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
