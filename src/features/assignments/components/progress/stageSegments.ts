import type { Schemas } from '@/api/types';
import type { ThemeColors } from '@/theme/createTheme';

export interface StageSegment {
  stage: Schemas['ProgressStage'];
  value: number;
  color: keyof ThemeColors;
}

/** The three main stages, and `expired` once it has anyone. */
export function getStageSegments(counts: Schemas['ProgressCounts']): StageSegment[] {
  const segments: StageSegment[] = [
    { stage: 'completed', value: counts.completed, color: 'success' },
    { stage: 'started', value: counts.started, color: 'warningFill' },
    { stage: 'invited', value: counts.invited, color: 'track' },
  ];
  return counts.expired > 0
    ? [...segments, { stage: 'expired', value: counts.expired, color: 'danger' }]
    : segments;
}
