import { formatRelativeDay } from './dates';

test.each([
  [10, 'today'],
  [11, 'tomorrow'],
  [13, 'in 3 days'],
  [8, '2 days ago'],
])('late on 10 March, day %i is "%s"', (day, expected) => {
  expect(formatRelativeDay(new Date(2027, 2, day, 1), new Date(2027, 2, 10, 23))).toBe(expected);
});
