import type { ErrorMessages } from './types';

export const supportMessages = {
  ticket_closed: 'This ticket is closed and takes no more replies.',
  ticket_full: 'This conversation has reached its limit. Continue in a new ticket.',
  too_many_tickets: 'You have many tickets waiting. Add your question to one of them.',
} satisfies ErrorMessages;
