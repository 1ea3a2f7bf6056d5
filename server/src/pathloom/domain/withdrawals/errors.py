from pathloom.core.errors import ConflictError, InvalidInputError


class WithdrawalBelowMinimumError(InvalidInputError):
    code = "withdrawal_below_minimum"


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"


class WithdrawalPendingError(ConflictError):
    code = "withdrawal_pending"


class WithdrawalStatusError(ConflictError):
    code = "withdrawal_status_changed"


class CardNumberRefusedError(InvalidInputError):
    code = "card_number_refused"
