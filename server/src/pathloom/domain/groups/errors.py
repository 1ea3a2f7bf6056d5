from pathloom.core.errors import ConflictError


class GroupCycleError(ConflictError):
    code = "group_cycle"


class GroupDepthError(ConflictError):
    code = "group_too_deep"


class GroupNotEmptyError(ConflictError):
    code = "group_not_empty"


class DuplicateGroupNameError(ConflictError):
    code = "duplicate_group_name"


class GroupLimitError(ConflictError):
    code = "too_many_groups"
