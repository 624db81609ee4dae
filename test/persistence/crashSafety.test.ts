import fc from 'fast-check';

import { aggregatesEvicted, rowsPulled, writesAcknowledged } from '@/redux/database/actions';
import { getAggregate, getRowLocation, getServerRow } from '@/redux/database/aggregate';
import { getRow } from '@/redux/database/applyOps';
import { assembleState } from '@/redux/persistence/persistedState';
import { createRecordStore } from '@/redux/persistence/recordStore';
import { saveAnswers } from '@/redux/processThunks';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectSaveState } from '@/redux/selectors/syncStatus';
import { cursorAdvanced } from '@/redux/syncStateSlice';

import { FakeDisk } from '../support/fakes/FakeDisk';
import {
  createContact,
  createLocalClient,
  createStartedProcess,
  LOCAL_KEY_PREFIX,
} from '../support/localClient';

/** Together they exceed one storage row, so their process is stored in parts. */
const LONG_ANSWERS = Object.fromEntries(
  Array.from({ length: 26 }, (_, index) => [`note${index}`, 'x'.repeat(10_000)]),
);
const FREQUENT_ACTIONS = ['edit', 'edit', 'edit', 'acknowledge', 'pull', 'evict'] as const;

interface Action {
  type: (typeof FREQUENT_ACTIONS)[number] | 'writeLongAnswers';
  processId: string;
  waitsForStorage: boolean;
}

/** Each edit writes the next number to the answer `count`. Both records are by process ID. */
interface EditNumbers {
  saved: Record<string, number>;
  acknowledged: Record<string, number>;
}

interface CrashPoint extends EditNumbers {
  disk: FakeDisk;
}

/** Runs `actions` on the real store, and returns what a crash after each write step would leave behind. */
async function recordCrashPoints(actions: Action[], failureInterval: number): Promise<CrashPoint[]> {
  const disk = new FakeDisk();
  const client = await createLocalClient(disk.openStorage());
  const crashPoints: CrashPoint[] = [];
  const latest: Record<string, number> = {};
  const editNumbers: EditNumbers = { saved: {}, acknowledged: {} };
  let writeCount = 0;
  let contactCount = 0;
  disk.isFull = () => ++writeCount % failureInterval === 0;
  disk.onWriteStep = () => crashPoints.push({ ...structuredClone(editNumbers), disk: disk.createSnapshot() });

  for (const [actionIndex, { type, processId, waitsForStorage }] of actions.entries()) {
    client.dispatch(rowsPulled({ table: 'processes', rows: [createStartedProcess(processId)] }));
    const { ops } = selectProcessAggregate(client.state, processId);
    if (type === 'edit' || type === 'writeLongAnswers') {
      latest[processId] = actionIndex + 1;
      client.dispatch(
        saveAnswers(processId, { count: actionIndex + 1, ...(type !== 'edit' && LONG_ANSWERS) }),
      );
    } else if (type === 'acknowledge') {
      if (ops.length > 0) editNumbers.acknowledged[processId] = latest[processId] ?? 0;
      client.dispatch(writesAcknowledged([...ops]));
    } else if (type === 'pull') {
      contactCount += 1;
      client.dispatch(rowsPulled({ table: 'contacts', rows: [createContact(`contact${contactCount}`)] }));
      client.dispatch(cursorAdvanced({ table: 'contacts', cursor: { value: contactCount, rowId: null } }));
    } else {
      if (ops.length === 0) editNumbers.saved[processId] = latest[processId] = 0;
      client.dispatch(aggregatesEvicted([{ kind: 'process', key: processId }]));
    }
    if (waitsForStorage) await client.session.persistence.waitUntilStored().catch(() => undefined);
    for (const [id, editNumber] of Object.entries(latest)) {
      if (selectSaveState(client.state, id) === 'saved') editNumbers.saved[id] = editNumber;
    }
  }
  disk.remainingStepCount = 0;
  return crashPoints;
}

async function listViolations({ disk, saved, acknowledged }: CrashPoint): Promise<string[]> {
  const recordStore = createRecordStore(
    { storage: disk.openStorage(), createId: () => '' },
    LOCAL_KEY_PREFIX,
  );
  const { database, syncState } = assembleState(await recordStore.readAll());
  const violations: string[] = [];
  for (const [processId, savedNumber] of Object.entries(saved)) {
    const aggregate = getAggregate(database, { kind: 'process', key: processId });
    const storedNumber = Number(getRow(aggregate, 'fieldValues', 'count')?.value ?? 0);
    if (storedNumber < savedNumber) violations.push(`Edit ${savedNumber} of ${processId} is lost`);
    if (
      storedNumber > (acknowledged[processId] ?? 0) &&
      !aggregate.ops.some(({ rowId }) => rowId === 'count')
    ) {
      violations.push(`Edit ${storedNumber} of ${processId} has no op`);
    }
  }
  for (
    let contactNumber = 1;
    contactNumber <= Number(syncState.cursors.contacts?.value);
    contactNumber += 1
  ) {
    const location = getRowLocation('contacts', { id: `contact${contactNumber}` });
    if (!getServerRow(database, location)) violations.push(`The cursor has passed ${location.rowId}`);
  }
  return violations;
}

test.each([
  { stepCount: 5000, workload: 'ordinary work', types: FREQUENT_ACTIONS, failureInterval: Infinity },
  {
    stepCount: 5000,
    workload: 'work in which every fifth write fails',
    types: FREQUENT_ACTIONS,
    failureInterval: 5,
  },
  {
    stepCount: 1000,
    workload: 'work on records in parts',
    types: [...FREQUENT_ACTIONS, 'writeLongAnswers'] as const,
    failureInterval: 13,
  },
])(
  'a crash after any of $stepCount write steps of $workload loses no saved edit, op or row',
  async ({ stepCount, types, failureInterval }) => {
    const actionArbitrary = fc.record<Action>({
      type: fc.constantFrom(...types),
      processId: fc.constantFrom('first', 'second', 'third'),
      waitsForStorage: fc.constantFrom(true, true, false),
    });
    let crashPointCount = 0;
    for (let seed = 1; crashPointCount < stepCount; seed += 1) {
      const crashPoints = await recordCrashPoints(
        fc.sample(actionArbitrary, { seed, numRuns: 60 }),
        failureInterval,
      );
      const violations = await Promise.all(crashPoints.map(listViolations));
      expect(violations.flat()).toEqual([]);
      crashPointCount += crashPoints.length;
    }
  },
);
