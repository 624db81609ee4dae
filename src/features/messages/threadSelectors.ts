import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { indexById } from '@/domain/collections';
import { isUnread, type Message } from '@/domain/entities/message';
import { sortMessages } from '@/domain/messages/timeline';
import { isParticipant, type Process } from '@/domain/processes/process';
import { getAggregate, type Aggregate } from '@/redux/database/aggregate';
import { getRow, listRows } from '@/redux/database/applyOps';
import type { RootState } from '@/redux/rootReducer';
import { selectProcess, selectProcessAggregate, selectProcesses } from '@/redux/selectors/processes';
import { createAggregateSelector } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';

/** The messages of one process as the current user sees them, oldest first. */
export interface Thread {
  messages: Message[];
  unreadMessages: Message[];
  hasOwnMessage: boolean;
}

export interface ThreadSummary {
  process: Process;
  lastMessage: Message;
  unreadCount: number;
}

const getThread = weakMapMemoize((aggregate: Aggregate, userId: string): Thread => {
  const messages = sortMessages(listRows(aggregate, 'messages'));
  const receipt = getRow(aggregate, 'readReceipts', userId);
  return {
    messages,
    unreadMessages: messages.filter((message) => isUnread(message, userId, receipt)),
    hasOwnMessage: messages.some(({ authorId }) => authorId === userId),
  };
});

export function selectThreadAggregate(state: RootState, processId: string): Aggregate {
  return getAggregate(state.database, { kind: 'thread', key: processId });
}

export function selectThread(state: RootState, processId: string): Thread {
  return getThread(selectThreadAggregate(state, processId), selectCurrentUser(state).id);
}

/** True if the server has messages for the process, and this device has never pulled them in full. */
export function selectIsThreadMissing(state: RootState, processId: string): boolean {
  const hasAuthors = Boolean(selectProcess(state, processId)?.messageAuthorIds.length);
  return hasAuthors && selectThreadAggregate(state, processId).contentSyncedAt === undefined;
}

/** Returns why the rules would deny a write to the thread, or null. An approved or cancelled process has none. */
export function selectThreadRefusal(state: RootState, processId: string): 'reassigned' | 'closed' | null {
  if (selectProcessAggregate(state, processId).isAccessRevoked) return 'reassigned';
  return selectProcess(state, processId)?.deleted === false ? null : 'closed';
}

const getThreadsSelector = lruMemoize((userId: string) =>
  createAggregateSelector('thread', (aggregate) => [getThread(aggregate, userId)]),
);

/** Lists the threads in which the user takes part, in no particular order. */
const selectUnsortedSummaries = createSelector(
  [
    createSelector([selectProcesses], indexById),
    (state: RootState) => getThreadsSelector(selectCurrentUser(state).id)(state),
    (state: RootState) => selectCurrentUser(state).id,
  ],
  (processesById, threads, userId): ThreadSummary[] => {
    const summaries: ThreadSummary[] = [];
    for (const { messages, unreadMessages, hasOwnMessage } of threads) {
      const lastMessage = messages.at(-1);
      const process = lastMessage && processesById.get(lastMessage.processId);
      // The process names an author only after the server has received their message.
      if (process && (hasOwnMessage || isParticipant(process, userId))) {
        summaries.push({ process, lastMessage, unreadCount: unreadMessages.length });
      }
    }
    return summaries;
  },
);

/** The thread with the latest message comes first. */
export const selectThreadSummaries = createSelector([selectUnsortedSummaries], (summaries) => {
  const summariesByLastMessage = new Map(summaries.map((summary) => [summary.lastMessage, summary]));
  return sortMessages([...summariesByLastMessage.keys()])
    .reverse()
    .flatMap((lastMessage) => summariesByLastMessage.get(lastMessage) ?? []);
});

export const selectUnreadCount = createSelector([selectUnsortedSummaries], (summaries) =>
  summaries.reduce((total, { unreadCount }) => total + unreadCount, 0),
);
