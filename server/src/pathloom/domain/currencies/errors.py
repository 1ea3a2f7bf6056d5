from pathloom.core.errors import ConflictError


class CurrencyNotConfiguredError(ConflictError):
    code = "currency_not_configured"
