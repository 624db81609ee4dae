import { createField } from '../../../test/support/domainFactories';
import { findCurrentCardKey } from './findCurrentCardKey';
import { createSnapshotSelector } from './formSnapshot';

// Each card has three rows: its header, one field and its footer.
const SECTIONS = ['kitchen', 'meters', 'signatures'].map((key) => ({
  key,
  title: key,
  fields: [createField(`${key}Note`, 'text')],
}));
const SNAPSHOT = createSnapshotSelector({
  template: { schema: { sections: SECTIONS } },
  processId: null,
  selectValues: () => ({}),
})({});

test('of several cards that start in the viewport, the first is current', () => {
  expect(findCurrentCardKey(SNAPSHOT, [0, 1, 2, 3, 4, 5], null)).toBe('kitchen');
});

test('a card stays current while the next one starts at the bottom of the viewport', () => {
  expect(findCurrentCardKey(SNAPSHOT, [1, 2, 3], null)).toBe('kitchen');
});

test('a card that starts in the middle of the viewport takes over', () => {
  expect(findCurrentCardKey(SNAPSHOT, [1, 2, 3, 4, 5], null)).toBe('meters');
});

test('the chosen card is current while it is visible below another', () => {
  expect(findCurrentCardKey(SNAPSHOT, [4, 5, 6, 7, 8], 'signatures')).toBe('signatures');
});

test('the chosen card is not current after it has left the viewport', () => {
  expect(findCurrentCardKey(SNAPSHOT, [0, 1, 2], 'signatures')).toBe('kitchen');
});
