from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ConflictError, NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.audit.models import AuditAction, AuditDetails
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.catalog.models import Assessment, AssessmentStatus
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.subscriptions.errors import (
    AlreadySubscribedError,
    AssessmentNotOnSaleError,
    PriceBelowWholesaleError,
    PricingModelUnavailableError,
)
from pathloom.domain.subscriptions.models import PricingModel, Subscription
from pathloom.domain.subscriptions.offers import get_offer
from pathloom.domain.subscriptions.schemas import Offer, SubscriptionCreate, SubscriptionUpdate
from pathloom.domain.subscriptions.seats import lock_subscription


async def create_subscription(
    db_session: AsyncSession,
    principal: Principal,
    request: SubscriptionCreate,
    current_time: datetime,
) -> Subscription:
    institution = await lock_institution(db_session, principal.institution_id)
    if institution.currency != principal.currency:
        raise ConflictError(f"currency changed to {institution.currency} during the request")
    await require_assessment_on_sale(db_session, request.assessment_id)
    offer = await get_offer(db_session, principal, request.assessment_id, current_time)
    _validate_terms(offer, request.pricing_model, request.retail_price)
    subscription = await db_session.scalar(
        insert(Subscription)
        .values(
            institution_id=principal.institution_id, created_at=current_time, **request.model_dump()
        )
        .on_conflict_do_nothing()
        .returning(Subscription)
    )
    if subscription is None:
        raise AlreadySubscribedError(f"assessment {offer.id} already has a subscription")
    _audit_price(
        db_session, principal, subscription, {"amount": request.retail_price}, current_time
    )
    return subscription


async def update_subscription(
    db_session: AsyncSession,
    principal: Principal,
    subscription_id: UUID,
    request: SubscriptionUpdate,
    current_time: datetime,
) -> Subscription:
    """Change the terms of future attempts. Seats and dates that were bought stay."""
    subscription = await lock_subscription(db_session, principal.institution_id, subscription_id)
    offer = await get_offer(db_session, principal, subscription.assessment_id, current_time)
    pricing_model = request.pricing_model or subscription.pricing_model
    _validate_terms(offer, pricing_model, request.retail_price)
    prices: AuditDetails = {
        "old_price": subscription.retail_price,
        "new_price": request.retail_price,
    }
    subscription.pricing_model = pricing_model
    subscription.retail_price = request.retail_price
    _audit_price(db_session, principal, subscription, prices, current_time)
    return subscription


async def require_assessment_on_sale(db_session: AsyncSession, assessment_id: UUID) -> None:
    status = await db_session.scalar(
        select(Assessment.status).where(Assessment.id == assessment_id)
    )
    if status is AssessmentStatus.INACTIVE:
        raise AssessmentNotOnSaleError(f"assessment {assessment_id} is deactivated")
    if status is not AssessmentStatus.ACTIVE:
        raise NotFoundError(f"assessment {assessment_id} does not exist")


def _validate_terms(offer: Offer, pricing_model: PricingModel, retail_price: int) -> None:
    if retail_price < offer.wholesale_cost:
        raise PriceBelowWholesaleError(
            f"retail_price {retail_price} is below wholesale_cost {offer.wholesale_cost}",
            wholesale_cost=offer.wholesale_cost,
        )
    keeps_model = offer.subscription and offer.subscription.pricing_model is pricing_model
    is_offered = pricing_model is not PricingModel.SUBSCRIPTION or offer.yearly_price is not None
    if not (is_offered or keeps_model):
        raise PricingModelUnavailableError(f"assessment {offer.id} has no yearly_price")


def _audit_price(
    db_session: AsyncSession,
    principal: Principal,
    subscription: Subscription,
    prices: AuditDetails,
    current_time: datetime,
) -> None:
    record_member_action(
        db_session,
        principal,
        AuditAction.PRICE_CHANGED,
        current_time,
        subject_id=subscription.id,
        details=prices | {"pricing_model": subscription.pricing_model},
    )
