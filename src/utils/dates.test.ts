import { formatInstant, formatRelativeDay, getDeviceTimeZone } from './dates';

afterEach(() => jest.restoreAllMocks());

test.each([
  [10, 'today'],
  [11, 'tomorrow'],
  [13, 'in 3 days'],
  [8, '2 days ago'],
])('late on 10 March, day %i is "%s"', (day, expected) => {
  expect(formatRelativeDay(new Date(2027, 2, day, 1), new Date(2027, 2, 10, 23))).toBe(expected);
});

test('a renamed time zone is formatted on a phone that knows only its former name', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locales, options) => {
    if (options?.timeZone === 'Europe/Kyiv') {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat('en-GB', options);
  });

  expect(formatInstant('2027-01-11T15:00:00Z', { hour: 'numeric', timeZone: 'Europe/Kyiv' })).toBe(
    '17',
  );
});

test('the time zone of the phone has its current name', () => {
  const dateFormat = new Intl.DateTimeFormat('en', { timeZone: 'Asia/Calcutta' });
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(dateFormat);

  expect(getDeviceTimeZone()).toBe('Asia/Kolkata');
});
