import type { ThemeColors } from '@/theme/createTheme';

type ColorName = keyof ThemeColors;

export interface Point {
  x: number;
  y: number;
}

export interface PathShape {
  /** SVG path data. */
  data: string;
  fill?: ColorName;
  fillOpacity?: number;
  stroke?: ColorName;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface Label extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

/** A chart's geometry. `Chart` draws it on screen and `renderDrawingSvg` in a PDF. */
export interface Drawing {
  width: number;
  height: number;
  paths: PathShape[];
  labels: Label[];
}

export const LABEL_FONT_SIZE = 12;

const AVERAGE_CHARACTER_WIDTH = 6.5;

export function estimateLabelWidth(text: string): number {
  return text.length * AVERAGE_CHARACTER_WIDTH;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
}

/** `maxRadius` shrinks to fit, so the default gives a pill, or a circle for a square. */
export function createRoundedPath(
  { x, y, width, height }: Point & { width: number; height: number },
  maxRadius = Infinity,
): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const arc = `A${radius} ${radius} 0 0 1`;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join('');
}
