import type { Schemas } from '@/api/types';

import type { BadgeProps } from '../common/Badge';

/** How staff see the state of an attempt. */
export const ATTEMPT_BADGES: Record<Schemas['AttemptState'], BadgeProps> = {
  invited: { label: 'Invited', tone: 'muted' },
  paid: { label: 'Paid', tone: 'brand' },
  started: { label: 'Started', tone: 'warning' },
  submitted: { label: 'To accept', tone: 'warning' },
  scored: { label: 'Completed', tone: 'success' },
  expired: { label: 'Expired', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};
