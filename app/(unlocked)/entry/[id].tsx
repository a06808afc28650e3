import { useLocalSearchParams } from 'expo-router';

import { EntryForm } from '@/components/entry/form/EntryForm';
import { useStoredDraftSnapshot } from '@/components/entry/form/useStoredDraftSnapshot';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { createEntryDraft } from '@/domain/entryDraft';
import { useGetEntryQuery } from '@/store/diary/diaryApi';

export default function EditEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedDraft = useStoredDraftSnapshot();
  const query = useGetEntryQuery(id);
  const entry = query.currentData;

  if (entry) {
    const draft = storedDraft?.entry.id === id ? storedDraft : createEntryDraft('existing', entry);
    return <EntryForm key={id} initialDraft={draft} />;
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
