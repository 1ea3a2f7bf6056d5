import {
  createPolygonPath,
  createRoundedPath,
  type Drawing,
  estimateLabelWidth,
  type Label,
  type PathShape,
  type Point,
} from './drawing';

export interface RadarAxis {
  label: string;
  /** From 0 to 1. */
  ratio: number;
}

export interface RadarData {
  axes: readonly RadarAxis[];
  /** A second profile in the order of `axes`, drawn as a dashed outline. */
  comparisonRatios?: readonly number[];
}

const MIN_AXIS_COUNT = 3;
const MAX_AXIS_COUNT = 8;
const MAX_WORD_LENGTH = 13;
const MAX_WORD_COUNT = 2;
const MIN_RADIUS = 40;
const MAX_RADIUS = 88;
const RING_RATIOS = [0.25, 0.5, 0.75, 1];
const LABEL_GAP = 7;
const LINE_HEIGHT = 14;
const BASELINE_OFFSET = 11;
const DOT_SIZE = 7;

/** Whether `labels` fit around a radar on the narrowest phone, at one word a line. */
export function canDrawRadar(labels: readonly string[]): boolean {
  return (
    labels.length >= MIN_AXIS_COUNT &&
    labels.length <= MAX_AXIS_COUNT &&
    labels
      .map(splitWords)
      .every(
        words =>
          words.length <= MAX_WORD_COUNT && words.every(word => word.length <= MAX_WORD_LENGTH),
      )
  );
}

export function layOutRadar({ axes, comparisonRatios }: RadarData, width: number): Drawing {
  const labelLines = axes.map(axis => splitWords(axis.label));
  const labelWidth = Math.max(...labelLines.flat().map(estimateLabelWidth));
  const labelHeight = Math.max(...labelLines.map(lines => lines.length)) * LINE_HEIGHT;
  const directions = axes.map((_, index) => getDirection(index, axes.length));
  const rightExtent = Math.max(...directions.map(({ x }) => x));
  const bottomExtent = Math.max(...directions.map(({ y }) => y));
  const fittingRadius = (width / 2 - labelWidth) / rightExtent - LABEL_GAP;
  const radius = Math.min(Math.max(fittingRadius, MIN_RADIUS), MAX_RADIUS);
  const center = { x: width / 2, y: radius + LABEL_GAP + labelHeight };

  function getPoint(ratio: number, index: number): Point {
    const { x, y } = getDirection(index, axes.length);
    return { x: center.x + x * radius * ratio, y: center.y + y * radius * ratio };
  }

  const rings = RING_RATIOS.map<PathShape>(ratio => ({
    data: createPolygonPath(axes.map((_, index) => getPoint(ratio, index))),
    stroke: 'border',
  }));
  return {
    width,
    height: center.y + bottomExtent * (radius + LABEL_GAP) + labelHeight,
    paths: [
      ...rings,
      ...(comparisonRatios ? [createComparisonShape(comparisonRatios.map(getPoint))] : []),
      ...createProfileShapes(axes.map((axis, index) => getPoint(axis.ratio, index))),
    ],
    labels: labelLines.flatMap((lines, index) =>
      createAxisLabels(
        lines,
        getPoint(1 + LABEL_GAP / radius, index),
        getDirection(index, axes.length),
      ),
    ),
  };
}

function splitWords(label: string): string[] {
  return label.split(' ');
}

/** The unit vector of an axis. The first points up, and the rest follow clockwise. */
function getDirection(index: number, axisCount: number): Point {
  const angle = (2 * Math.PI * index) / axisCount;
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}

function createComparisonShape(points: Point[]): PathShape {
  return {
    data: createPolygonPath(points),
    stroke: 'muted',
    strokeWidth: 1.5,
    strokeDasharray: '4 3',
  };
}

function createProfileShapes(points: Point[]): PathShape[] {
  return [
    {
      data: createPolygonPath(points),
      fill: 'brand',
      fillOpacity: 0.16,
      stroke: 'brand',
      strokeWidth: 2,
    },
    ...points.map<PathShape>(({ x, y }) => ({
      data: createRoundedPath({
        x: x - DOT_SIZE / 2,
        y: y - DOT_SIZE / 2,
        width: DOT_SIZE,
        height: DOT_SIZE,
      }),
      fill: 'brand',
    })),
  ];
}

/** Positions `lines` so that they extend from `origin` in `direction`, away from the chart. */
function createAxisLabels(lines: string[], origin: Point, direction: Point): Label[] {
  const sideAnchor = direction.x > 0 ? 'start' : 'end';
  const top = origin.y + ((direction.y - 1) / 2) * lines.length * LINE_HEIGHT;
  return lines.map((text, index) => ({
    text,
    x: origin.x,
    y: top + index * LINE_HEIGHT + BASELINE_OFFSET,
    anchor: Math.abs(direction.x) < 0.1 ? 'middle' : sideAnchor,
  }));
}
