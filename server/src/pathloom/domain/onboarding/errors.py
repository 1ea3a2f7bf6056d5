from pathloom.core.errors import ConflictError


class AwaitingApprovalError(ConflictError):
    code = "awaiting_approval"


class CurrencyLockedError(ConflictError):
    code = "currency_locked"
