import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type TicketStatus = Schemas['TicketStatus'];
export type TicketSummary = Schemas['TicketSummary'];
export type TicketDetail = Schemas['TicketDetail'];

// An author's second reply in a row raises no notification.
const REFRESH_OPTIONS = { liveEvents: ['notification.created'], isPolled: true } as const;

export function useTickets(status?: TicketStatus): PagedQuery<TicketSummary> {
  return useApiPages('/tickets', { query: { status }, ...REFRESH_OPTIONS });
}

export function useTicket(ticketId: string): Query<TicketDetail> {
  return useApiQuery('/tickets/{ticket_id}', {
    path: { ticket_id: ticketId },
    ...REFRESH_OPTIONS,
  });
}

/** A mutation, so that the image loads on request and stays out of the query cache. */
export function useLoadTicketScreenshot(
  ticketId: string,
): Mutation<void, Schemas['TicketScreenshot']> {
  return useApiMutation(
    api => api.get('/tickets/{ticket_id}/screenshot', { path: { ticket_id: ticketId } }),
    { isReadOnly: true },
  );
}

export function useCreateTicket(): Mutation<Schemas['TicketForm'], TicketDetail> {
  return useApiMutation((api, form) => api.post('/tickets', { form }), {
    successMessage: 'Ticket sent',
    hasInlineError: true,
  });
}

export function useReplyToTicket(ticketId: string): Mutation<Schemas['TicketReply'], TicketDetail> {
  return useApiMutation(
    (api, body) =>
      api.post('/tickets/{ticket_id}/replies', { path: { ticket_id: ticketId }, body }),
    { successMessage: 'Reply sent', hasInlineError: true },
  );
}

export function useCloseTicket(ticketId: string): Mutation<void, TicketDetail> {
  return useApiMutation(
    api => api.post('/tickets/{ticket_id}/close', { path: { ticket_id: ticketId } }),
    { successMessage: 'Ticket closed' },
  );
}
