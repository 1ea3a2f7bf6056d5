from pathloom.core.errors import InvalidInputError


class InvalidMailedCodeError(InvalidInputError):
    code = "invalid_mailed_code"


class UnknownCodeError(InvalidInputError):
    code = "unknown_code"
