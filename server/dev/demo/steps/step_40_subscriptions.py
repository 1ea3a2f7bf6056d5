"""Subscriptions under all three pricing models, with their seats and years paid for."""

from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.demo.payments import receive_transfer
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.payments.models import PaymentMethod
from pathloom.domain.payments.schemas import PaymentCreate
from pathloom.domain.payments.service import create_payment
from pathloom.domain.subscriptions.models import PricingModel
from pathloom.domain.subscriptions.schemas import SubscriptionCreate
from pathloom.domain.subscriptions.service import create_subscription

# Admin, assessment, pricing model, retail price, seats bought.
SUBSCRIPTIONS = (
    ("ama@northgate.example", "Career Interests", PricingModel.PER_TEST, 2000, 200),
    ("ama@northgate.example", "Work Styles", PricingModel.BULK, 1800, 300),
    ("ama@northgate.example", "Career Readiness", PricingModel.SUBSCRIPTION, 1200, None),
    ("ama@northgate.example", "Reasoning Skills", PricingModel.PER_TEST, 2500, 120),
    ("efua@akoma.example", "Career Interests", PricingModel.PER_TEST, 15000, 100),
)


async def seed_data(demo: DemoContext) -> None:
    for index, (email, title, pricing_model, retail_price, seat_count) in enumerate(SUBSCRIPTIONS):
        admin = await demo.get_principal(email)
        subscribed_at = demo.get_time(days=index - 130)
        assessment_ids = await demo.db_session.scalars(
            select(Assessment.id).where(Assessment.title == title)
        )
        terms = SubscriptionCreate(
            assessment_id=assessment_ids.one(),
            pricing_model=pricing_model,
            retail_price=retail_price,
        )
        subscription = await create_subscription(demo.db_session, admin, terms, subscribed_at)
        purchase = PaymentCreate(
            subscription_id=subscription.id,
            seat_count=seat_count,
            method=PaymentMethod.BANK_TRANSFER,
        )
        payment = await create_payment(demo.db_session, admin, purchase, subscribed_at)
        await receive_transfer(demo, payment, subscribed_at)
