import type { ErrorMessages } from './types';

export const playerMessages = {
  attempt_not_open: 'This test has not opened yet.',
  attempt_unpaid: 'This test must be paid for before it starts.',
  attempt_not_started: 'This test has not been started, or was reset by staff.',
  attempt_submitted: 'This test has already been submitted.',
  attempt_expired: 'This test has closed. It reopens if staff extend the closing date.',
  attempt_cancelled: 'This test was cancelled.',
  attempt_has_answers: 'This test already has answers, so it cannot be restarted.',
  attempt_not_submitted: 'This test has not been submitted yet.',
  attempt_empty: 'No question was answered, so there is nothing to score. Staff can restart it.',
  attempt_incomplete: 'Some questions have no answer yet. Answer them all, then submit.',
  invalid_answer: 'An answer does not fit its question. Open the test and check your answers.',
} satisfies ErrorMessages;
