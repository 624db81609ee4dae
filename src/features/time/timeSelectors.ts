import { createSelector } from '@reduxjs/toolkit';

import { isFinished, sortByStart } from '@/domain/entities/timeEntry';
import { findOverlappingIds } from '@/domain/time/overlaps';
import { isWriteTo } from '@/redux/database/syncOp';
import { selectTimeEntries } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectOps } from '@/redux/selectors/syncStatus';

/** The current user's entries in chronological order. The selectors below cover only these. */
export const selectOwnEntries = createSelector([selectTimeEntries, selectCurrentUser], (entries, user) =>
  sortByStart(entries.filter(({ userId }) => userId === user.id)),
);

export const selectFinishedEntries = createSelector([selectOwnEntries], (entries) =>
  entries.filter(isFinished),
);

export const selectRunningTimer = createSelector([selectOwnEntries], (entries) =>
  entries.findLast(({ end }) => end === null),
);

export const selectOverlappingIds = createSelector([selectOwnEntries], findOverlappingIds);

/** The versions that the server does not have yet, deletions included, in the order of their writes. */
export const selectUnsentEntries = createSelector([selectOps], (ops) =>
  ops
    .flatMap((syncOp) => (isWriteTo(syncOp, 'timeEntries') ? [syncOp.payload] : []))
    .sort((first, second) => first.updatedAt - second.updatedAt),
);
