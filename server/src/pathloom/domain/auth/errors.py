from pathloom.core.errors import InvalidInputError


class InvalidCredentialsError(InvalidInputError):
    code = "invalid_credentials"


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"
