import { bindUnitNumber } from './bindUnitNumber';

test('joins a unit and its number with a no-break space', () => {
  expect(bindUnitNumber('Parkstraße 31 · Flat 6')).toBe('Parkstraße 31 · Flat\u00a06');
});

test('keeps the break after a long word', () => {
  expect(bindUnitNumber('Inspection · Wollankstraße 108')).toBe('Inspection · Wollankstraße 108');
});
