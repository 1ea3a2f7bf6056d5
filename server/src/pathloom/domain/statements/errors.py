from pathloom.core.errors import InvalidInputError


class StatementColumnsMissingError(InvalidInputError):
    code = "statement_columns_missing"


class StatementTooLongError(InvalidInputError):
    code = "statement_too_long"
