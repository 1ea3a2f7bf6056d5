from pathloom.core.errors import ConflictError, InvalidInputError


class AssessmentFrozenError(ConflictError):
    code = "assessment_frozen"


class AssessmentUnpublishedError(ConflictError):
    code = "assessment_unpublished"


class StaleDraftError(ConflictError):
    code = "stale_draft"


class AssessmentIncompleteError(InvalidInputError):
    code = "assessment_incomplete"


class InvalidAssessmentFileError(InvalidInputError):
    code = "invalid_assessment_file"


class InvalidItemFileError(InvalidInputError):
    code = "invalid_item_file"


class UnknownItemColumnError(InvalidInputError):
    code = "unknown_item_column"


class TooManyItemsError(InvalidInputError):
    code = "too_many_items"
