from pathloom.core.errors import ConflictError, InvalidInputError


class PriceBelowWholesaleError(InvalidInputError):
    code = "price_below_wholesale"


class PricingModelUnavailableError(ConflictError):
    code = "pricing_model_unavailable"


class AlreadySubscribedError(ConflictError):
    code = "already_subscribed"


class AssessmentNotOnSaleError(ConflictError):
    code = "assessment_not_on_sale"


class SeatsExhaustedError(ConflictError):
    code = "seats_exhausted"


class SubscriptionExpiredError(ConflictError):
    code = "subscription_expired"
