import type { Attachment } from './entities/attachment';
import type { Contact } from './entities/contact';
import type { Defect } from './entities/defect';
import type { FieldValue } from './entities/fieldValue';
import type { Message, ReadReceipt } from './entities/message';
import type { Meter } from './entities/meter';
import type { ProcessContext } from './entities/processContext';
import type { Property, Unit } from './entities/property';
import type { Schedule } from './entities/schedule';
import type { FormTemplate } from './entities/template';
import type { TimeEntry } from './entities/timeEntry';
import type { User } from './entities/user';
import type { SyncedRow } from './primitives';
import type { Process } from './processes/process';

/** The row type of each synced Firestore collection. */
export interface Tables {
  users: User;
  templates: FormTemplate;
  properties: Property;
  units: Unit;
  meters: Meter;
  defects: Defect;
  contacts: Contact;
  schedules: Schedule;
  timeEntries: TimeEntry;
  processes: Process;
  fieldValues: FieldValue;
  attachments: Attachment;
  context: ProcessContext;
  messages: Message;
  readReceipts: ReadReceipt;
  /** Tells a previous assignee that the process with this ID is no longer readable. */
  processTombstones: SyncedRow;
}
export type TableName = keyof Tables;

const PARENT_TABLES: Partial<Record<TableName, TableName>> = {
  fieldValues: 'processes',
  attachments: 'processes',
  context: 'processes',
  messages: 'processes',
  readReceipts: 'processes',
  processTombstones: 'users',
};

export function getOrganizationPath(orgId: string): string {
  return `organizations/${orgId}`;
}

/** Returns the Firestore path of a collection. `parentId` applies only to a subcollection. */
export function getCollectionPath(orgId: string, table: TableName, parentId?: string): string {
  const parentTable = PARENT_TABLES[table];
  if (!parentTable) return `${getOrganizationPath(orgId)}/${table}`;
  if (!parentId) throw new Error(`table (${table}) is a subcollection and requires a parentId`);
  return `${getOrganizationPath(orgId)}/${parentTable}/${parentId}/${table}`;
}
