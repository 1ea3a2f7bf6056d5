from pathloom.core.errors import ConflictError


class MembershipDeactivatedError(ConflictError):
    code = "membership_deactivated"


class SelfRegistrationClosedError(ConflictError):
    code = "self_registration_closed"
