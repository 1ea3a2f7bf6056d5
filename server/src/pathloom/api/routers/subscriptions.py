from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Admin
from pathloom.core.money import MAX_AMOUNT_MINOR
from pathloom.core.pagination import Page
from pathloom.domain.subscriptions import offers, service
from pathloom.domain.subscriptions.models import PricingModel
from pathloom.domain.subscriptions.schemas import (
    Offer,
    OfferDetail,
    OfferFacets,
    OfferFilter,
    PriceSplit,
    SubscriptionCreate,
    SubscriptionUpdate,
    SubscriptionView,
)
from pathloom.domain.subscriptions.split import calculate_split

router = APIRouter()


@router.get("/catalog")
async def list_offers(
    db_session: DbSession,
    principal: Admin,
    offer_filter: Annotated[OfferFilter, Depends()],
    page_request: PageQuery,
    current_time: CurrentTime,
) -> Page[Offer]:
    return await offers.list_offers(db_session, principal, offer_filter, page_request, current_time)


@router.get("/catalog/facets")
async def get_offer_facets(db_session: DbSession, principal: Admin) -> OfferFacets:
    return await offers.get_offer_facets(db_session, principal)


@router.get("/catalog/{assessment_id}")
async def get_offer_detail(
    db_session: DbSession, principal: Admin, assessment_id: UUID, current_time: CurrentTime
) -> OfferDetail:
    return await offers.get_offer_detail(db_session, principal, assessment_id, current_time)


@router.get("/catalog/{assessment_id}/split")
async def get_price_split(
    db_session: DbSession,
    principal: Admin,
    assessment_id: UUID,
    pricing_model: Annotated[PricingModel, Query(alias="pricingModel")],
    retail_price: Annotated[int, Query(alias="retailPrice", ge=0, le=MAX_AMOUNT_MINOR)],
    current_time: CurrentTime,
) -> PriceSplit:
    offer = await offers.get_offer(db_session, principal, assessment_id, current_time)
    return calculate_split(retail_price, offer.wholesale_cost, pricing_model)


@router.post("/subscriptions", status_code=201)
async def create_subscription(
    db_session: DbSession, principal: Admin, body: SubscriptionCreate, current_time: CurrentTime
) -> SubscriptionView:
    subscription = await service.create_subscription(db_session, principal, body, current_time)
    return offers.build_subscription_view(subscription, principal, current_time)


@router.patch("/subscriptions/{subscription_id}")
async def update_subscription(
    db_session: DbSession,
    principal: Admin,
    subscription_id: UUID,
    body: SubscriptionUpdate,
    current_time: CurrentTime,
) -> SubscriptionView:
    subscription = await service.update_subscription(
        db_session, principal, subscription_id, body, current_time
    )
    return offers.build_subscription_view(subscription, principal, current_time)
