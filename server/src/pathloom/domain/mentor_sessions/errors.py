from pathloom.core.errors import ConflictError, RateLimitedError


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"


class SessionOverlapError(ConflictError):
    """The caller's own schedule already holds a session at that time."""

    code = "session_overlap"


class SessionStateError(ConflictError):
    code = "session_state_changed"


class RequestLimitError(RateLimitedError):
    code = "session_request_limit"
