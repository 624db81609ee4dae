import { createField } from '../../../test/support/domainFactories';
import { duplicateSection, insertField, moveField, moveSection, removeField, saveField } from './editSchema';

const cause = createField('cause', 'single_choice', { options: ['Water', 'Fire'] });
const isWet = createField('isWet', 'yes_no', { showIf: { key: 'cause', equals: 'Water' } });
const area = createField('area', 'number', { showIf: { key: 'isWet', equals: true } });
const first = { key: 'first', title: 'First', fields: [cause] };
const second = { key: 'second', title: 'Second', fields: [isWet, area] };
const schema = { sections: [first, second] };

function listKeysBySection({ sections }) {
  return sections.map(({ fields }) => fields.map(({ key }) => key));
}

test.each([
  ['up within its section', area, -1, [['cause'], ['area', 'isWet']]],
  ['down within its section', isWet, 1, [['cause'], ['area', 'isWet']]],
  ['up to the end of the previous section', isWet, -1, [['cause', 'isWet'], ['area']]],
  ['down to the start of the next section', cause, 1, [[], ['cause', 'isWet', 'area']]],
  ['no further up than the start', cause, -1, [['cause'], ['isWet', 'area']]],
  ['no further down than the end', area, 1, [['cause'], ['isWet', 'area']]],
])('a field moves %s', (_, field, direction, expectedKeys) => {
  expect(listKeysBySection(moveField(schema, field, direction))).toEqual(expectedKeys);
});

test('a section moves with its fields', () => {
  expect(moveSection(schema, first, 1).sections).toEqual([second, first]);
});

test('the first section moves no further up', () => {
  expect(moveSection(schema, first, -1)).toEqual(schema);
});

test('moving a field to a section that does not exist keeps the field', () => {
  expect(insertField(schema, 'removed', area)).toEqual(schema);
});

test('a copied section has new keys, and only its inner conditions follow them', () => {
  const keys = ['isWetCopy', 'areaCopy', 'secondCopy'];

  const { sections } = duplicateSection(schema, second, 'Copy', () => keys.shift());

  expect(sections[2]).toMatchObject({
    key: 'secondCopy',
    title: 'Copy',
    fields: [
      { key: 'isWetCopy', showIf: { key: 'cause' } },
      { key: 'areaCopy', showIf: { key: 'isWetCopy' } },
    ],
  });
});

test('a condition follows a renamed option', () => {
  const { sections } = saveField(
    schema,
    'first',
    { ...cause, options: ['Leak', 'Fire'] },
    new Map([['Water', 'Leak']]),
  );

  expect(sections[1].fields[0].showIf).toEqual({ key: 'cause', equals: 'Leak' });
});

test('removing a field keeps the conditions on it', () => {
  expect(removeField(schema, 'isWet').sections[1].fields).toEqual([area]);
});
