"""Work for the operator: a payout to approve and money to return, beside a past refund."""

from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.demo.payments import list_unpaid_attempts, receive_transfer, start_payment
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import EnrollmentMode, Payer
from pathloom.domain.enrollment.creation import create_assignment
from pathloom.domain.enrollment.schemas import AssignmentCreation
from pathloom.domain.groups.models import Group
from pathloom.domain.payments.models import Payment, PaymentStatus
from pathloom.domain.payments.operations import refund_payment
from pathloom.domain.subscriptions.models import Subscription
from pathloom.domain.withdrawals.schemas import BankDestination
from pathloom.domain.withdrawals.service import request_withdrawal

SALE_DAYS = (-4.5, -3.2, -3.1, -2.4, -1.3, -1.2, -0.4)
DESTINATION = BankDestination(
    method="bank_transfer",
    holder_name="Akoma Training Ltd",
    provider_name="Example Bank",
    account_number="0044 1098 7731",
)


async def seed_data(demo: DemoContext) -> None:
    refunded_payment, repeated_payment = await demo.db_session.scalars(
        select(Payment)
        .where(Payment.status == PaymentStatus.SUCCEEDED)
        .order_by(Payment.paid_at.desc())
        .limit(2)
    )
    recent_time = demo.get_time(days=-0.05)
    await refund_payment(
        demo.db_session, await demo.get_operator(), refunded_payment.id, recent_time
    )
    await receive_transfer(demo, repeated_payment, recent_time)
    admin = await demo.get_principal("efua@akoma.example")
    await _sell_retakes(demo, admin)
    await request_withdrawal(
        demo.db_session,
        demo.settings,
        admin,
        amount_minor=30_000,
        destination=DESTINATION,
        current_time=recent_time,
    )


async def _sell_retakes(demo: DemoContext, admin: Principal) -> None:
    subscription_ids = await demo.db_session.scalars(
        select(Subscription.id).where(Subscription.institution_id == admin.institution_id)
    )
    group_ids = await demo.db_session.scalars(
        select(Group.id).where(Group.name == "Solar Installation")
    )
    creation = AssignmentCreation(
        subscription_id=subscription_ids.one(),
        group_ids=list(group_ids),
        opens_at=demo.get_time(days=-5),
        closes_at=demo.get_time(days=25),
        payer=Payer.CANDIDATE,
        mode=EnrollmentMode.MANUAL,
        idempotency_key="demo-retake",
    )
    await create_assignment(demo.db_session, admin, creation, creation.opens_at)
    attempts = await list_unpaid_attempts(demo, admin)
    for attempt, day_offset in zip(attempts.values(), SALE_DAYS, strict=False):
        paid_at = demo.get_time(days=day_offset)
        await receive_transfer(demo, await start_payment(demo, attempt, paid_at), paid_at)
