import type { DocumentReference } from 'firebase-admin/firestore';

import type { Schedule } from '@/domain/entities/schedule';

import type { OrganizationDatabase } from '../database/organizationDatabase';

/** Each revision is retained, because a round started offline is valid under the revision that its device had. */
export function getRevisionRef(
  database: OrganizationDatabase,
  scheduleId: string,
  revision: number,
): DocumentReference<Schedule> {
  return database
    .getPrivateCollection('scheduleRevisions')
    .doc(`${scheduleId}_${revision}`) as DocumentReference<Schedule>;
}
