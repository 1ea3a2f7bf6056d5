import type { ErrorMessages } from './types';

export const commonMessages = {
  unauthenticated: 'You were signed out. Sign in again to continue.',
  mfa_required: 'Sign in again with your two-step code.',
  forbidden: 'Not allowed',
  not_found: 'This is no longer available.',
  conflict: 'This was changed in the meantime. Refresh and try again.',
  invalid_input: 'Some details were not accepted. Check them and try again.',
  payload_too_large: 'This file is too large. Choose a smaller one.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  institution_pending: 'This becomes available once your institution is approved.',
  institution_suspended: 'This is unavailable while your institution is suspended.',
  unreadable_file: ({ lineNumber }) =>
    lineNumber
      ? `A quotation mark near line ${lineNumber} is not closed. Fix it and try again.`
      : 'This is not a CSV file. In your spreadsheet, choose Save as CSV and try again.',
} satisfies ErrorMessages;
