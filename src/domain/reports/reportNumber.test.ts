import { getReportNumber } from './reportNumber';

test('the number of a process never changes', () => {
  // The SHA-256 of "abc" starts with ba 78 16 bf 8f 01 cf ea.
  expect(getReportNumber('abc')).toBe('TRPZ-F1FA');
});

test('2,000 similar process IDs get distinct numbers', () => {
  const numbers = Array.from({ length: 2000 }, (_, index) => getReportNumber(`schedule_2027-02-01_${index}`));

  expect(new Set(numbers).size).toBe(2000);
});
