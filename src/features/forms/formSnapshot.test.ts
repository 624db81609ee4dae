import { createField } from '../../../test/support/domainFactories';
import { createSnapshotSelector } from './formSnapshot';

const SCHEMA = {
  sections: [
    {
      key: 'rooms',
      title: 'Rooms',
      isRepeatable: true,
      fields: [
        createField('isDamaged', 'yes_no'),
        createField('damage', 'text', { showIf: { key: 'isDamaged', equals: true } }),
        createField('defects', 'defect_list', { required: false }),
      ],
    },
  ],
};
const INITIAL_VALUES = { 'rooms.a': { name: 'Kitchen', sortOrder: 1 } };

function applyEdit(changes) {
  const selectSnapshot = createSnapshotSelector({
    template: { schema: SCHEMA },
    processId: null,
    selectValues: ({ values }) => values,
  });
  return {
    before: selectSnapshot({ values: INITIAL_VALUES }),
    after: selectSnapshot({ values: { ...INITIAL_VALUES, ...changes } }),
  };
}

test('an answer that shows no field updates the errors and reuses the rows', () => {
  const { before, after } = applyEdit({ 'rooms.a.isDamaged': false });

  expect([before.errors.size, after.errors.size]).toEqual([1, 0]);
  expect(after.rows).toBe(before.rows);
});

test.each([
  ['a met condition', { 'rooms.a.isDamaged': true }, { key: 'rooms.a.damage' }],
  ['a new instance', { 'rooms.b': { name: 'Hall', sortOrder: 2 } }, { key: 'rooms.b' }],
  ['a renamed instance', { 'rooms.a': { name: 'Hall', sortOrder: 1 } }, { cardTitle: 'Hall' }],
  [
    'a new defect',
    {
      'rooms.a.defects.x': {
        location: '',
        description: '',
        severity: 'routine',
        responsible: '',
        dueDate: null,
        sortOrder: 1,
      },
    },
    { key: 'rooms.a.defects.x' },
  ],
])('%s updates the rows', (_title, changes, expectedRow) => {
  expect(applyEdit(changes).after.rows).toContainEqual(expect.objectContaining(expectedRow));
});
