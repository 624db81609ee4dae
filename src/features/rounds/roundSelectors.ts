import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { FormSchema } from '@/domain/forms/schema';
import type { FormValue } from '@/domain/forms/values';
import type { Process } from '@/domain/processes/process';
import { pickSharedValues } from '@/domain/schedules/roundForm';
import { getRoundProgress, groupByRound, isSiteDone } from '@/domain/schedules/rounds';
import type { RootState } from '@/redux/rootReducer';
import {
  selectEditRefusal,
  selectFormValues,
  selectProcessAggregate,
  selectProcesses,
} from '@/redux/selectors/processes';
import { selectChildRows } from '@/redux/selectors/rows';

export type SharedValues = Record<string, FormValue>;

const DRAFT_KEY_PREFIX = 'roundValues:';
const NO_SITES: readonly Process[] = [];
const NO_VALUES: SharedValues = {};

const selectSitesByRound = createSelector([selectProcesses], groupByRound);

export function selectRoundSites(state: RootState, roundId: string | undefined): readonly Process[] {
  return selectSitesByRound(state).get(roundId) ?? NO_SITES;
}

export function isRoundComplete(sites: readonly Process[]): boolean {
  const { doneCount, siteCount } = getRoundProgress(sites);
  return siteCount > 0 && doneCount === siteCount;
}

/** Counts the sites that the server has as submitted or approved. */
export function selectReceivedCount(state: RootState, roundId: string): number {
  const serverSites = selectRoundSites(state, roundId).flatMap(
    ({ id }) => selectProcessAggregate(state, id).rows.processes?.[id] ?? [],
  );
  return serverSites.filter(isSiteDone).length;
}

export function getSharedDraftKey(roundId: string): string {
  return DRAFT_KEY_PREFIX + roundId;
}

export function selectHasEditableSite(state: RootState, roundId: string): boolean {
  return selectRoundSites(state, roundId).some(({ id }) => selectEditRefusal(state, id) === null);
}

/** Whether the user can still record a site in a round of `scheduleId` that is due on `date`. */
export function selectHasOpenRound(state: RootState, scheduleId: string, date: string): boolean {
  return selectProcesses(state).some(
    ({ id, round, dueDate }) =>
      round?.scheduleId === scheduleId && dueDate === date && selectEditRefusal(state, id) === null,
  );
}

export function selectObsoleteDraftKey(state: RootState): string | undefined {
  return Object.keys(state.drafts).find(
    (key) =>
      key.startsWith(DRAFT_KEY_PREFIX) && !selectHasEditableSite(state, key.slice(DRAFT_KEY_PREFIX.length)),
  );
}

const getSharedValues = weakMapMemoize(pickSharedValues);

/** The shared answers are a draft until a site is recorded. From then on they are read from the latest site. */
export function selectSharedValues(state: RootState, roundId: string, schema: FormSchema): SharedValues {
  const draft = state.drafts[getSharedDraftKey(roundId)] as SharedValues | undefined;
  if (draft) return draft;
  const [latestSite] = selectRoundSites(state, roundId)
    .filter(({ startedAt }) => startedAt !== null)
    .sort((first, second) => getLastEditTime(state, second) - getLastEditTime(state, first));
  return latestSite ? getSharedValues(schema, selectFormValues(state, latestSite.id)) : NO_VALUES;
}

function getLastEditTime(state: RootState, { id }: Process): number {
  return Math.max(0, ...selectChildRows(state, 'fieldValues', id).map(({ updatedAt }) => updatedAt));
}
