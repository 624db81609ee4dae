import type { Process } from '@/domain/processes/process';

import { createStartedProcess } from '../../../test/support/localClient';
import { planRetention } from './retention';

const WORKER = { id: 'worker', role: 'worker' } as const;
const ADMIN = { id: 'admin', role: 'admin' } as const;
const OPEN_PROCESS = createStartedProcess('open');

/** `closed0` is the oldest. */
function createClosedProcesses(processCount: number): Process[] {
  return Array.from({ length: processCount }, (_, index) => ({
    ...createStartedProcess(`closed${index}`),
    status: 'approved',
    closedAt: index + 1,
  }));
}

test('a worker holds their open and their 200 most recently closed processes in full', () => {
  const { formIds } = planRetention([OPEN_PROCESS, ...createClosedProcesses(201)], WORKER);

  expect(formIds.size).toBe(201);
  expect(formIds).not.toContain('closed0');
});

test('an admin holds the documents of the open and the 2,000 most recently closed processes', () => {
  const { documentIds } = planRetention([OPEN_PROCESS, ...createClosedProcesses(2001)], ADMIN);

  expect(documentIds.size).toBe(2001);
  expect(documentIds).not.toContain('closed0');
});

test('of the processes of others, an admin holds only submitted ones in full', () => {
  const submittedProcess: Process = { ...createStartedProcess('submitted'), status: 'submitted' };

  expect(planRetention([OPEN_PROCESS, submittedProcess], ADMIN).formIds).toEqual(new Set(['submitted']));
});

test('a device holds the threads in which its user takes part', () => {
  const processes = [
    { ...createStartedProcess('joined'), messageAuthorIds: ['admin'] },
    { ...createStartedProcess('other'), messageAuthorIds: ['worker'] },
  ];

  expect(planRetention(processes, ADMIN).threadIds).toEqual(new Set(['joined']));
});
