import {
  createRoomsSchema,
  createSubmittedForm,
  createTestDefectCheck,
} from '../../../test/support/defectFactories';
import { createTestPhoto, createTestProcess } from '../../../test/support/domainFactories';
import { computeContentHash } from '../forms/contentHash';
import { getDefectCheckKey } from './defectChecks';
import { applyApproval, createDefectRecords } from './defectRecords';
import { sortByPriority } from './sortDefects';

const SCHEMA = createRoomsSchema();
const KITCHEN = { 'rooms.kitchen': { name: 'Kitchen', sortOrder: 1 } };
const DRILL_HOLES = { rating: 'defect', severity: 'routine', note: 'Drill holes' } as const;
const WALLS_KEY = 'rooms.kitchen.condition.0';
const [RECORDED] = createDefectRecords(
  createTestProcess({ id: 'first' }),
  createSubmittedForm(SCHEMA, { ...KITCHEN, [WALLS_KEY]: DRILL_HOLES }, [
    createTestPhoto(WALLS_KEY, { remoteKey: 'first/photo.jpg' }),
  ]),
);

function approveSecondProcess(values, { schema = SCHEMA, attachments = [] } = {}) {
  return applyApproval(
    [RECORDED],
    createTestProcess({ id: 'second' }),
    createSubmittedForm(schema, values, attachments),
  );
}

test('rating the same item Defect again adds no record', () => {
  expect(approveSecondProcess({ ...KITCHEN, [WALLS_KEY]: DRILL_HOLES })).toEqual([RECORDED]);
});

test('an item is recognized after a template version has moved it', () => {
  const values = { ...KITCHEN, 'rooms.kitchen.condition.1': DRILL_HOLES };

  expect(approveSecondProcess(values, { schema: createRoomsSchema(['Ceiling', 'Walls']) })).toEqual([
    RECORDED,
  ]);
});

test('a second rating adds its note, photo and higher severity to the record', () => {
  const values = { ...KITCHEN, [WALLS_KEY]: { rating: 'defect', severity: 'urgent', note: 'Mould' } };
  const attachments = [createTestPhoto(WALLS_KEY, { remoteKey: 'second/photo.jpg' })];

  expect(approveSecondProcess(values, { attachments })).toMatchObject([
    {
      description: 'Drill holes\nMould',
      severity: 'urgent',
      mediaKeys: ['first/photo.jpg', 'second/photo.jpg'],
    },
  ]);
});

test('the same item in another room is another defect', () => {
  const values = { 'rooms.bath': { name: 'Bathroom', sortOrder: 1 }, 'rooms.bath.condition.0': DRILL_HOLES };

  expect(approveSecondProcess(values).map(({ location }) => location)).toEqual([
    'Kitchen · Walls',
    'Bathroom · Walls',
  ]);
});

test('an item that is reported fixed and rated Defect gets a new record', () => {
  const values = {
    ...KITCHEN,
    [WALLS_KEY]: DRILL_HOLES,
    [getDefectCheckKey(RECORDED.id)]: createTestDefectCheck('fixed'),
  };

  expect(approveSecondProcess(values).map(({ status }) => status)).toEqual(['fixed', 'open']);
});

test('"Still there" leaves the record open', () => {
  const values = { [getDefectCheckKey(RECORDED.id)]: createTestDefectCheck('still_there') };

  expect(approveSecondProcess(values)).toEqual([RECORDED]);
});

test('defects are ordered by severity and then due date, those without one last', () => {
  const defects = [
    { ...RECORDED, id: 'undated' },
    { ...RECORDED, id: 'march', dueDate: '2027-03-01' },
    { ...RECORDED, id: 'february', dueDate: '2027-02-01' },
    { ...RECORDED, id: 'danger', severity: 'danger' as const },
  ];

  expect(sortByPriority(defects).map(({ id }) => id)).toEqual(['danger', 'february', 'march', 'undated']);
});

describe('the content hash', () => {
  const computeCheckHash = (check) =>
    computeContentHash(SCHEMA, { [getDefectCheckKey('defect')]: check }, []);

  test('covers the answer about an earlier defect', () => {
    expect(computeCheckHash(createTestDefectCheck('fixed'))).not.toBe(
      computeCheckHash(createTestDefectCheck('still_there')),
    );
  });

  test('ignores a cleared answer', () => {
    expect(computeCheckHash(null)).toBe(computeContentHash(SCHEMA, {}, []));
  });
});
