import { formatCount } from '@/utils/text';

import type { ErrorMessages } from './types';

export const assignmentsMessages = {
  seats_exhausted: ({ missingSeatCount }) =>
    `You need ${formatCount(Number(missingSeatCount), 'more seat')}. Nothing was assigned.`,
  subscription_expired: 'The subscription to this assessment is not active. Nothing was assigned.',
  no_candidates: 'There is nobody to assign in this selection. Choose other groups or candidates.',
  closing_time_too_early: 'The closing time must be in the future and after the opening time.',
  assignment_already_created:
    'This assignment was already created before you changed it. Find it under Assignments.',
  enrollment_closed: 'This assignment has closed.',
  assignment_full: 'This assignment has no places left.',
  enrollment_cancelled: 'Your place was cancelled. Ask your institution to add you again.',
  assessment_withdrawn: 'This assessment is no longer on sale.',
  retail_price_outdated:
    'The price of this assessment is out of date. An administrator needs to update it first.',
  attempt_not_cancellable: 'This candidate has already started or paid, so it cannot be cancelled.',
  extra_time_unavailable: 'Extra time can be given only on a timed test that is still open.',
  assignment_exceeds_scope:
    'This assignment includes people outside your groups. Ask an administrator to change it.',
  join_code_not_found: 'This join code does not work any more. Ask for a new one.',
} satisfies ErrorMessages;
