import { groupConsecutiveDates, listIsoDates } from './blockedDates';

test('consecutive dates form one range, in any order and across months', () => {
  const ranges = groupConsecutiveDates(['2027-03-05', '2027-03-01', '2027-02-28']);

  expect(ranges.map(listIsoDates)).toEqual([['2027-02-28', '2027-03-01'], ['2027-03-05']]);
});
