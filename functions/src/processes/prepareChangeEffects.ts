import { toCalendarDateIn } from '@/domain/calendarDate';
import type { ProcessChange } from '@/domain/processes/events';
import type { Process } from '@/domain/processes/process';

import {
  prepareApprovalRecords,
  prepareConditionWithdrawal,
  prepareDangerMail,
} from '../defects/processHooks';
import { prepareAssigneeMail } from './prepareAssigneeMail';
import { prepareMeterReadings } from './prepareMeterReadings';
import { validateAssignee, validateContacts } from './prepareProcessCreation';
import type { PreparedWrites, ProcessTransaction } from './processTransaction';
import { readFormContent } from './readFormContent';
import { validateSubmission } from './validateSubmission';

/** The previous assignee's query would otherwise never report that the process has left it. */
export function prepareTombstones(
  { context, transaction, process }: ProcessTransaction,
  previous: Process,
): PreparedWrites {
  const { getCollection } = context.database;
  return () => {
    if (previous.assigneeId) {
      const tombstoneRef = getCollection('processTombstones', previous.assigneeId).doc(process.id);
      transaction.set(tombstoneRef, { id: process.id, deleted: false });
    }
    if (process.assigneeId)
      transaction.delete(getCollection('processTombstones', process.assigneeId).doc(process.id));
  };
}

/** Reassigning the processes of a schedule causes one e-mail per day, not one per process. */
function getAssignmentMailId({ context, process: { round, assigneeId } }: ProcessTransaction): string {
  if (!round) return context.opId;
  return [round.scheduleId, assigneeId, toCalendarDateIn(context.organization.timeZone, Date.now())].join(
    '_',
  );
}

/** Validates `change` against other documents, and prepares what it writes besides the process. */
export async function prepareChangeEffects(
  processTransaction: ProcessTransaction,
  change: ProcessChange,
  previous: Process,
): Promise<PreparedWrites[]> {
  const { opId } = processTransaction.context;
  switch (change.type) {
    case 'assign':
      await validateAssignee(processTransaction);
      if (change.assigneeId === previous.assigneeId) return [];
      return [
        prepareTombstones(processTransaction, previous),
        await prepareAssigneeMail(
          processTransaction,
          { type: 'assigned', processCount: 1 },
          getAssignmentMailId(processTransaction),
        ),
      ];
    case 'set_contacts':
      await validateContacts(processTransaction);
      return [];
    case 'submit': {
      const content = await readFormContent(processTransaction);
      await validateSubmission(processTransaction, content, change.gps);
      return [await prepareDangerMail(processTransaction, content)];
    }
    case 'approve': {
      const content = await readFormContent(processTransaction);
      return [
        prepareMeterReadings(processTransaction, content),
        await prepareApprovalRecords(processTransaction, content),
      ];
    }
    case 'return':
      return [
        await prepareAssigneeMail(processTransaction, { type: 'returned', comment: change.comment }, opId),
      ];
    case 'delete':
      return [await prepareConditionWithdrawal(processTransaction)];
    default:
      return [];
  }
}
