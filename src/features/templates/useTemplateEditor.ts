import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TemplateContent } from '@/domain/entities/template';
import type { FormSchema } from '@/domain/forms/schema';
import type { Language } from '@/domain/primitives';
import { getStarterTemplate, STARTER_IDS } from '@/domain/templates/starters';
import { createBlankTemplate } from '@/domain/templates/starters/blank';
import { listExceededCounts } from '@/domain/templates/validateTemplate';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';

import { saveDraft, selectTemplateEntry, type TemplateEntry } from './templateDrafts';
import { formatTemplateError } from './templateTexts';
import { useTemplateEntries } from './useTemplateEntries';

export interface TemplateRouteParams {
  templateId: string;
  /** A starter ID or `blank`: the content of a new template, which is not stored before its first edit. */
  starter?: string;
}

export interface TemplateEditor extends TemplateEntry {
  /** Reads the store, for a handler that runs after later renders, such as Undo. */
  getCurrentEntry: () => TemplateEntry | undefined;
  updateContent: (changes: Partial<TemplateContent>) => void;
  /** Returns false, and tells the user why, if the result would have too many fields or sections. */
  updateSchema: (getSchema: (schema: FormSchema) => FormSchema) => boolean;
  openScreen: (
    screen: 'field' | 'section' | 'preview',
    params?: { sectionKey?: string; fieldKey?: string; type?: string },
  ) => void;
}

function findStarterContent(starter: string | undefined, language: Language): TemplateContent | undefined {
  if (starter === 'blank') return createBlankTemplate(language);
  const starterId = STARTER_IDS.find((id) => id === starter);
  return starterId && getStarterTemplate(starterId, language);
}

/** Returns null if `templateId` is unknown and `starter` names no content. */
export function useTemplateEditor({ templateId, starter }: TemplateRouteParams): TemplateEditor | null {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { showWarning } = useToast();
  const store = useAppStore();
  const starterContent = useMemo(() => findStarterContent(starter, language), [starter, language]);
  const entries = useTemplateEntries();
  const starterEntry = starterContent && { templateId, content: starterContent };
  const entry = entries.find((candidate) => candidate.templateId === templateId) ?? starterEntry;
  if (!entry) return null;

  function getCurrentEntry(): TemplateEntry | undefined {
    return selectTemplateEntry(store.getState(), templateId) ?? starterEntry;
  }

  function updateContent(changes: Partial<TemplateContent>): void {
    const content = getCurrentEntry()?.content;
    if (content) store.dispatch(saveDraft(templateId, { ...content, ...changes }, starterContent));
  }

  return {
    ...entry,
    getCurrentEntry,
    updateContent,
    updateSchema(getSchema) {
      const content = getCurrentEntry()?.content;
      if (!content) return false;
      const schema = getSchema(content.schema);
      const [errorCode] = listExceededCounts(schema);
      if (errorCode) showWarning(formatTemplateError(t, errorCode));
      else updateContent({ schema });
      return !errorCode;
    },
    openScreen: (screen, params) =>
      router.navigate({
        pathname: `/templates/[templateId]/${screen}`,
        params: { templateId, starter, ...params },
      }),
  };
}
