import { createField, createSchema, createTestProcess } from '../../../test/support/domainFactories';
import { applyChange } from '../processes/transitions';
import { createLogEntry, isLogged, logQuerySchema } from './propertyLog';

const TIME_ZONE = 'Europe/Berlin';
const SUBMIT = { type: 'submit', gps: { status: 'unavailable', reason: 'no_fix' } };
const TEMPLATE = {
  title: 'Check',
  schema: createSchema(
    createField('hasDamage', 'yes_no'),
    createField('damage', 'text', { showIf: { key: 'hasDamage', equals: true } }),
  ),
};

/** The process is due on 1 February, and the server receives each change on 5 February. */
function createChangedProcess(...changes) {
  const metadata = { id: 'event', actorId: 'worker', serverTime: Date.parse('2027-02-05T12:00Z') };
  return changes.reduce(
    (process, [change, deviceTime = '2027-02-01T12:00Z']) =>
      applyChange(process, change, { ...metadata, deviceTime: Date.parse(deviceTime) }),
    createTestProcess({ dueDate: '2027-02-01' }),
  );
}

function createEntry(process, today = '2027-02-10') {
  return createLogEntry(
    process,
    TEMPLATE,
    { hasDamage: false, damage: 'Crack' },
    { timeZone: TIME_ZONE, today },
  );
}

test.each([
  ['2027-02-01', 'open'],
  ['2027-02-02', 'missed'],
])('on %s, a process without a submission is %s', (today, expectedOutcome) => {
  expect(createEntry(createChangedProcess(), today).outcome).toBe(expectedOutcome);
});

test.each([
  ['2027-02-01T23:59+01:00', 'on_time'],
  ['2027-02-02T00:01+01:00', 'late'],
])('a submission at device time %s is %s, whenever it arrived', (deviceTime, expectedOutcome) => {
  expect(createEntry(createChangedProcess([SUBMIT, deviceTime])).outcome).toBe(expectedOutcome);
});

test('a later correction is an amendment of work done on time', () => {
  const process = createChangedProcess(
    [SUBMIT],
    [{ type: 'return', comment: 'Photo?' }],
    [SUBMIT, '2027-02-04T08:00Z'],
  );

  expect(createEntry(process)).toMatchObject({ outcome: 'on_time', amendments: [{ type: 'submit' }] });
});

test('a changed due date is an amendment', () => {
  const process = createChangedProcess([{ type: 'reschedule', dueDate: '2027-02-20' }]);

  expect(createEntry(process).amendments).toMatchObject([{ type: 'reschedule' }]);
});

test('a hidden answer is not listed', () => {
  expect(createEntry(createChangedProcess([SUBMIT])).answers.map(({ value }) => value)).toEqual([false]);
});

test('the answers of an unsubmitted process are not listed', () => {
  expect(createEntry(createChangedProcess([{ type: 'start' }])).answers).toEqual([]);
});

test('a deleted record is marked and has no content', () => {
  expect(createEntry(createChangedProcess([SUBMIT], [{ type: 'delete' }]))).toMatchObject({
    outcome: 'deleted',
    submission: undefined,
    answers: [],
  });
});

test.each([
  ['2027-02-04', true],
  ['2027-02-05', false],
])('a process due on %s and deleted on 5 February has isLogged %s', (dueDate, expected) => {
  expect(isLogged({ ...createChangedProcess([{ type: 'delete' }]), dueDate }, TIME_ZONE)).toBe(expected);
});

test.each([
  ['2027-02-01', true],
  ['2027-01-31', false],
  ['2029-01-31', true],
  ['2029-02-01', false],
])('a range from 2027-02-01 to %s has validity %s', (lastDate, expected) => {
  const query = { propertyId: 'property', kind: 'safety', firstDate: '2027-02-01', lastDate };

  expect(logQuerySchema.safeParse(query).success).toBe(expected);
});
