import { createGroupDocument } from './groupDocument';
import { createSampleResult } from './sampleResult';

test('the headline of an assessment with one scale is the mean score', () => {
  const { assessment, benchmark, scales } = createSampleResult(0);
  const statistics = { mean: 3.5, median: 3.5, standardDeviation: null, distribution: [] };
  const report = {
    groupId: 'group',
    groupName: 'Class 1',
    assignedCount: 1,
    completedCount: 1,
    resultCount: 1,
    flaggedCount: 0,
    assessment,
    benchmark,
    topScaleNames: [],
    scales: scales.slice(0, 1).map(scale => ({ ...scale, ...statistics })),
    childGroups: [],
    mostSavedCareers: [],
    sections: [],
  };

  expect(createGroupDocument(report, []).headline).toBe('3.5 out of 5');
});
