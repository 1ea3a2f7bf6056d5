import type { Schemas } from '@/api/types';
import type { BarRow } from '@/components/charts/BarRows';
import { getNumberFormatter } from '@/utils/formatters';
import { formatCount, formatNumber, formatPercent } from '@/utils/text';

export interface ScoreRange {
  minScore: number;
  maxScore: number;
}

export interface NamedRange extends ScoreRange {
  key: string;
  name: string;
}

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** One decimal is too coarse for a range such as 0 to 1. */
function needsTwoDecimals({ minScore, maxScore }: ScoreRange): boolean {
  return maxScore - minScore <= 1;
}

/** A score from 0 to 1 is a proportion, such as that of the right answers. */
function isProportion({ minScore, maxScore }: ScoreRange): boolean {
  return minScore === 0 && maxScore === 1;
}

function roundScore(score: number, range: ScoreRange): number {
  const factor = needsTwoDecimals(range) ? 100 : 10;
  return Math.round(score * factor) / factor;
}

export function formatScore(score: number, range: ScoreRange): string {
  if (isProportion(range)) {
    return formatPercent(roundScore(score, range));
  }
  const digitCount = needsTwoDecimals(range) ? 2 : 1;
  const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  return getNumberFormatter(options).format(roundScore(score, range));
}

/** "4.2 out of 5", or "63%". */
export function formatScoreWithMaximum(score: number, range: ScoreRange): string {
  const scoreText = formatScore(score, range);
  return isProportion(range) ? scoreText : `${scoreText} out of ${formatNumber(range.maxScore)}`;
}

/** The value at `ratio` of the way through `range`, for a chart's axis. */
export function formatRangePoint(ratio: number, range: ScoreRange): string {
  return isProportion(range)
    ? formatScore(ratio, range)
    : formatNumber(range.minScore + ratio * (range.maxScore - range.minScore));
}

/** The position of `score` in its range, from 0 to 1. */
export function normalizeScore(score: number, { minScore, maxScore }: ScoreRange): number {
  return (score - minScore) / (maxScore - minScore);
}

export function formatPercentile(percentile: number): string {
  const isTeen = percentile > 10 && percentile < 20;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[percentile % 10] ?? 'th');
  return `${percentile}${suffix} percentile`;
}

/** Compares the scores as displayed, so the change always agrees with the two reports. */
export function describeChange(score: number, previousScore: number, range: ScoreRange): string {
  const change = roundScore(score, range) - roundScore(previousScore, range);
  if (change === 0) {
    return 'Same as last time';
  }
  const amount = isProportion(range)
    ? formatCount(Math.round(Math.abs(change) * 100), 'point')
    : formatScore(Math.abs(change), range);
  return `${change > 0 ? 'Up' : 'Down'} ${amount} since last time`;
}

export function createScoreRow(scale: NamedRange, score: number): BarRow {
  return {
    key: scale.key,
    label: scale.name,
    valueLabel: formatScore(score, scale),
    ratio: normalizeScore(score, scale),
  };
}

export function sortByScore<Scale extends ScoreRange>(
  scales: readonly Scale[],
  getScore: (scale: Scale) => number,
): Scale[] {
  return [...scales].sort(
    (first, second) =>
      normalizeScore(getScore(second), second) - normalizeScore(getScore(first), first),
  );
}

export const BAND_LABELS: Record<Schemas['ScaleResult']['band'], string> = {
  low: 'Low',
  middle: 'Medium',
  high: 'High',
};
