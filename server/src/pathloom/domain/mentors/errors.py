from pathloom.core.errors import ConflictError


class MentorFullError(ConflictError):
    code = "mentor_full"
