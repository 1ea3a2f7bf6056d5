from pathloom.core.errors import ConflictError


class StaffAlreadyExistsError(ConflictError):
    code = "staff_already_exists"
