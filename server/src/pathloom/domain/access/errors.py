from pathloom.core.errors import ForbiddenError


class MfaRequiredError(ForbiddenError):
    code = "mfa_required"


class InstitutionPendingError(ForbiddenError):
    code = "institution_pending"


class InstitutionSuspendedError(ForbiddenError):
    code = "institution_suspended"
