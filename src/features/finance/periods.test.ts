import { resolvePreset } from './periods';

test.each([
  ['thisMonth', '2027-03-08', '2027-03-01', '2027-03-08'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-03-08', '2027-01-01', '2027-03-08'],
] as const)('%s on %s runs from %s to %s', (preset, localDate, fromDate, toDate) => {
  expect(resolvePreset(preset, localDate)).toEqual({ fromDate, toDate });
});
