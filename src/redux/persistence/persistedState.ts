import { groupBy } from '@/domain/collections';

import { AGGREGATE_KINDS, EMPTY_DATABASE, type Aggregate, type AggregateKind } from '../database/aggregate';
import { diffShardedMaps, diffShards, getEntry, setEntries } from '../database/shardedMap';
import type { RootState } from '../rootReducer';
import { INITIAL_SYNC_STATE, type SyncState } from '../syncStateSlice';

// Maps the persisted slices to records named `<aggregate kind>:<key>`, `draft:<key>` and `sync:state`.

export const PERSISTED_SLICES = ['database', 'drafts', 'syncState'] as const;
export type PersistedState = Pick<RootState, (typeof PERSISTED_SLICES)[number]>;

export const SYNC_STATE_RECORD = 'sync:state';
const DRAFT_GROUP = 'draft';

function parseRecordName(name: string): { group: string; key: string } {
  const separatorIndex = name.indexOf(':');
  return { group: name.slice(0, separatorIndex), key: name.slice(separatorIndex + 1) };
}

export function listChangedRecordNames(previous: PersistedState, next: PersistedState): string[] {
  return [
    ...AGGREGATE_KINDS.flatMap((kind) =>
      diffShardedMaps(previous.database[kind], next.database[kind]).map((key) => `${kind}:${key}`),
    ),
    ...diffShards(previous.drafts, next.drafts).map((key) => `${DRAFT_GROUP}:${key}`),
    ...(previous.syncState === next.syncState ? [] : [SYNC_STATE_RECORD]),
  ];
}

export function getRecordValue(state: PersistedState, name: string): unknown {
  if (name === SYNC_STATE_RECORD) return state.syncState;
  const { group, key } = parseRecordName(name);
  return group === DRAFT_GROUP ? state.drafts[key] : getEntry(state.database[group as AggregateKind], key);
}

/** The format version vouches for the shape of the records, so their rows are not validated again. */
export function assembleState(records: [name: string, value: unknown][]): PersistedState {
  const recordsByGroup = groupBy(records, ([name]) => parseRecordName(name).group);
  const listGroupEntries = (group: string): [string, unknown][] =>
    (recordsByGroup.get(group) ?? []).map(([name, value]) => [parseRecordName(name).key, value]);

  const database = { ...EMPTY_DATABASE };
  for (const kind of AGGREGATE_KINDS) {
    database[kind] = setEntries(database[kind], listGroupEntries(kind) as [string, Aggregate][]);
  }
  const syncState = records.find(([name]) => name === SYNC_STATE_RECORD)?.[1] as SyncState | undefined;
  return {
    database,
    drafts: Object.fromEntries(listGroupEntries(DRAFT_GROUP)),
    syncState: syncState ?? INITIAL_SYNC_STATE,
  };
}
