import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entryDraft';
import { useAppDispatch } from '@/hooks/useAppStore';
import { clearEntryDraft, storeEntryDraft } from '@/store/diary/entryDraftSlice';

/** Holds the form's draft and mirrors it into the store until the user leaves the screen. */
export function useEntryDraft(initialDraft: EntryDraft): [EntryDraft, (entry: Entry) => void] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [draft, setDraft] = useState(initialDraft);

  useEffect(() => {
    // The screen stays mounted during its closing transition, after the draft is cleared.
    if (navigation.isFocused()) {
      dispatch(storeEntryDraft(draft));
    }
  }, [dispatch, navigation, draft]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(clearEntryDraft())),
    [dispatch, navigation],
  );

  return [draft, (entry) => setDraft({ ...draft, entry })];
}
