import type { Schemas } from '@/api/types';
import { describeMatch, getFitBadge } from '@/components/careers/careerLabels';
import type { BarRow } from '@/components/charts/BarRows';
import { canDrawRadar } from '@/components/charts/radarGeometry';
import { formatDate } from '@/utils/dates';

import {
  createHeadline,
  describeCompletion,
  describeResult,
  listStaffWarnings,
} from './resultWording';
import {
  BAND_LABELS,
  createScoreRow,
  describeChange,
  formatPercentile,
  normalizeScore,
  sortByScore,
} from './scores';
import {
  createAdviceBlock,
  createBenchmarkBlock,
  createBenchmarkRow,
  createMissingBenchmarkBlock,
} from './sharedBlocks';
import type { Figure, ReportBlock, ReportDocument, ReportSection } from './types';

type Result = Schemas['AttemptResult'];
type Scale = Schemas['ScaleResult'];

const PERCENTILE_EXPLANATION =
  'The benchmark is the average of everyone who took this assessment. The 70th percentile is higher than about 70 in 100 of them.';

const SECTION_BUILDERS: Record<ReportSection, (result: Result, isOwn: boolean) => ReportBlock[]> = {
  chart: result => [{ kind: 'figure', figure: createProfileFigure(result) }],
  summary: (result, isOwn) => [
    { kind: 'text', text: describeResult(result, isOwn), note: describeCompletion(result) },
    ...(result.topCareers.length > 0 ? [createCareersBlock(result)] : []),
  ],
  benchmark: (result, isOwn) => [createComparisonBlock(result, isOwn)],
  scale_scores: result => [
    {
      kind: 'figure',
      title: 'What each score means',
      figure: { kind: 'bars', rows: rankScales(result).map(createMeaningRow) },
    },
  ],
  recommendations: result => [createAdviceBlock('Recommendations', rankScales(result))],
};

/** `isOwn` addresses the reader as the candidate. */
export function createIndividualDocument(
  result: Result,
  sections: readonly ReportSection[],
  isOwn: boolean,
): ReportDocument {
  return {
    ...createHeadline(result, isOwn),
    subjectName: result.candidateName,
    assessmentTitle: result.assessment.title,
    stats: [],
    blocks: [
      ...listStaffWarnings(result).map<ReportBlock>(message => ({
        kind: 'notice',
        tone: 'warning',
        message,
      })),
      ...sections.flatMap(section => SECTION_BUILDERS[section](result, isOwn)),
    ],
  };
}

function rankScales(result: Result): Scale[] {
  return sortByScore(result.scales, scale => scale.score);
}

function createProfileFigure(result: Result): Figure {
  const { scales, previousSubmittedAt } = result;
  if (!canDrawRadar(scales.map(scale => scale.name))) {
    return {
      kind: 'bars',
      rows: rankScales(result).map(scale => createScoreRow(scale, scale.score)),
    };
  }
  const axes = scales.map(scale => createScoreRow(scale, scale.score));
  const description = `Scores: ${axes.map(axis => `${axis.label} ${axis.valueLabel}`).join(', ')}`;
  const previousProfile = previousSubmittedAt && {
    comparisonRatios: scales.map(scale =>
      normalizeScore(scale.previousScore ?? scale.score, scale),
    ),
    legend: `Dashed line: last time, ${formatDate(previousSubmittedAt)}`,
  };
  return { kind: 'radar', chart: { axes, description, ...previousProfile } };
}

function createCareersBlock({ topCareers }: Result): ReportBlock {
  return {
    kind: 'careers',
    title: 'Careers to explore',
    items: topCareers.map(match => ({
      occupation: match,
      subtitle: describeMatch(match),
      badge: getFitBadge(match),
    })),
  };
}

function createComparisonBlock(result: Result, isOwn: boolean): ReportBlock {
  const { total, benchmark } = result;
  if (!benchmark.isAvailable) {
    return createMissingBenchmarkBlock(benchmark);
  }
  const scores = [
    ...(total ? [{ ...total, key: '', name: 'Overall' }] : []),
    ...rankScales(result),
  ];
  const rows = scores.map(scale => {
    const { markerLabel, ...row } = createBenchmarkRow(scale, scale.score);
    const percentileLabel = scale.percentile && formatPercentile(scale.percentile);
    return { ...row, caption: [percentileLabel, markerLabel].filter(Boolean).join(' · ') };
  });
  return createBenchmarkBlock(
    isOwn ? 'How you compare' : 'Compared with others',
    rows,
    benchmark,
    PERCENTILE_EXPLANATION,
  );
}

function createMeaningRow(scale: Scale): BarRow {
  const { score, previousScore, band, description } = scale;
  const row = createScoreRow(scale, score);
  return {
    ...row,
    valueLabel: `${BAND_LABELS[band]} · ${row.valueLabel}`,
    caption:
      previousScore === null
        ? description
        : `${description} ${describeChange(score, previousScore, scale)}.`,
  };
}
