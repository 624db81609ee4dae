import { createTestProcess } from '../../../test/support/domainFactories';
import { PROCESS_STATUSES } from './process';
import { applyChange, getChangeRefusal, getEditRefusal } from './transitions';

const WORKER = { id: 'worker', role: 'worker' };
const MANAGER = { id: 'manager', role: 'manager' };
const METADATA = { id: 'event', actorId: 'worker', deviceTime: 10, serverTime: 20 };
const SUBMIT = { type: 'submit', gps: { status: 'unavailable', reason: 'no_fix' } };
const APPROVE = { type: 'approve', expectedSubmissionCount: 0 };
const RETURN = { type: 'return', expectedSubmissionCount: 0, comment: 'Add a photo' };
const CANCEL = { type: 'cancel', comment: '' };
const ASSIGN = { type: 'assign', assigneeId: 'colleague' };

/** Maps each status in which `change` is accepted to the resulting status. */
function getTransitions(change, actor) {
  const acceptingProcesses = PROCESS_STATUSES.map((status) => createTestProcess({ status })).filter(
    (process) => !getChangeRefusal(process, change, actor),
  );
  return Object.fromEntries(
    acceptingProcesses.map((process) => [process.status, applyChange(process, change, METADATA).status]),
  );
}

test.each([
  [
    { type: 'start' },
    WORKER,
    { assigned: 'in_progress', in_progress: 'in_progress', returned: 'in_progress' },
  ],
  [SUBMIT, WORKER, { in_progress: 'submitted' }],
  [APPROVE, MANAGER, { submitted: 'approved' }],
  [RETURN, MANAGER, { submitted: 'returned' }],
  [
    CANCEL,
    MANAGER,
    {
      draft: 'cancelled',
      assigned: 'cancelled',
      in_progress: 'cancelled',
      submitted: 'cancelled',
      returned: 'cancelled',
    },
  ],
  [
    ASSIGN,
    MANAGER,
    {
      draft: 'assigned',
      assigned: 'assigned',
      in_progress: 'in_progress',
      submitted: 'submitted',
      returned: 'returned',
    },
  ],
])('%j by %j has exactly the expected transitions', (change, actor, expected) => {
  expect(getTransitions(change, actor)).toEqual(expected);
});

test.each([
  APPROVE,
  RETURN,
  CANCEL,
  ASSIGN,
  { type: 'delete' },
  { type: 'reschedule', dueDate: '2027-03-01' },
])('a worker cannot $type in any status', (change) => {
  expect(getTransitions(change, WORKER)).toEqual({});
});

test.each([{ type: 'start' }, SUBMIT])('a manager who is not the assignee cannot $type', (change) => {
  expect(getTransitions(change, MANAGER)).toEqual({});
});

test('a return with a blank comment is refused', () => {
  expect(
    getChangeRefusal(createTestProcess({ status: 'submitted' }), { ...RETURN, comment: ' ' }, MANAGER),
  ).toBe('comment_required');
});

test.each([APPROVE, RETURN])('$type of an earlier submission is refused', (change) => {
  expect(
    getChangeRefusal(createTestProcess({ status: 'submitted', submissionCount: 2 }), change, MANAGER),
  ).toBe('stale_submission');
});

test('deletion flags an approved process and keeps its status', () => {
  expect(applyChange(createTestProcess({ status: 'approved' }), { type: 'delete' }, METADATA)).toMatchObject({
    deleted: true,
    status: 'approved',
  });
});

test('a change is appended to the history with its actor and both times', () => {
  expect(applyChange(createTestProcess(), { type: 'start' }, METADATA).history[1]).toEqual({
    id: 'event',
    type: 'start',
    actorId: 'worker',
    deviceTime: 10,
    serverTime: 20,
  });
});

test('starting a started process adds no history event', () => {
  expect(
    applyChange(createTestProcess({ status: 'in_progress' }), { type: 'start' }, METADATA).history,
  ).toHaveLength(1);
});

test.each([
  [{ status: 'assigned' }, null],
  [{ status: 'in_progress' }, null],
  [{ status: 'returned' }, null],
  [{ status: 'submitted' }, 'already_submitted'],
  [{ status: 'approved' }, 'closed'],
  [{ status: 'cancelled' }, 'closed'],
  [{ deleted: true }, 'closed'],
  [{ assigneeId: 'colleague' }, 'reassigned'],
])('the edit refusal of a process with %j is %j', (fields, expected) => {
  expect(getEditRefusal(createTestProcess(fields), 'worker')).toBe(expected);
});
