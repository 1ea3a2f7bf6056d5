"""The operator's changes that can raise a wholesale cost above an institution's retail price."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.money import format_amount
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.catalog.schemas import AssessmentPrices, OperatorAssessment
from pathloom.domain.catalog.service import update_prices
from pathloom.domain.currencies.exchange_rates import load_exchange_rates
from pathloom.domain.currencies.schemas import CurrencySettingInput
from pathloom.domain.currencies.service import save_currency_setting
from pathloom.domain.institutions.models import Institution
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_admins
from pathloom.domain.subscriptions.models import Subscription


@dataclass(frozen=True)
class OutdatedPrice:
    subscription: Subscription
    assessment_title: str
    wholesale_cost: int
    currency: str


async def change_assessment_prices(
    db_session: AsyncSession, assessment_id: UUID, prices: AssessmentPrices, current_time: datetime
) -> OperatorAssessment:
    known_prices = await _find_outdated_prices_across_tenants(db_session)
    assessment = await update_prices(db_session, assessment_id, prices)
    await _announce_outdated_prices(db_session, known_prices, current_time)
    return assessment


async def change_currency_setting(
    db_session: AsyncSession, currency: str, setting: CurrencySettingInput, current_time: datetime
) -> None:
    known_prices = await _find_outdated_prices_across_tenants(db_session)
    await save_currency_setting(db_session, currency, setting)
    await _announce_outdated_prices(db_session, known_prices, current_time)


async def _find_outdated_prices_across_tenants(db_session: AsyncSession) -> list[OutdatedPrice]:
    rates = await load_exchange_rates(db_session)
    outdated_prices = []
    for subscription, assessment, currency in await db_session.execute(
        select(Subscription, Assessment, Institution.currency)
        .join(Assessment, Assessment.id == Subscription.assessment_id)
        .join(Institution, Institution.id == Subscription.institution_id)
    ):
        cost = rates.convert_amount(assessment.wholesale_cost, assessment.currency, currency)
        if subscription.retail_price < cost:
            outdated_prices.append(OutdatedPrice(subscription, assessment.title, cost, currency))
    return outdated_prices


async def _announce_outdated_prices(
    db_session: AsyncSession, known_prices: list[OutdatedPrice], current_time: datetime
) -> None:
    """Notify the admins about each outdated price that is not among `known_prices`."""
    known_ids = {price.subscription.id for price in known_prices}
    for price in await _find_outdated_prices_across_tenants(db_session):
        if price.subscription.id not in known_ids:
            institution_id = price.subscription.institution_id
            await notify_admins(db_session, institution_id, _build_notice(price), current_time)


def _build_notice(price: OutdatedPrice) -> NotificationContent:
    wholesale_cost = format_amount(price.wholesale_cost, price.currency)
    retail_price = format_amount(price.subscription.retail_price, price.currency)
    return NotificationContent(
        kind=NotificationKind.PAYMENT,
        title=f"Update your price for {price.assessment_title}",
        body=(
            f"Its wholesale cost is now {wholesale_cost}, above your price of {retail_price}. "
            "Candidates who are already invited keep their price."
        ),
        link_path=f"catalog/{price.subscription.assessment_id}",
    )
