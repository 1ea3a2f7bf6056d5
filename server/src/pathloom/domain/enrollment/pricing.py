"""What one attempt costs, by the subscription's pricing model and the assignment's payer."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ConflictError
from pathloom.domain.assignments.models import Payer
from pathloom.domain.catalog.models import Assessment, AssessmentStatus
from pathloom.domain.currencies.exchange_rates import load_exchange_rates
from pathloom.domain.enrollment.errors import AssessmentWithdrawnError, RetailPriceOutdatedError
from pathloom.domain.subscriptions.models import PricingModel, Subscription


@dataclass(frozen=True)
class AttemptTerms:
    retail_price: int | None
    wholesale_owed: int
    holds_seat: bool


def is_wholesale_prepaid(subscription: Subscription, payer: Payer) -> bool:
    return subscription.pricing_model is not PricingModel.PER_TEST or payer is Payer.INSTITUTION


def needs_seat(subscription: Subscription, payer: Payer) -> bool:
    is_unlimited = subscription.pricing_model is PricingModel.SUBSCRIPTION
    return is_wholesale_prepaid(subscription, payer) and not is_unlimited


def get_candidate_price(subscription: Subscription, payer: Payer) -> int | None:
    is_charged = payer is Payer.CANDIDATE and subscription.retail_price > 0
    return subscription.retail_price if is_charged else None


def find_terms_error(
    subscription: Subscription, assessment: Assessment, payer: Payer, wholesale_cost: int
) -> ConflictError | None:
    """Return why no attempt can be sold now. A prepaid seat or year is always usable."""
    if is_wholesale_prepaid(subscription, payer):
        return None
    if assessment.status is not AssessmentStatus.ACTIVE:
        return AssessmentWithdrawnError(f"assessment {assessment.id} is no longer sold")
    if subscription.retail_price < wholesale_cost:
        return RetailPriceOutdatedError(
            f"retail_price of subscription {subscription.id} is below the wholesale cost"
        )
    return None


async def convert_wholesale_cost(
    db_session: AsyncSession, assessment: Assessment, currency: str
) -> int:
    rates = await load_exchange_rates(db_session)
    return rates.convert_amount(assessment.wholesale_cost, assessment.currency, currency)


async def calculate_attempt_terms(
    db_session: AsyncSession,
    subscription: Subscription,
    assessment: Assessment,
    *,
    payer: Payer,
    currency: str,
) -> AttemptTerms:
    wholesale_owed = 0
    if not is_wholesale_prepaid(subscription, payer):
        wholesale_owed = await convert_wholesale_cost(db_session, assessment, currency)
    if error := find_terms_error(subscription, assessment, payer, wholesale_owed):
        raise error
    return AttemptTerms(
        retail_price=get_candidate_price(subscription, payer),
        wholesale_owed=wholesale_owed,
        holds_seat=needs_seat(subscription, payer),
    )
