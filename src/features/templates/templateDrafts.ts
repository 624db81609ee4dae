import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FormTemplate, TemplateContent } from '@/domain/entities/template';
import { sortByText } from '@/domain/searchText';
import { isSameContent, pickContent, templateContentSchema } from '@/domain/templates/templateContent';
import { rowsPulled } from '@/redux/database/actions';
import { draftRemoved, draftSaved } from '@/redux/draftsSlice';
import type { RootState } from '@/redux/rootReducer';
import { selectLatestTemplates } from '@/redux/selectors/templates';
import type { AppThunk } from '@/redux/store';

const draftSchema = z.object({
  templateId: z.string(),
  /** The latest version when the draft was started; 0 for a new template. */
  baseVersion: z.int(),
  /** Changes with each edit, and is the idempotency key of publishing. */
  revisionId: z.string(),
  content: templateContentSchema.extend({ title: z.string() }),
});
type TemplateDraft = z.infer<typeof draftSchema>;

/** A template as the admin sees it on this device. */
export interface TemplateEntry {
  templateId: string;
  /** The content of the draft, or else of the latest version. */
  content: TemplateContent;
  latest?: FormTemplate;
  draft?: TemplateDraft;
}

function getDraftKey(templateId: string): string {
  return `template:${templateId}`;
}

/** Ordered by title. */
export const selectTemplateEntries = createSelector(
  [selectLatestTemplates, (state: RootState) => state.drafts],
  (latestVersions, drafts) => {
    const entries = new Map<string, TemplateEntry>();
    for (const latest of latestVersions) {
      entries.set(latest.templateId, { templateId: latest.templateId, content: pickContent(latest), latest });
    }
    for (const draft of Object.values(drafts).flatMap((value) => draftSchema.safeParse(value).data ?? [])) {
      const { templateId, content } = draft;
      entries.set(templateId, { ...entries.get(templateId), templateId, content, draft });
    }
    return sortByText([...entries.values()], ({ content }) => content.title);
  },
);

export function selectTemplateEntry(state: RootState, templateId: string): TemplateEntry | undefined {
  return selectTemplateEntries(state).find((entry) => entry.templateId === templateId);
}

export function discardDraft(templateId: string): ReturnType<typeof draftRemoved> {
  return draftRemoved(getDraftKey(templateId));
}

/** Removes the draft instead if `content` equals the latest version, or for a new template `starterContent`. */
export function saveDraft(
  templateId: string,
  content: TemplateContent,
  starterContent?: TemplateContent,
): AppThunk {
  return (dispatch, getState, { createId }) => {
    const entry = selectTemplateEntry(getState(), templateId);
    const unchangedContent = entry?.latest ?? starterContent;
    if (unchangedContent && isSameContent(content, unchangedContent)) {
      dispatch(discardDraft(templateId));
      return;
    }
    const baseVersion = entry?.draft?.baseVersion ?? entry?.latest?.version ?? 0;
    const draft: TemplateDraft = { templateId, baseVersion, revisionId: createId(), content };
    dispatch(draftSaved({ key: getDraftKey(templateId), value: draft }));
  };
}

/** True if the server published the draft but its response was lost. */
export function isDraftPublished({ draft, latest }: TemplateEntry): boolean {
  if (!draft || !latest) return false;
  const { content, baseVersion } = draft;
  return latest.version > baseVersion && isSameContent({ ...content, title: content.title.trim() }, latest);
}

export function publishTemplate({
  templateId,
  content,
  latest,
  draft,
}: TemplateEntry): AppThunk<Promise<FormTemplate>> {
  return async (dispatch, getState, { commands }) => {
    const input = { templateId, knownVersion: latest?.version ?? 0, content };
    // An unedited starter has no draft.
    const template = await commands.execute('publishTemplate', input, draft?.revisionId ?? templateId);
    dispatch(rowsPulled({ table: 'templates', rows: [template] }));

    const currentDraft = selectTemplateEntry(getState(), templateId)?.draft;
    dispatch(discardDraft(templateId));
    // An edit during the request becomes a draft of the new version.
    if (currentDraft && currentDraft.revisionId !== draft?.revisionId)
      dispatch(saveDraft(templateId, currentDraft.content));
    return template;
  };
}
