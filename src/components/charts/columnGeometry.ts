import { calculateRatio } from '@/utils/text';

import { createRoundedPath, type Drawing, estimateLabelWidth, type Label } from './drawing';

export interface ChartColumn {
  /** Zero and negative values are drawn as an empty column. */
  value: number;
  /** Shown below the column. Labels are skipped evenly when they do not all fit. */
  label?: string;
  /** Shown above the column. */
  valueLabel?: string;
  isHighlighted?: boolean;
}

export interface ColumnChartData {
  columns: readonly ChartColumn[];
  /** For a histogram: labels spread evenly from the left edge to the right edge. */
  axisLabels?: readonly string[];
}

const PLOT_HEIGHT = 96;
const LABEL_ROW_HEIGHT = 18;
const EMPTY_COLUMN_HEIGHT = 2;
const MAX_COLUMN_WIDTH = 44;
const COLUMN_WIDTH_RATIO = 0.86;
const CORNER_RADIUS = 5;
const LABEL_GAP = 5;

export function layOutColumns(
  { columns, axisLabels = [] }: ColumnChartData,
  width: number,
): Drawing {
  const baseline = PLOT_HEIGHT + (columns.some(column => column.valueLabel) ? LABEL_ROW_HEIGHT : 0);
  const slotWidth = width / columns.length;
  const columnWidth = Math.min(slotWidth * COLUMN_WIDTH_RATIO, MAX_COLUMN_WIDTH);
  const maxValue = Math.max(0, ...columns.map(column => column.value));
  const slots = columns.map((column, index) => ({
    ...column,
    x: slotWidth * (index + 0.5),
    height: Math.max(calculateRatio(column.value, maxValue) * PLOT_HEIGHT, EMPTY_COLUMN_HEIGHT),
  }));
  const maxLabelWidth = Math.max(0, ...columns.map(({ label = '' }) => estimateLabelWidth(label)));
  const labelInterval = Math.ceil((maxLabelWidth + 2 * LABEL_GAP) / slotWidth);
  const axisY = baseline + LABEL_ROW_HEIGHT;

  function createLabel(text: string | undefined, x: number, y: number): Label[] {
    if (!text) {
      return [];
    }
    const margin = estimateLabelWidth(text) / 2 + 1;
    return [{ text, x: Math.min(Math.max(x, margin), width - margin), y, anchor: 'middle' }];
  }

  return {
    width,
    height: axisY + LABEL_GAP,
    paths: slots.map(({ x, height, value, isHighlighted }) => ({
      data: createRoundedPath(
        { x: x - columnWidth / 2, y: baseline - height, width: columnWidth, height },
        CORNER_RADIUS,
      ),
      fill: value > 0 ? 'brand' : 'fieldBorder',
      fillOpacity: isHighlighted ? 1 : 0.42,
    })),
    labels: [
      ...slots.flatMap(slot =>
        createLabel(slot.valueLabel, slot.x, baseline - slot.height - LABEL_GAP),
      ),
      ...slots
        .filter((_, index) => index % labelInterval === 0)
        .flatMap(slot => createLabel(slot.label, slot.x, axisY)),
      ...axisLabels.flatMap((text, index) =>
        createLabel(text, width * calculateRatio(index, axisLabels.length - 1), axisY),
      ),
    ],
  };
}
