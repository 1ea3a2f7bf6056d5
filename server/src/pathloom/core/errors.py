"""Typed errors. A module declares its own in `errors.py`, as subclasses of these."""

from typing import ClassVar


class DomainError(Exception):
    """A refusal that reaches the client as `{code, message, details}`.

    `message` is technical English. The keys of `details` become camelCase.
    """

    code: ClassVar[str]
    status_code: ClassVar[int]

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.details = details


class UnauthenticatedError(DomainError):
    """The app signs out on this status, so a wrong password or code is InvalidInputError."""

    code = "unauthenticated"
    status_code = 401


class ForbiddenError(DomainError):
    code = "forbidden"
    status_code = 403


class NotFoundError(DomainError):
    """Also raised for a row of another institution or outside the caller's scope."""

    code = "not_found"
    status_code = 404


class ConflictError(DomainError):
    code = "conflict"
    status_code = 409


class PayloadTooLargeError(DomainError):
    code = "payload_too_large"
    status_code = 413


class InvalidInputError(DomainError):
    code = "invalid_input"
    status_code = 422


class UnreadableFileError(InvalidInputError):
    code = "unreadable_file"


class RateLimitedError(DomainError):
    code = "rate_limited"
    status_code = 429


def collect_error_codes(error_class: type[DomainError] = DomainError) -> set[str]:
    codes = set()
    for subclass in error_class.__subclasses__():
        codes |= {subclass.code} | collect_error_codes(subclass)
    return codes
