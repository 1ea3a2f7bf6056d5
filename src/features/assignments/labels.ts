import type { Schemas } from '@/api/types';
import type { BadgeProps } from '@/components';
import { formatDate, formatTimeZone } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export const PAYER_LABELS: Record<Schemas['Payer'], string> = {
  institution: 'Institution',
  candidate: 'Candidate',
};

export const MODE_LABELS: Record<Schemas['EnrollmentMode'], string> = {
  manual: 'By invitation',
  self_register: 'Self-registration',
};

export const STATUS_BADGES: Record<Schemas['AssignmentStatus'], BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'brand' },
  active: { label: 'Active', tone: 'success' },
  closed: { label: 'Closed', tone: 'muted' },
};

export const STAGE_LABELS: Record<Schemas['ProgressStage'], string> = {
  invited: 'Invited',
  started: 'Started',
  completed: 'Completed',
  expired: 'Expired',
  cancelled: 'Cancelled',
};

export function describeAssessment({
  durationMin,
  itemCount,
  isTimed,
}: Schemas['AssignedAssessment']): string {
  return `${formatCount(itemCount, 'question')} · ${durationMin} min${isTimed ? ', timed' : ''}`;
}

export function describeEntitlement({
  pricingModel,
  seatsRemaining,
  subscriptionEnd,
  isExpired,
}: Schemas['AssignableSubscription']): string {
  if (pricingModel !== 'subscription') {
    return `${formatCount(seatsRemaining, 'seat')} left`;
  }
  return subscriptionEnd && !isExpired
    ? `Unlimited until ${formatDate(subscriptionEnd, 'UTC')}`
    : 'Subscription not active';
}

export function describeTimeZone(timeZone: string): string {
  return `Shown in ${formatTimeZone(timeZone)} time.`;
}
