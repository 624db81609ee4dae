import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { discardDraft, isDraftPublished, selectTemplateEntries, type TemplateEntry } from './templateDrafts';

/** Returns all templates, and removes each draft that a pulled version shows to be published. */
export function useTemplateEntries(): TemplateEntry[] {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectTemplateEntries);
  useEffect(() => {
    for (const { templateId } of entries.filter(isDraftPublished)) dispatch(discardDraft(templateId));
  }, [entries, dispatch]);
  return entries;
}
