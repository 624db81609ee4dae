import isEqual from 'lodash.isequal';

import type { SubmittedForm } from '@/domain/defects/defectRecords';
import { sortByPriority } from '@/domain/defects/sortDefects';
import type { Defect } from '@/domain/entities/defect';
import { PROCESS_CONTEXT_ID, type OpenDefect, type ProcessContext } from '@/domain/entities/processContext';
import { extractCondition } from '@/domain/previousCondition/extractCondition';
import type { PreviousCondition } from '@/domain/previousCondition/previousCondition';
import type { Process } from '@/domain/processes/process';

import { readRows } from '../database/readRows';
import type { PreparedWrites } from '../processes/processTransaction';
import type { CommandTransaction, SiteReference } from './siteHistory';
import { takeWithinBytes } from './takeWithinBytes';

/** For each of a context's three lists. A document holds 1 MiB, and a device stores 1 MB per process. */
const MAX_LIST_BYTES = 150_000;
/** A transaction holds 10 MiB. */
const MAX_REFRESH_BYTES = 5_000_000;
/** The missed processes of a schedule are never started, so only those due last are refreshed. */
const MAX_REFRESHED_PROCESS_COUNT = 100;

export function extractBoundedCondition(form: SubmittedForm, submittedAt: number): PreviousCondition | null {
  const condition = extractCondition(form, submittedAt);
  return (
    condition && {
      submittedAt,
      instances: takeWithinBytes(condition.instances, MAX_LIST_BYTES),
      answers: takeWithinBytes(condition.answers, MAX_LIST_BYTES),
    }
  );
}

function listOpenDefects({ followUpDefectIds }: Process, defects: readonly Defect[]): OpenDefect[] {
  const openDefects = sortByPriority(defects.filter(({ status }) => status === 'open'))
    .map(({ id, location, description, severity, dueDate, reportedAt, mediaKeys }) => {
      const isFollowUp = followUpDefectIds.includes(id);
      return { id, location, description, severity, dueDate, reportedAt, mediaKeys, isFollowUp };
    })
    .sort((first, second) => Number(second.isFollowUp) - Number(first.isFollowUp));
  return takeWithinBytes(openDefects, MAX_LIST_BYTES);
}

/** A context without content has the `deleted` flag. */
export function createProcessContext(
  process: Process,
  defects: readonly Defect[],
  previousCondition: PreviousCondition | null | undefined,
): ProcessContext {
  const openDefects = listOpenDefects(process, defects);
  const mediaKeys = [...openDefects, ...(previousCondition?.answers ?? [])].flatMap((item) => item.mediaKeys);
  return {
    id: PROCESS_CONTEXT_ID,
    processId: process.id,
    mediaKeys: [...new Set(mediaKeys)],
    openDefects,
    ...(previousCondition && { previousCondition }),
    deleted: openDefects.length === 0 && !previousCondition,
  };
}

interface SiteUpdate {
  site: SiteReference;
  /** Includes every defect that is open at the site after the transaction. */
  defects: readonly Defect[];
  /** Replaces the previous condition in the processes of one template. */
  latest?: { templateId: string; condition: PreviousCondition | null };
}

/** Rewrites the context of each unstarted process at the site, unless it is unchanged. */
export async function prepareContextRefresh(
  { context, transaction }: CommandTransaction,
  { site, defects, latest }: SiteUpdate,
): Promise<PreparedWrites> {
  const { getCollection } = context.database;
  const unstartedProcesses = await readRows(
    transaction,
    getCollection('processes')
      .where('propertyId', '==', site.propertyId)
      .where('unitId', '==', site.unitId)
      .where('startedAt', '==', null)
      .where('closedAt', '==', null)
      .orderBy('dueDate', 'desc')
      .limit(MAX_REFRESHED_PROCESS_COUNT),
  );

  async function readChangedContext(process: Process): Promise<ProcessContext | null> {
    const document = await transaction.get(getCollection('context', process.id).doc(PROCESS_CONTEXT_ID));
    const { syncedAt, ...stored } = document.data() ?? createProcessContext(process, [], null);
    const condition = latest?.templateId === process.templateId ? latest.condition : stored.previousCondition;
    const refreshed = createProcessContext(process, defects, condition);
    return isEqual(refreshed, stored) ? null : refreshed;
  }

  const contexts = await Promise.all(unstartedProcesses.map(readChangedContext));
  const changedContexts = contexts.filter((row) => row !== null);
  return () => {
    for (const row of takeWithinBytes(changedContexts, MAX_REFRESH_BYTES)) {
      transaction.set(getCollection('context', row.processId).doc(row.id), row);
      // Advances `syncedAt`, so that devices pull the context.
      transaction.set(getCollection('processes').doc(row.processId), {}, { merge: true });
    }
  };
}
