import { createField, createSchema } from '../../../test/support/domainFactories';
import { listVisibleFields } from './resolveForm';

function listVisibleKeys(schema, values) {
  return listVisibleFields(schema, values).map(({ valueKey }) => valueKey);
}

const ROOMS_SCHEMA = {
  sections: [
    {
      key: 'rooms',
      title: 'Rooms',
      isRepeatable: true,
      fields: [
        createField('mould', 'yes_no'),
        createField('extent', 'text', { showIf: { key: 'mould', equals: true } }),
      ],
    },
  ],
};
const ROOMS = { 'rooms.b': { name: 'Bath', sortOrder: 2 }, 'rooms.k': { name: 'Kitchen', sortOrder: 1 } };

test('a condition on a multi choice holds when the option is included', () => {
  const schema = createSchema(
    createField('material', 'multi_choice'),
    createField('reason', 'text', { showIf: { key: 'material', equals: 'salt' } }),
  );

  expect(listVisibleKeys(schema, { material: ['grit', 'salt'] })).toEqual(['material', 'reason']);
  expect(listVisibleKeys(schema, { material: ['grit'] })).toEqual(['material']);
});

test('a condition on "no" does not hold while the field is unanswered', () => {
  const schema = createSchema(
    createField('ready', 'yes_no'),
    createField('date', 'date', { showIf: { key: 'ready', equals: false } }),
  );

  expect(listVisibleKeys(schema, {})).toEqual(['ready']);
});

test('section instances follow their sortOrder', () => {
  expect(listVisibleKeys(ROOMS_SCHEMA, ROOMS)).toEqual(['rooms.k.mould', 'rooms.b.mould']);
});

test('a condition inside an instance refers to that instance', () => {
  expect(listVisibleKeys(ROOMS_SCHEMA, { ...ROOMS, 'rooms.b.mould': true })).toEqual([
    'rooms.k.mould',
    'rooms.b.mould',
    'rooms.b.extent',
  ]);
});

test('the fields of a removed instance are not visible', () => {
  expect(listVisibleKeys(ROOMS_SCHEMA, { ...ROOMS, 'rooms.b': null, 'rooms.b.mould': true })).toEqual([
    'rooms.k.mould',
  ]);
});
