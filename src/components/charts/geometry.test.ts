import { layOutColumns } from './columnGeometry';
import { estimateLabelWidth } from './drawing';
import { canDrawRadar, layOutRadar } from './radarGeometry';

const NARROWEST_RADAR_WIDTH = 278;

test('columns that are all zero have finite coordinates', () => {
  const drawing = layOutColumns({ columns: [{ value: 0 }, { value: 0 }] }, 300);

  expect(drawing.paths.map(path => path.data).join()).not.toMatch(/NaN|Infinity/);
});

test('column labels are skipped evenly when they do not fit', () => {
  const columns = Array.from({ length: 10 }, (_, index) => ({ value: 1, label: `${index + 10}` }));

  const { labels } = layOutColumns({ columns }, 100);

  expect(labels.map(label => label.text)).toEqual(['10', '13', '16', '19']);
});

test('radar labels stay inside the narrowest card', () => {
  const axes = Array.from({ length: 6 }, () => ({ label: 'Investigative', ratio: 1 }));

  const { labels } = layOutRadar({ axes }, NARROWEST_RADAR_WIDTH);

  const rightEdge = Math.max(...labels.map(label => label.x + estimateLabelWidth(label.text)));
  expect(Math.round(rightEdge)).toBeLessThanOrEqual(NARROWEST_RADAR_WIDTH);
});

test.each([
  [['Numbers', 'Patterns', 'Knowing yourself'], true],
  [['Numbers', 'Patterns'], false],
  [['Numbers', 'Patterns', 'Conscientiousness'], false],
])('a radar for %j is possible: %s', (labels, expected) => {
  expect(canDrawRadar(labels)).toBe(expected);
});
