import { accountsMessages } from './errorMessages/accounts';
import { assignmentsMessages } from './errorMessages/assignments';
import { careersMessages } from './errorMessages/careers';
import { catalogMessages } from './errorMessages/catalog';
import { commonMessages } from './errorMessages/common';
import { groupsMessages } from './errorMessages/groups';
import { institutionsMessages } from './errorMessages/institutions';
import { mentoringMessages } from './errorMessages/mentoring';
import { moneyMessages } from './errorMessages/money';
import { operatorMessages } from './errorMessages/operator';
import { playerMessages } from './errorMessages/player';
import { reportsMessages } from './errorMessages/reports';
import { supportMessages } from './errorMessages/support';
import type { ErrorMessage } from './errorMessages/types';
import { ApiError, NetworkError } from './errors';
import type { ErrorCode } from './types';

const MESSAGES: Record<ErrorCode, ErrorMessage> = {
  ...accountsMessages,
  ...assignmentsMessages,
  ...careersMessages,
  ...catalogMessages,
  ...commonMessages,
  ...groupsMessages,
  ...institutionsMessages,
  ...mentoringMessages,
  ...moneyMessages,
  ...operatorMessages,
  ...playerMessages,
  ...reportsMessages,
  ...supportMessages,
};

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.';

/** Returns what the user reads for `error`. The server's own message is never shown. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError && error.status === undefined) {
    return 'We could not reach the server. Check your connection and try again.';
  }
  if (!(error instanceof ApiError)) {
    return UNEXPECTED_ERROR_MESSAGE;
  }
  // A newer server can send a code that this build does not know.
  const message = MESSAGES[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(error.details);
}
