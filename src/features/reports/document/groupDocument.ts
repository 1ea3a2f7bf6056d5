import type { Schemas } from '@/api/types';
import type { HeroStat } from '@/components';
import { EDUCATION_LABELS } from '@/components/careers/careerLabels';
import { calculateRatio, formatCount, formatList, formatNumber, formatPercent } from '@/utils/text';

import {
  createScoreRow,
  formatRangePoint,
  formatScore,
  formatScoreWithMaximum,
  sortByScore,
} from './scores';
import {
  createAdviceBlock,
  createBenchmarkBlock,
  createBenchmarkRow,
  createMissingBenchmarkBlock,
} from './sharedBlocks';
import type { Figure, ReportBlock, ReportDocument, ReportSection } from './types';

type Report = Schemas['GroupReport'];
type Scale = Schemas['ScaleStatistics'];

const AXIS_RATIOS = [0, 0.25, 0.5, 0.75, 1];

const SECTION_BUILDERS: Record<ReportSection, (report: Report) => ReportBlock[]> = {
  chart: report => [createPanelsBlock('Score distribution', report, createHistogram)],
  summary: report => [createCompletionBlock(report)],
  benchmark: createMeanBlocks,
  scale_scores: report => [createStatisticsBlock(report), ...createChildGroupBlocks(report)],
  recommendations: report => [
    ...createMostSavedBlocks(report),
    createAdviceBlock('Advice for the typical candidate', report.scales),
  ],
};

export function createGroupDocument(
  report: Report,
  sections: readonly ReportSection[],
): ReportDocument {
  const rankedReport = { ...report, scales: sortByScore(report.scales, scale => scale.mean) };
  return {
    subjectName: report.groupName,
    assessmentTitle: report.assessment.title,
    ...createGroupHeadline(report),
    stats: listHeroStats(rankedReport),
    blocks: sections.flatMap(section => SECTION_BUILDERS[section](rankedReport)),
  };
}

function createGroupHeadline({
  scales,
  topScaleNames,
}: Report): Pick<ReportDocument, 'headline' | 'headlineLabel'> {
  const [scale] = scales;
  if (scale && scales.length === 1) {
    return { headlineLabel: 'Mean score', headline: formatScoreWithMaximum(scale.mean, scale) };
  }
  const [strongestNames = []] = topScaleNames;
  return {
    headlineLabel: strongestNames.length > 1 ? 'Strongest areas, tied' : 'Strongest area',
    headline: formatList(strongestNames) || 'None stands out',
  };
}

function listHeroStats({ resultCount, scales }: Report): HeroStat[] {
  const strongestScaleStats = scales.slice(0, 1).flatMap(scale => [
    { label: 'Group mean', value: formatScore(scale.mean, scale) },
    {
      label: 'Benchmark',
      value: scale.benchmarkMean === null ? 'Not yet' : formatScore(scale.benchmarkMean, scale),
    },
  ]);
  return [
    { label: resultCount === 1 ? 'Result' : 'Results', value: formatNumber(resultCount) },
    ...strongestScaleStats,
  ];
}

function createPanelsBlock(
  title: string,
  { scales }: Report,
  createFigure: (scale: Scale) => Figure,
): ReportBlock {
  return {
    kind: 'panels',
    title,
    panels: scales.map(scale => ({ scaleName: scale.name, figure: createFigure(scale) })),
  };
}

function createHistogram(scale: Scale): Figure {
  const { name, distribution } = scale;
  const formatBoundary = (ratio: number): string => formatRangePoint(ratio, scale);
  const binLabels = distribution.map(
    (count, index) =>
      `${count} from ${formatBoundary(index / distribution.length)} to ${formatBoundary((index + 1) / distribution.length)}`,
  );
  return {
    kind: 'columns',
    chart: {
      description: `${name} scores: ${binLabels.join(', ')}`,
      axisLabels: AXIS_RATIOS.map(formatBoundary),
      columns: distribution.map(count => ({
        value: count,
        valueLabel: formatNumber(count),
        isHighlighted: count === Math.max(...distribution),
      })),
    },
  };
}

function createCompletionBlock(report: Report): ReportBlock {
  const { completedCount, assignedCount, resultCount, flaggedCount } = report;
  const ratio = calculateRatio(completedCount, assignedCount);
  const unscoredCount = completedCount - resultCount;
  const sentences = [
    `${formatNumber(completedCount)} of ${formatCount(assignedCount, 'candidate')} finished.`,
    unscoredCount > 0 &&
      `${formatCount(unscoredCount, 'late submission is', 'late submissions are')} not scored yet.`,
    flaggedCount > 0 && `${formatNumber(flaggedCount)} gave the same answer to every question.`,
  ];
  const caption = sentences.filter(Boolean).join(' ');
  const row = {
    key: 'completion',
    label: 'Completion',
    valueLabel: formatPercent(ratio),
    ratio,
    caption,
  };
  return { kind: 'figure', figure: { kind: 'bars', rows: [row] } };
}

function createMeanBlocks({ scales, benchmark }: Report): ReportBlock[] {
  const title = 'Group mean';
  const rows = scales.map(scale => createBenchmarkRow(scale, scale.mean));
  return benchmark.isAvailable
    ? [createBenchmarkBlock(title, rows, benchmark)]
    : [
        { kind: 'figure', title, figure: { kind: 'bars', rows } },
        createMissingBenchmarkBlock(benchmark),
      ];
}

function createStatisticsBlock({ scales }: Report): ReportBlock {
  return {
    kind: 'table',
    title: 'Statistics',
    headers: ['Mean', 'Median', 'SD'],
    rows: scales.map(scale => ({
      label: scale.name,
      cells: [scale.mean, scale.median, scale.standardDeviation].map(value =>
        value === null ? '–' : formatScore(value, scale),
      ),
    })),
    note: 'SD is the standard deviation. Each candidate counts once, with their latest result.',
  };
}

function createChildGroupBlocks(report: Report): ReportBlock[] {
  function createFigure(scale: Scale): Figure {
    const rows = report.childGroups.map(
      ({ groupId, groupName, means, completedCount, assignedCount }) => {
        const mean = means[scale.key];
        return {
          ...(mean === undefined ? { ratio: 0, valueLabel: '–' } : createScoreRow(scale, mean)),
          key: groupId,
          label: groupName,
          caption: `${formatNumber(completedCount)} of ${formatNumber(assignedCount)} finished`,
        };
      },
    );
    return { kind: 'bars', rows };
  }
  return report.childGroups.length > 0
    ? [createPanelsBlock('Mean by group', report, createFigure)]
    : [];
}

function createMostSavedBlocks({ mostSavedCareers }: Report): ReportBlock[] {
  const items = mostSavedCareers.map(({ occupation, saveCount }) => ({
    occupation,
    subtitle: EDUCATION_LABELS[occupation.educationLevel],
    badge: { label: `${formatNumber(saveCount)} saved`, tone: 'brand' as const },
  }));
  return items.length > 0 ? [{ kind: 'careers', title: 'Most saved careers', items }] : [];
}
