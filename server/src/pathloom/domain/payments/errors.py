from pathloom.core.errors import ConflictError


class PaymentNotDueError(ConflictError):
    code = "payment_not_due"


class PaymentMethodUnavailableError(ConflictError):
    code = "payment_method_unavailable"


class PurchasePendingError(ConflictError):
    code = "purchase_pending"


class PaymentNotPendingError(ConflictError):
    code = "payment_not_pending"


class TransactionAlreadyUsedError(ConflictError):
    code = "transaction_already_used"


class TransactionAmountConflictError(ConflictError):
    code = "transaction_amount_conflict"


class PaymentNotRefundableError(ConflictError):
    code = "payment_not_refundable"


class PurchaseAlreadyUsedError(ConflictError):
    code = "purchase_already_used"
