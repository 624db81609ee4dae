import { createSearch, sortByText } from './searchText';

test.each([
  ['muhlenstr 4', ['Mühlenstraße 4']],
  ['4 MÜHLENSTRASSE', ['Mühlenstraße 4']],
  ['Mühlenstr.', ['Mühlenstraße 4', 'Mühlenstraße 7']],
  ['cafe', ['Café Linde']],
  ['muhlenstr 9', []],
])('the query %j finds %j', (query, expected) => {
  expect(createSearch(['Mühlenstraße 4', 'Mühlenstraße 7', 'Café Linde'], String)(query)).toEqual(expected);
});

test('sortByText orders numbers by value and ignores case and accents', () => {
  expect(sortByText(['Flat 10', 'flat 2', 'Äußere Garage'], String)).toEqual([
    'Äußere Garage',
    'flat 2',
    'Flat 10',
  ]);
});
