import { isRefusal, RefusalError } from '@/domain/refusal';
import type { Tables } from '@/domain/tables';
import type { LocalTable, RowLocation } from '@/redux/database/syncOp';

import type { SyncContext } from './syncContext';

/** Returns null if the row does not exist, or if the user, although active, may not read it. */
export async function fetchServerRow<Table extends LocalTable>(
  { services, user }: SyncContext,
  { table, parentId, rowId }: RowLocation<Table>,
): Promise<Tables[Table] | null> {
  try {
    return await services.remoteDatabase.fetchRow({ orgId: user.orgId, table, parentId }, rowId);
  } catch (error) {
    if (!isRefusal(error, 'forbidden')) throw error;
    // The rules give no reason. getSession rejects if the user was deactivated.
    const { hasStaleClaims } = await services.commands.execute('getSession', {});
    if (hasStaleClaims) throw new RefusalError('stale_claims', `The role of userId (${user.id}) has changed`);
    return null;
  }
}
