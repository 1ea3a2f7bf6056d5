from pathloom.core.errors import ConflictError


class ConnectionBlockedError(ConflictError):
    code = "connection_blocked"
