"""The catalog as an institution's admin sees it."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.errors import NotFoundError
from pathloom.core.money import Currency
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.core.text_search import match_words
from pathloom.domain.access.principal import Principal
from pathloom.domain.catalog.models import Assessment, AssessmentStatus, Item, Scale
from pathloom.domain.currencies.exchange_rates import ExchangeRates, load_exchange_rates
from pathloom.domain.subscriptions.models import PricingModel, Subscription
from pathloom.domain.subscriptions.schemas import (
    Offer,
    OfferDetail,
    OfferFacets,
    OfferFilter,
    OfferScale,
    PriceSplit,
    SampleQuestion,
    SubscriptionStatus,
    SubscriptionView,
)
from pathloom.domain.subscriptions.seats import is_subscription_expired
from pathloom.domain.subscriptions.split import calculate_split

SAMPLE_QUESTION_COUNT = 3


async def list_offers(
    db_session: AsyncSession,
    principal: Principal,
    offer_filter: OfferFilter,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[Offer]:
    """List subscribed assessments first, then by title."""
    statement = _select_offers(principal).where(
        match_words(Assessment.title, offer_filter.search)
        | match_words(Assessment.category, offer_filter.search)
    )
    if offer_filter.category:
        statement = statement.where(Assessment.category == offer_filter.category)
    if offer_filter.is_subscribed is not None:
        statement = statement.where(Subscription.id.is_not(None) == offer_filter.is_subscribed)
    rates = await load_exchange_rates(db_session)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Subscription.id.is_(None), Assessment.title, Assessment.id],
        build_item=lambda row: _build_offer(row[0], row[1], principal, rates, current_time),
    )


async def get_offer_facets(db_session: AsyncSession, principal: Principal) -> OfferFacets:
    result = await db_session.execute(
        _select_offers(principal)
        .with_only_columns(Assessment.category, func.count(Subscription.id))
        .group_by(Assessment.category)
        .order_by(Assessment.category)
    )
    rows = result.all()
    return OfferFacets(
        categories=[category for category, _ in rows],
        subscription_count=sum(subscription_count for _, subscription_count in rows),
    )


async def get_offer(
    db_session: AsyncSession, principal: Principal, assessment_id: UUID, current_time: datetime
) -> Offer:
    statement = _select_offers(principal).where(Assessment.id == assessment_id)
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"assessment {assessment_id} does not exist")
    assessment, subscription = row
    rates = await load_exchange_rates(db_session)
    return _build_offer(assessment, subscription, principal, rates, current_time)


async def get_offer_detail(
    db_session: AsyncSession, principal: Principal, assessment_id: UUID, current_time: datetime
) -> OfferDetail:
    offer = await get_offer(db_session, principal, assessment_id, current_time)
    assessment = await db_session.get_one(Assessment, assessment_id)
    scales = await db_session.scalars(
        select(Scale).where(Scale.assessment_id == assessment_id).order_by(Scale.position)
    )
    return OfferDetail(
        **dict(offer),
        description=assessment.description,
        item_prompt=assessment.item_prompt,
        scales=[OfferScale.model_validate(scale) for scale in scales],
        sample_questions=await _list_sample_questions(db_session, assessment),
        split=_calculate_saved_split(offer),
    )


def build_subscription_view(
    subscription: Subscription, principal: Principal, current_time: datetime
) -> SubscriptionView:
    local_date = get_local_date(current_time, principal.time_zone)
    end_date = subscription.subscription_end
    return SubscriptionView(
        id=subscription.id,
        assessment_id=subscription.assessment_id,
        pricing_model=subscription.pricing_model,
        retail_price=subscription.retail_price,
        seats_remaining=subscription.seats_remaining,
        subscription_end=end_date,
        days_left=max(0, (end_date - local_date).days + 1) if end_date else None,
        status=_get_status(subscription, local_date),
    )


def _calculate_saved_split(offer: Offer) -> PriceSplit | None:
    if (subscription := offer.subscription) is None:
        return None
    return calculate_split(
        subscription.retail_price, offer.wholesale_cost, subscription.pricing_model
    )


def _get_status(subscription: Subscription, local_date: date) -> SubscriptionStatus:
    if subscription.pricing_model is not PricingModel.SUBSCRIPTION:
        return "active"
    if subscription.subscription_end is None:
        return "unpaid"
    return "expired" if is_subscription_expired(subscription, local_date) else "active"


def _select_offers(principal: Principal) -> Select[Assessment, Subscription]:
    """Select what is on sale, and deactivated assessments that the institution still holds."""
    is_own_subscription = (Subscription.assessment_id == Assessment.id) & (
        Subscription.institution_id == principal.institution_id
    )
    return (
        select(Assessment, Subscription)
        .outerjoin_from(Assessment, Subscription, is_own_subscription)
        .where((Assessment.status == AssessmentStatus.ACTIVE) | Subscription.id.is_not(None))
    )


def _build_offer(
    assessment: Assessment,
    subscription: Subscription | None,
    principal: Principal,
    rates: ExchangeRates,
    current_time: datetime,
) -> Offer:
    def convert_price(amount_minor: int) -> int:
        return rates.convert_amount(amount_minor, assessment.currency, principal.currency)

    wholesale_cost = convert_price(assessment.wholesale_cost)
    return Offer(
        id=assessment.id,
        title=assessment.title,
        category=assessment.category,
        duration_min=assessment.duration_min,
        item_count=assessment.item_count,
        is_timed=assessment.is_timed,
        is_on_sale=assessment.status is AssessmentStatus.ACTIVE,
        wholesale_cost=wholesale_cost,
        is_price_outdated=subscription is not None and subscription.retail_price < wholesale_cost,
        yearly_price=assessment.yearly_price and convert_price(assessment.yearly_price),
        currency=Currency.model_validate(principal.currency),
        subscription=(
            build_subscription_view(subscription, principal, current_time) if subscription else None
        ),
    )


async def _list_sample_questions(
    db_session: AsyncSession, assessment: Assessment
) -> list[SampleQuestion]:
    """Return labels without scores. A timed test has none: seeing an item early is an advantage."""
    if assessment.is_timed:
        return []
    items = await db_session.scalars(
        select(Item)
        .where(Item.assessment_id == assessment.id)
        .order_by(Item.position)
        .limit(SAMPLE_QUESTION_COUNT)
    )
    return [SampleQuestion.model_validate(item) for item in items]
