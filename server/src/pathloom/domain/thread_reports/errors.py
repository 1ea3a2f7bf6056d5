from pathloom.core.errors import ForbiddenError


class SelfReviewError(ForbiddenError):
    code = "report_self_review"
