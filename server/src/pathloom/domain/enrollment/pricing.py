"""What one attempt costs, by the subscription's pricing model and the assignment's payer."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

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
        if assessment.status is not AssessmentStatus.ACTIVE:
            raise AssessmentWithdrawnError(f"assessment {assessment.id} is no longer sold")
        wholesale_owed = await convert_wholesale_cost(db_session, assessment, currency)
    # An exchange rate can raise the wholesale cost after the retail price was accepted.
    if subscription.retail_price < wholesale_owed:
        raise RetailPriceOutdatedError(
            f"retail_price of subscription {subscription.id} is below the wholesale cost"
        )
    return AttemptTerms(
        retail_price=get_candidate_price(subscription, payer),
        wholesale_owed=wholesale_owed,
        holds_seat=needs_seat(subscription, payer),
    )
