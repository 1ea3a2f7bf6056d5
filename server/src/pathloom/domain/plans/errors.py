from pathloom.core.errors import ConflictError


class PlanFullError(ConflictError):
    code = "plan_full"
