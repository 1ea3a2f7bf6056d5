import type { Schemas } from '@/api/types';

const SAMPLE_RANGE = { minScore: 1, maxScore: 5, previousScore: null };

/** The made-up result that the template editor previews, which works before anyone has a result. */
export function createSampleResult(currentTime: number): Schemas['AttemptResult'] {
  return {
    attemptId: '',
    candidateId: '',
    candidateName: 'Sample candidate',
    assessment: { id: '', title: 'Sample assessment', category: '' },
    submittedAt: new Date(currentTime).toISOString(),
    previousSubmittedAt: null,
    topScaleNames: [['Curiosity'], ['Teamwork']],
    isInterestProfile: false,
    hasIdenticalAnswers: false,
    isSyncedLate: false,
    total: null,
    topCareers: [],
    sections: [],
    benchmark: {
      attemptCount: 500,
      isAvailable: true,
      isProvisional: false,
      minAvailableCount: 0,
      minEstablishedCount: 0,
    },
    scales: [
      {
        ...SAMPLE_RANGE,
        key: 'curiosity',
        name: 'Curiosity',
        description: 'Enjoying new ideas and questions.',
        score: 4.5,
        benchmarkMean: 3.3,
        percentile: 91,
        band: 'high',
        recommendation: 'Look for courses and jobs in which you keep learning.',
      },
      {
        ...SAMPLE_RANGE,
        key: 'teamwork',
        name: 'Teamwork',
        description: 'Preferring to reach a goal with others.',
        score: 3.9,
        benchmarkMean: 3.5,
        percentile: 68,
        band: 'high',
        recommendation: 'Join a project in which a small team shares the work.',
      },
      {
        ...SAMPLE_RANGE,
        key: 'planning',
        name: 'Planning',
        description: 'Deciding the steps before starting.',
        score: 2.8,
        benchmarkMean: 3.2,
        percentile: 32,
        band: 'middle',
        recommendation: 'Give each step of your next big task a date.',
      },
    ],
  };
}
