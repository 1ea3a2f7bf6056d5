from pathloom.core.errors import InvalidInputError


class RosterHeaderMissingError(InvalidInputError):
    code = "roster_header_missing"


class RosterEmailsMissingError(InvalidInputError):
    code = "roster_emails_missing"


class RosterNamesMissingError(InvalidInputError):
    code = "roster_names_missing"


class RosterTooLongError(InvalidInputError):
    code = "roster_too_long"
