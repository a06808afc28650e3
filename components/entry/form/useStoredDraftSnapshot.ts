import { useState } from 'react';

import type { EntryDraft } from '@/domain/entryDraft';
import { useAppStore } from '@/hooks/useAppStore';

/** Returns the draft that the store held when the component mounted. */
export function useStoredDraftSnapshot(): EntryDraft | null {
  const store = useAppStore();
  const [draft] = useState(() => store.getState().entryDraft.draft);
  return draft;
}
