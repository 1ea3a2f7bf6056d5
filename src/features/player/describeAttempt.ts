import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Schemas } from '@/api/types';
import type { BadgeProps } from '@/components';
import type { AttemptSummary } from '@/hooks/api/useAttempts';
import { formatDateTime, formatDay, formatRelativeDay, formatTime } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const URGENT_DAY_COUNT = 3;

export const STEP_BADGES: Record<Schemas['AttemptStep'], BadgeProps> = {
  await_opening: { label: 'Upcoming' },
  pay: { label: 'Not paid', tone: 'warning' },
  start: { label: 'Ready', tone: 'success' },
  resume: { label: 'In progress', tone: 'brand' },
  await_acceptance: { label: 'Synced late', tone: 'warning' },
  read_result: { label: 'Completed', tone: 'success' },
  none: { label: 'Expired' },
};

export function hasClosed(
  { state, closesAt }: Pick<AttemptSummary, 'state' | 'closesAt'>,
  currentTime: number,
): boolean {
  return state === 'expired' || Date.parse(closesAt) <= currentTime;
}

export function getClosingBadge(
  { state, closesAt, deadline }: Pick<AttemptSummary, 'state' | 'closesAt' | 'deadline'>,
  currentTime: number,
): BadgeProps {
  if (hasClosed({ state, closesAt }, currentTime)) {
    return { label: 'Closed', tone: 'danger' };
  }
  if (deadline) {
    const label =
      Date.parse(deadline) > currentTime ? `Ends ${formatTime(deadline)}` : 'Time is up';
    return { label, tone: 'warning' };
  }
  const dayCount = differenceInCalendarDays(closesAt, currentTime);
  return {
    label: dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`,
    tone: dayCount <= URGENT_DAY_COUNT ? 'warning' : 'muted',
  };
}

/** "12 min · closes 28 Jan" */
export function describeSchedule(attempt: AttemptSummary, currentTime: number): string {
  const duration = `${attempt.durationMin + attempt.extraTimeMin} min`;
  switch (attempt.nextStep) {
    case 'await_opening':
      return `${duration} · opens ${formatRelativeDay(attempt.opensAt, currentTime)}`;
    case 'await_acceptance':
      return 'Waiting for staff to accept it';
    case 'none':
      return `Closed ${formatDay(attempt.closesAt)}`;
    default:
      return `${duration} · closes ${formatRelativeDay(attempt.closesAt, currentTime)}`;
  }
}

/** What the candidate must know before paying or starting, or why they cannot. */
export function describeStartWarning(attempt: AttemptSummary): string | null {
  if (attempt.state === 'cancelled') {
    return 'Staff cancelled this test for you.';
  }
  if (attempt.canSubmitLate) {
    return 'This test has closed, but your answers are kept. Submit them, and staff can still accept them.';
  }
  if (attempt.state === 'expired') {
    return 'This test has closed. Ask staff to extend it. Any answers that you gave are kept.';
  }
  if (attempt.state === 'submitted') {
    return 'Synced late. Every answer is stored, and you get your result once staff accept them.';
  }
  if (attempt.shortenedDurationMin !== null) {
    const timeLeft = formatCount(attempt.shortenedDurationMin, 'minute');
    return `This test closes ${formatDateTime(attempt.closesAt)}, which leaves you only ${timeLeft}.`;
  }
  return null;
}
