import { parseReleaseConfig } from './appConfig';

test.each(['', 'http://api.example.org'])(
  'a release build refuses the API address "%s"',
  apiUrl => {
    expect(() => parseReleaseConfig(apiUrl)).toThrow('PATHLOOM_API_URL');
  },
);

test('a trailing slash is dropped from the API address', () => {
  expect(parseReleaseConfig('https://api.example.org/').apiUrl).toBe('https://api.example.org');
});
