import type { Role, Schemas } from '@/api/types';
import type { MentorSession } from '@/hooks/api/useMentorSessions';
import {
  formatInstant,
  formatTime,
  formatTimeZone,
  getDeviceTimeZone,
  type Instant,
} from '@/utils/dates';

import type { BadgeProps } from '../common/Badge';

export const SESSION_BADGES: Record<MentorSession['state'], BadgeProps> = {
  requested: { label: 'Requested', tone: 'warning' },
  accepted: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
  done: { label: 'Done', tone: 'brand' },
};

export function getPartner(
  session: MentorSession,
  role: Role | null,
): Schemas['MentoringParticipant'] {
  return role === 'mentor' ? session.candidate : session.mentor;
}

/** "Tuesday 12 January" */
export function formatLongDay(instant: Instant): string {
  return formatInstant(instant, { weekday: 'long', day: 'numeric', month: 'long' });
}

export function formatSessionHours({ startsAt, endsAt }: MentorSession): string {
  return `${formatTime(startsAt)} – ${formatTime(endsAt)}`;
}

export function describeViewerTimeZone(): string {
  return `Times shown for ${formatTimeZone(getDeviceTimeZone())}`;
}
