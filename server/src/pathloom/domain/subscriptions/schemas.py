from datetime import date
from typing import Literal
from uuid import UUID

from pathloom.core.money import AmountMinor, Currency
from pathloom.core.schemas import OptionalLine, Schema
from pathloom.domain.catalog.models import ItemType
from pathloom.domain.subscriptions.models import PricingModel

SubscriptionStatus = Literal["active", "expired", "unpaid"]


class SubscriptionCreate(Schema):
    assessment_id: UUID
    pricing_model: PricingModel
    retail_price: AmountMinor


class SubscriptionUpdate(Schema):
    retail_price: AmountMinor
    pricing_model: PricingModel | None = None


class SubscriptionView(Schema):
    id: UUID
    assessment_id: UUID
    pricing_model: PricingModel
    retail_price: int
    seats_remaining: int
    subscription_end: date | None
    days_left: int | None
    status: SubscriptionStatus
    """A yearly subscription is `unpaid` until its first year is bought."""


class PriceSplit(Schema):
    retail_price: int
    wholesale_owed: int
    prepaid_cost: int
    """What the seat cost beforehand. It is not deducted from the sale again."""
    platform_fee: int
    fee_percent: int
    institution_share: int
    loss: int
    break_even_price: int


class OfferFilter(Schema):
    search: OptionalLine = ""
    category: OptionalLine = ""
    is_subscribed: bool | None = None


class Offer(Schema):
    """An assessment as one institution can buy it, priced in that institution's currency."""

    id: UUID
    title: str
    category: str
    duration_min: int
    item_count: int
    is_timed: bool
    is_on_sale: bool
    wholesale_cost: int
    yearly_price: int | None
    currency: Currency
    subscription: SubscriptionView | None
    is_price_outdated: bool
    """True if `wholesale_cost` has risen above the subscription's retail price."""


class OfferScale(Schema):
    name: str
    description: str


class SampleOption(Schema):
    label: str


class SampleQuestion(Schema):
    text: str
    type: ItemType
    options: list[SampleOption]


class OfferDetail(Offer):
    description: str
    item_prompt: str
    scales: list[OfferScale]
    sample_questions: list[SampleQuestion]
    split: PriceSplit | None
    """The split under the terms of `subscription`."""


class OfferFacets(Schema):
    categories: list[str]
    subscription_count: int
