import type { CommandInput, CommandName, CommandOutput } from '@/domain/commands';
import type { TableName, Tables } from '@/domain/tables';

// Every method rejects with RefusalError if the server refused, or with UnreachableError if it did not answer.

export interface CommandClient {
  /** Without an `opId`, a random idempotency key is used. */
  execute: <Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    opId?: string,
  ) => Promise<CommandOutput<Name>>;
}

export interface CollectionLocation<Table extends TableName = TableName> {
  orgId: string;
  table: Table;
  /** ID of the parent document of a subcollection. */
  parentId?: string;
}

export type RowFilter = [field: string, operator: '==' | '<' | '<=' | '>' | '>=' | 'in', value: unknown];

/** A position in a query: the value of its `orderBy` field and, to resume among equal values, a row ID. */
export interface Cursor {
  value: number | string;
  rowId: string | null;
}

export interface RowQuery<Table extends TableName = TableName> extends CollectionLocation<Table> {
  filters?: RowFilter[];
  orderBy: string;
  direction?: 'asc' | 'desc';
  startAfter?: Cursor;
  limit: number;
}

export interface RowWrite extends CollectionLocation {
  rowId: string;
  fields: object;
}

export interface RemoteDatabase {
  fetchRows: <Table extends TableName>(query: RowQuery<Table>) => Promise<Tables[Table][]>;
  fetchRow: <Table extends TableName>(
    location: CollectionLocation<Table>,
    rowId: string,
  ) => Promise<Tables[Table] | null>;
  /** Writes documents that the user owns, atomically. */
  writeRows: (writes: RowWrite[]) => Promise<void>;
}

/** A stored key is immutable; uploading identical bytes again succeeds. */
export interface MediaStore {
  upload: (localUri: string, key: string) => Promise<void>;
  /** Returns a short-lived download URL. */
  getUrl: (key: string) => Promise<string>;
  delete: (key: string) => Promise<void>;
}
