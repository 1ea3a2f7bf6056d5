from pathloom.core.errors import ConflictError


class TicketClosedError(ConflictError):
    code = "ticket_closed"


class TicketFullError(ConflictError):
    code = "ticket_full"


class TooManyTicketsError(ConflictError):
    code = "too_many_tickets"
