import { EMPTY_AGGREGATE } from './aggregate';
import { acknowledgeWrite, appendOp, storeRows } from './aggregateUpdates';
import type { SyncOp } from './syncOp';

function createEdit(id: string, rowId: string) {
  return {
    id,
    table: 'fieldValues',
    rowId,
    queueId: 'process',
    command: null,
    payload: { id: rowId },
  } as SyncOp;
}

const SUBMIT = {
  id: 'submit',
  table: 'processes',
  rowId: 'process',
  queueId: 'process',
  command: { name: 'changeProcess', input: { change: { type: 'submit' } } },
} as SyncOp;

function listQueuedIds(...ops: SyncOp[]) {
  return ops.reduce(appendOp, EMPTY_AGGREGATE).ops.map(({ id }) => id);
}

test('an edit replaces only the previous edit of its own key', () => {
  expect(listQueuedIds(createEdit('1', 'notes'), createEdit('2', 'count'), createEdit('3', 'notes'))).toEqual(
    ['2', '3'],
  );
});

test('edits do not coalesce across a status change', () => {
  expect(listQueuedIds(createEdit('1', 'notes'), SUBMIT, createEdit('2', 'notes'))).toEqual([
    '1',
    'submit',
    '2',
  ]);
});

test('acknowledging a replaced edit keeps its replacement queued', () => {
  const editInFlight = createEdit('1', 'notes');
  const aggregate = [editInFlight, createEdit('2', 'notes')].reduce(appendOp, EMPTY_AGGREGATE);

  expect(acknowledgeWrite(aggregate, editInFlight).ops).toMatchObject([{ id: '2' }]);
});

test('storing equal rows again returns the same aggregate', () => {
  const aggregate = storeRows(EMPTY_AGGREGATE, 'contacts', [{ id: 'contact', deleted: false }]);

  expect(storeRows(aggregate, 'contacts', [{ id: 'contact', deleted: false }])).toBe(aggregate);
});
