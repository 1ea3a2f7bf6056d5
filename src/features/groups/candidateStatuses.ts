import type { Schemas } from '@/api/types';
import type { BadgeProps } from '@/components';

export const CANDIDATE_STATUS_BADGES: Record<Schemas['CandidateStatus'], BadgeProps> = {
  invited: { label: 'Invited', tone: 'muted' },
  joined: { label: 'Joined', tone: 'brand' },
  not_started: { label: 'Not started', tone: 'brand' },
  started: { label: 'Started', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  expired: { label: 'Expired', tone: 'danger' },
  deactivated: { label: 'Deactivated', tone: 'muted' },
};
