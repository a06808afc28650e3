import { useState } from 'react';

import { EntryForm } from '@/components/entry/form/EntryForm';
import { useStoredDraftSnapshot } from '@/components/entry/form/useStoredDraftSnapshot';
import { createNormalMovement } from '@/domain/entry';
import { createEntryDraft } from '@/domain/entryDraft';
import { useServices } from '@/hooks/useServices';
import { createNewEntryParams } from '@/store/diary/newEntryParams';

export default function NewEntryRoute() {
  const services = useServices();
  const storedDraft = useStoredDraftSnapshot();
  const [initialDraft] = useState(() =>
    storedDraft && storedDraft.source !== 'existing'
      ? storedDraft
      : createEntryDraft('new', createNormalMovement(createNewEntryParams(services))),
  );
  return <EntryForm initialDraft={initialDraft} />;
}
