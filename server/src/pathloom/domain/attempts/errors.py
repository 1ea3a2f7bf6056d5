from pathloom.core.errors import ConflictError, InvalidInputError


class AttemptNotOpenError(ConflictError):
    code = "attempt_not_open"


class AttemptUnpaidError(ConflictError):
    code = "attempt_unpaid"


class AttemptNotStartedError(ConflictError):
    code = "attempt_not_started"


class AttemptSubmittedError(ConflictError):
    code = "attempt_submitted"


class AttemptExpiredError(ConflictError):
    code = "attempt_expired"


class AttemptCancelledError(ConflictError):
    code = "attempt_cancelled"


class AttemptHasAnswersError(ConflictError):
    code = "attempt_has_answers"


class AttemptNotSubmittedError(ConflictError):
    code = "attempt_not_submitted"


class AttemptEmptyError(InvalidInputError):
    code = "attempt_empty"


class AttemptIncompleteError(InvalidInputError):
    code = "attempt_incomplete"


class InvalidAnswerError(InvalidInputError):
    code = "invalid_answer"
