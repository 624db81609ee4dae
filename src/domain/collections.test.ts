import { indexById, moveItem } from './collections';

test('moveItem moves an item toward the start', () => {
  expect(moveItem(['a', 'b', 'c'], 'c', 1)).toEqual(['a', 'c', 'b']);
});

test('moveItem moves an item toward the end', () => {
  expect(moveItem(['a', 'b', 'c'], 'a', 1)).toEqual(['b', 'a', 'c']);
});

test('indexById keeps the last of two rows with the same ID', () => {
  const rows = [
    { id: 'a', version: 1 },
    { id: 'a', version: 2 },
  ];

  expect(indexById(rows).get('a')).toEqual({ id: 'a', version: 2 });
});
