import type { MentorConnection } from '@/hooks/api/useMentorConnections';
import { formatDateTime } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export function describeSessionHistory({
  nextSessionAt,
  heldSessionCount,
}: MentorConnection): string {
  if (nextSessionAt) {
    return `Next session ${formatDateTime(nextSessionAt)}`;
  }
  return heldSessionCount > 0
    ? `${formatCount(heldSessionCount, 'session')} held`
    : 'No sessions held yet';
}
