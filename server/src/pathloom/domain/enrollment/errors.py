from pathloom.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class NoCandidatesError(InvalidInputError):
    code = "no_candidates"


class ClosingTimeError(InvalidInputError):
    code = "closing_time_too_early"


class AssignmentAlreadyCreatedError(ConflictError):
    code = "assignment_already_created"


class EnrollmentClosedError(ConflictError):
    code = "enrollment_closed"


class AssignmentFullError(ConflictError):
    code = "assignment_full"


class EnrollmentCancelledError(ConflictError):
    code = "enrollment_cancelled"


class AssessmentWithdrawnError(ConflictError):
    code = "assessment_withdrawn"


class RetailPriceOutdatedError(ConflictError):
    code = "retail_price_outdated"


class AttemptNotCancellableError(ConflictError):
    code = "attempt_not_cancellable"


class ExtraTimeUnavailableError(ConflictError):
    code = "extra_time_unavailable"


class AssignmentExceedsScopeError(ForbiddenError):
    code = "assignment_exceeds_scope"


class JoinCodeNotFoundError(NotFoundError):
    code = "join_code_not_found"
