import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import {
  closeForm,
  openForm,
  setFormDraft,
  type FormDrafts,
  type OpenForms,
} from '@/store/draftSlice';

import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * Returns the draft of a form route and its setter. The store owns the draft until the user leaves
 * the route, so the form at `href` comes back after a lock or the end of the process.
 */
export function useFormDraft<Name extends keyof FormDrafts>(
  name: Name,
  href: string,
  createDraft: () => FormDrafts[Name],
): [FormDrafts[Name], (draft: FormDrafts[Name]) => void] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [initialForm] = useState(() => ({ href, draft: createDraft() }));
  const form = useAppSelector(({ drafts }): OpenForms[Name] => drafts.forms[name]);

  useEffect(() => {
    dispatch(openForm({ [name]: initialForm }));
    return navigation.addListener('beforeRemove', () => dispatch(closeForm(name)));
  }, [dispatch, navigation, name, initialForm]);

  return [
    form?.href === href ? form.draft : initialForm.draft,
    (draft) => dispatch(setFormDraft({ [name]: { href, draft } })),
  ];
}
