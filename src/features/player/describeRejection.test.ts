import { describeRejection } from './describeRejection';

test.each([
  { code: 'attempt_cancelled', isClosed: false, isDownloaded: true, expected: null },
  { code: 'attempt_submitted', isClosed: false, isDownloaded: true, expected: null },
  { code: 'attempt_incomplete', isClosed: true, isDownloaded: false, expected: null },
  { code: 'attempt_not_started', isClosed: false, isDownloaded: true, expected: 'open' },
  { code: 'attempt_not_started', isClosed: true, isDownloaded: true, expected: 'submit' },
  { code: 'attempt_expired', isClosed: false, isDownloaded: false, expected: 'open' },
  { code: 'attempt_expired', isClosed: true, isDownloaded: true, expected: 'open' },
  { code: 'attempt_expired', isClosed: true, isDownloaded: false, expected: 'submit' },
] as const)(
  '$code offers $expected when isClosed is $isClosed and isDownloaded is $isDownloaded',
  ({ code, expected, ...testState }) => {
    expect(describeRejection({ code, message: '' }, testState).action).toBe(expected);
  },
);
