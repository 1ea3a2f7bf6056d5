import type { Schemas } from '@/api/types';
import { calculateRatio, formatCount, formatList } from '@/utils/text';

const MAX_NAMED_GROUPS = 2;

type AssignmentSummary = Schemas['AssignmentSummary'];

export function calculateCompletion({ completed, total }: Schemas['ProgressCounts']): number {
  return calculateRatio(completed, total);
}

/** "Year 12 · closes in 3 days", with the time as `formatTime` writes it. */
export function describeAssignment(
  assignment: AssignmentSummary,
  formatTime: (instant: string) => string,
): string {
  const schedules = {
    scheduled: `opens ${formatTime(assignment.opensAt)}`,
    active: `closes ${formatTime(assignment.closesAt)}`,
    closed: `closed ${formatTime(assignment.closesAt)}`,
  };
  return `${describeAudience(assignment)} · ${schedules[assignment.status]}`;
}

export function describeAudience({ groupNames, counts }: AssignmentSummary): string {
  if (groupNames.length === 0) {
    return formatCount(counts.total, 'candidate');
  }
  return groupNames.length > MAX_NAMED_GROUPS
    ? formatCount(groupNames.length, 'group')
    : formatList(groupNames);
}
