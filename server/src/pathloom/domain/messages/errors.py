from pathloom.core.errors import ConflictError


class ConversationClosedError(ConflictError):
    code = "conversation_closed"
