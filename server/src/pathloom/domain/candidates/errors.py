from pathloom.core.errors import ConflictError


class DuplicateCandidateError(ConflictError):
    code = "duplicate_candidate"


class SelectionTooLargeError(ConflictError):
    code = "selection_too_large"
