import { describeChange, formatPercentile, formatScore } from './scores';

const LIKERT_RANGE = { minScore: 1, maxScore: 5 };
const PROPORTION_RANGE = { minScore: 0, maxScore: 1 };

test.each([
  [1, '1st'],
  [12, '12th'],
  [22, '22nd'],
  [53, '53rd'],
  [99, '99th'],
])('percentile %i reads as %s', (percentile, ordinal) => {
  expect(formatPercentile(percentile)).toBe(`${ordinal} percentile`);
});

test.each([
  [0.625, '63%'],
  [0.29, '29%'],
  [0.5833, '58%'],
])('the proportion %d reads as %s', (score, expected) => {
  expect(formatScore(score, PROPORTION_RANGE)).toBe(expected);
});

test('a proportion changes in points', () => {
  expect(describeChange(0.75, 0.5, PROPORTION_RANGE)).toBe('Up 25 points since last time');
});

test.each([
  [4.2, 3.8, 'Up 0.4 since last time'],
  [3.44, 3.46, 'Down 0.1 since last time'],
  [3.54, 3.46, 'Same as last time'],
])('the change to %d from %d reads as "%s"', (score, previousScore, expected) => {
  expect(describeChange(score, previousScore, LIKERT_RANGE)).toBe(expected);
});
