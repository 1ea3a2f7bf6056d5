import { createRoundedPath, type Drawing, type PathShape } from './drawing';

export interface BarData {
  /** From 0 to 1. */
  ratio: number;
  /** The position of a reference mark, from 0 to 1. */
  markerRatio?: number;
}

const HEIGHT = 14;
const TRACK_HEIGHT = 6;
const MARKER_WIDTH = 4;

export function layOutBar({ ratio, markerRatio }: BarData, width: number): Drawing {
  const track = { x: 0, y: (HEIGHT - TRACK_HEIGHT) / 2, width, height: TRACK_HEIGHT };
  const paths: PathShape[] = [
    { data: createRoundedPath(track), fill: 'track' },
    {
      data: createRoundedPath({ ...track, width: Math.max(ratio * width, TRACK_HEIGHT) }),
      fill: 'brand',
    },
  ];
  if (markerRatio !== undefined) {
    const x = Math.min(Math.max(markerRatio * width - MARKER_WIDTH / 2, 0), width - MARKER_WIDTH);
    paths.push({
      data: createRoundedPath({ x, y: 0, width: MARKER_WIDTH, height: HEIGHT }, 1),
      fill: 'text',
      stroke: 'surface',
      strokeWidth: 1.5,
    });
  }
  return { width, height: HEIGHT, paths, labels: [] };
}
