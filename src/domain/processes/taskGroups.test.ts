import { createTestProcess } from '../../../test/support/domainFactories';
import { getTaskGroup, groupTasks, sortTasks } from './taskGroups';

const TODAY = '2027-02-01';

test.each([
  ['assigned', '2027-02-01', 'due_today'],
  ['returned', '2027-01-31', 'overdue'],
  ['in_progress', '2027-02-02', 'upcoming'],
  ['submitted', '2027-01-31', 'submitted'],
  ['approved', '2027-01-31', 'closed'],
  ['cancelled', '2027-01-31', 'closed'],
])('a process in status %s that is due on %s is in the group %s', (status, dueDate, expected) => {
  expect(getTaskGroup(createTestProcess({ status, dueDate }), TODAY)).toBe(expected);
});

test('work still to do is sorted by due date', () => {
  const tasks = sortTasks([
    createTestProcess({ dueDate: '2027-03-01' }),
    createTestProcess({ dueDate: '2027-02-09' }),
  ]);

  expect(tasks.map(({ dueDate }) => dueDate)).toEqual(['2027-02-09', '2027-03-01']);
});

test('the oldest submission comes first', () => {
  const tasks = sortTasks(
    [2, 1].map((submittedAt) => createTestProcess({ status: 'submitted', submittedAt })),
  );

  expect(tasks.map(({ submittedAt }) => submittedAt)).toEqual([1, 2]);
});

test('the most recently closed process comes first', () => {
  const tasks = sortTasks([1, 2].map((closedAt) => createTestProcess({ status: 'approved', closedAt })));

  expect(tasks.map(({ closedAt }) => closedAt)).toEqual([2, 1]);
});

test('a local copy is listed first and is not overdue', () => {
  const processes = [createTestProcess(), createTestProcess({ id: 'copy', dueDate: '2027-01-01' })];

  expect(groupTasks(processes, TODAY, ['copy']).map(({ group }) => group)).toEqual([
    'local_copy',
    'due_today',
  ]);
});
