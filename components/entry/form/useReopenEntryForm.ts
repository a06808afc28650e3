import { router } from 'expo-router';
import { useEffect } from 'react';

import { useStoredDraftSnapshot } from './useStoredDraftSnapshot';

/** Reopens the form whose draft was left in the store when the navigator was last unmounted. */
export function useReopenEntryForm(): void {
  const draft = useStoredDraftSnapshot();

  useEffect(() => {
    if (draft?.source === 'existing') {
      router.navigate({ pathname: '/entry/[id]', params: { id: draft.entry.id } });
    } else if (draft) {
      router.navigate('/entry/new');
    }
  }, [draft]);
}
