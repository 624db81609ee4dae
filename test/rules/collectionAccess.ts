import type { TableName } from '@/domain/tables';

import { ASSIGNEE, MANAGERS, MEMBERS, PROCESS_READERS, type ActorName } from '../support/accessContext';

/** Who may get a document of the assignee, and who may list the collection without a filter. */
export const READERS: Record<TableName, [get: ActorName[], list: ActorName[]]> = {
  users: [MEMBERS, MEMBERS],
  templates: [MEMBERS, MEMBERS],
  properties: [MEMBERS, MEMBERS],
  units: [MEMBERS, MEMBERS],
  meters: [MEMBERS, MEMBERS],
  contacts: [MEMBERS, MEMBERS],
  schedules: [MEMBERS, MEMBERS],
  defects: [MANAGERS, MANAGERS],
  processes: [PROCESS_READERS, MANAGERS],
  timeEntries: [PROCESS_READERS, MANAGERS],
  context: [PROCESS_READERS, PROCESS_READERS],
  fieldValues: [PROCESS_READERS, PROCESS_READERS],
  attachments: [PROCESS_READERS, PROCESS_READERS],
  messages: [PROCESS_READERS, PROCESS_READERS],
  readReceipts: [PROCESS_READERS, PROCESS_READERS],
  processTombstones: [ASSIGNEE, ASSIGNEE],
};

export const PRIVATE_COLLECTIONS = [
  '{organization}/media',
  '{organization}/media/key/mediaChunks',
  '{organization}/idempotencyRecords',
  '{organization}/mailOutbox',
  '{organization}/scheduleRevisions',
  '{organization}/approvedConditions',
  '{organization}/dangerNotifications',
  'rateLimits',
  'passwordLinks',
  'identityBindings',
];
