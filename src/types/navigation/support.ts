export type SupportParams = {
  Support: undefined;
  NewTicket: undefined;
  Ticket: { ticketId: string };
};
