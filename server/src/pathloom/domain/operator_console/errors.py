from pathloom.core.errors import ConflictError


class AdminStillActiveError(ConflictError):
    code = "admin_still_active"
