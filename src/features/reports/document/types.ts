import type { Schemas } from '@/api/types';
import type { BadgeProps, HeroStat } from '@/components';
import type { BarRow } from '@/components/charts/BarRows';
import type { ColumnChartProps } from '@/components/charts/ColumnChart';
import type { RadarChartProps } from '@/components/charts/RadarChart';

export type ReportSection = Schemas['ReportSection'];

export type Figure =
  | { kind: 'radar'; chart: RadarChartProps }
  | { kind: 'columns'; chart: ColumnChartProps }
  | { kind: 'bars'; rows: BarRow[] };

export interface TextBlock {
  kind: 'text';
  text: string;
  note?: string;
}

export interface NoticeBlock {
  kind: 'notice';
  message: string;
  tone: 'brand' | 'warning';
}

export interface FigureBlock {
  kind: 'figure';
  figure: Figure;
  title?: string;
  /** Names the marker on the bars. */
  markerLegend?: string;
  note?: string;
}

/** A figure per scale. The screen shows one at a time, and the PDF all. */
export interface PanelsBlock {
  kind: 'panels';
  title: string;
  panels: { scaleName: string; figure: Figure }[];
}

export interface TableBlock {
  kind: 'table';
  title: string;
  headers: string[];
  rows: { label: string; cells: string[] }[];
  note: string;
}

export interface AdviceBlock {
  kind: 'advice';
  title: string;
  items: { scaleKey: string; scaleName: string; badge: BadgeProps; text: string }[];
}

export interface CareersBlock {
  kind: 'careers';
  title: string;
  items: { occupation: Schemas['OccupationSummary']; subtitle: string; badge: BadgeProps | null }[];
}

export type ReportBlock =
  TextBlock | NoticeBlock | FigureBlock | PanelsBlock | TableBlock | AdviceBlock | CareersBlock;

/** A report's words and figures under one template. The screen and the PDF both render it. */
export interface ReportDocument {
  /** The candidate or the group. */
  subjectName: string;
  assessmentTitle: string;
  headlineLabel: string;
  headline: string;
  stats: HeroStat[];
  blocks: ReportBlock[];
}
