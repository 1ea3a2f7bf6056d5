from pathloom.core.errors import ConflictError


class LastAdminError(ConflictError):
    code = "last_admin"


class InvitationNotOpenError(ConflictError):
    code = "invitation_not_open"
