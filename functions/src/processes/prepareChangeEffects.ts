import { toCalendarDateIn } from '@/domain/calendarDate';
import type { ProcessChange } from '@/domain/processes/events';
import type { Process } from '@/domain/processes/process';

import { prepareDangerMail } from '../defects/prepareDangerMail';
import { prepareApprovalRecords, prepareConditionRemoval } from '../defects/processHooks';
import { prepareAssigneeMail } from './prepareAssigneeMail';
import { prepareMeterReadings } from './prepareMeterReadings';
import { prepareTombstones } from './prepareTombstones';
import type { PreparedWrites, ProcessTransaction } from './processTransaction';
import { readFormContent } from './readFormContent';
import { validateAssignee, validateContacts } from './validateReferences';
import { validateSubmission } from './validateSubmission';

/** Reassigning the processes of a schedule causes one e-mail per day, not one per process. */
function getAssignmentMailId({ context, process: { round, assigneeId } }: ProcessTransaction): string {
  if (!round) return context.opId;
  const today = toCalendarDateIn(context.organization.timeZone, Date.now());
  return [round.scheduleId, assigneeId, today].join('_');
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
      return [await prepareConditionRemoval(processTransaction)];
    default:
      return [];
  }
}
