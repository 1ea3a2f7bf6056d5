import { formatCount } from '@/utils/text';

import type { ErrorMessages } from './types';

export const accountsMessages = {
  invalid_credentials: 'That email and password do not match.',
  invalid_code: ({ remainingTryCount }) =>
    typeof remainingTryCount === 'number'
      ? `That code is not right. You have ${formatCount(remainingTryCount, 'try', 'tries')} left.`
      : 'That code is not right. Check it and try again.',
  code_already_used:
    'That code was already used. Wait for your authenticator to show the next one.',
  account_locked: ({ retryAfterSeconds }) =>
    `Too many wrong codes. Try again in ${formatCount(Math.ceil(Number(retryAfterSeconds) / 60), 'minute')}.`,
  invalid_mailed_code: 'That code is not right or has expired. Check it, or ask for a new one.',
  unknown_code:
    'We do not know this code. It may have expired or been used. If you have already joined, sign in instead.',
  membership_deactivated: 'Your access to this institution was ended. Ask its staff to restore it.',
  self_registration_closed: 'This institution admits people by invitation only.',
  mfa_account_not_found: 'No account with this email has two-step verification.',
} satisfies ErrorMessages;
