from pathloom.core.errors import DomainError, InvalidInputError, NotFoundError


class InvalidCredentialsError(InvalidInputError):
    code = "invalid_credentials"


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"


class CodeAlreadyUsedError(InvalidInputError):
    code = "code_already_used"


class AccountLockedError(DomainError):
    code = "account_locked"
    status_code = 423


class MfaAccountNotFoundError(NotFoundError):
    code = "mfa_account_not_found"
