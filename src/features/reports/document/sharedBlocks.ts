import type { Schemas } from '@/api/types';
import type { BarRow } from '@/components/charts/BarRows';
import { formatCount } from '@/utils/text';

import {
  BAND_LABELS,
  createScoreRow,
  formatScore,
  type NamedRange,
  normalizeScore,
} from './scores';
import type { AdviceBlock, ReportBlock } from './types';

type BenchmarkStatus = Schemas['BenchmarkStatus'];

export function createBenchmarkRow(
  scale: NamedRange & { benchmarkMean: number | null },
  score: number,
): BarRow {
  const row = createScoreRow(scale, score);
  if (scale.benchmarkMean === null) {
    return row;
  }
  return {
    ...row,
    markerRatio: normalizeScore(scale.benchmarkMean, scale),
    markerLabel: `benchmark ${formatScore(scale.benchmarkMean, scale)}`,
  };
}

export function createBenchmarkBlock(
  title: string,
  rows: BarRow[],
  benchmark: BenchmarkStatus,
  explanation = '',
): ReportBlock {
  const { isProvisional, attemptCount, minEstablishedCount } = benchmark;
  const caveat = isProvisional
    ? `These comparisons are provisional until there are ${minEstablishedCount} results.`
    : '';
  return {
    kind: 'figure',
    title,
    figure: { kind: 'bars', rows },
    markerLegend: `${isProvisional ? 'Provisional benchmark' : 'Benchmark'}, ${formatCount(attemptCount, 'result')}`,
    note: `${explanation} ${caveat}`.trim(),
  };
}

export function createMissingBenchmarkBlock({
  minAvailableCount,
  attemptCount,
}: BenchmarkStatus): ReportBlock {
  return {
    kind: 'notice',
    tone: 'brand',
    message: `No benchmark yet. Comparisons appear once this assessment has ${minAvailableCount} results, and it has ${attemptCount} so far.`,
  };
}

export function createAdviceBlock(
  title: string,
  scales: readonly (Schemas['ScaleResult'] | Schemas['ScaleStatistics'])[],
): AdviceBlock {
  return {
    kind: 'advice',
    title,
    items: scales.map(({ key, name, band, recommendation }) => ({
      scaleKey: key,
      scaleName: name,
      badge: { label: BAND_LABELS[band], tone: band === 'high' ? 'brand' : 'muted' },
      text: recommendation,
    })),
  };
}
