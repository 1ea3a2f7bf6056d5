"""Northgate's sales and past withdrawals, in the order of time that a ledger needs."""

from datetime import datetime

from dev.demo.context import DemoContext
from dev.demo.payments import list_unpaid_attempts, receive_transfer, start_payment
from pathloom.domain.access.principal import Principal
from pathloom.domain.withdrawals import payouts
from pathloom.domain.withdrawals.schemas import MobileMoneyDestination
from pathloom.domain.withdrawals.service import request_withdrawal

PENDING_COUNT = 3
UNPAID_COUNT = 2
REJECTED_AFTER_SALE_NUMBER = 30
PAID_AFTER_SALE_NUMBERS = (40, 85)
DESTINATION = MobileMoneyDestination(
    method="mobile_money",
    holder_name="Northgate College",
    provider_name="Example Mobile",
    phone_number="+233 24 555 0142",
)


async def seed_data(demo: DemoContext) -> None:
    admin = await demo.get_principal("ama@northgate.example")
    attempts_by_email = await list_unpaid_attempts(demo, admin)
    del attempts_by_email["yaw@northgate.example"]
    first_attempt = attempts_by_email.pop("elodie@northgate.example")
    attempts = demo.random.sample(
        [*attempts_by_email.values()], len(attempts_by_email) - UNPAID_COUNT
    )
    paid_attempts = [first_attempt, *attempts[PENDING_COUNT:]]
    sale_times = sorted(demo.get_time(days=demo.random.uniform(-24, -0.1)) for _ in paid_attempts)
    for sale_number, (attempt, paid_at) in enumerate(
        zip(paid_attempts, sale_times, strict=True), 1
    ):
        await receive_transfer(demo, await start_payment(demo, attempt, paid_at), paid_at)
        if sale_number in (REJECTED_AFTER_SALE_NUMBER, *PAID_AFTER_SALE_NUMBERS):
            is_rejected = sale_number == REJECTED_AFTER_SALE_NUMBER
            await _withdraw_earnings(demo, admin, paid_at, is_rejected=is_rejected)
    for attempt in attempts[:PENDING_COUNT]:
        await start_payment(demo, attempt, demo.get_time(days=demo.random.uniform(-1, 0)))


async def _withdraw_earnings(
    demo: DemoContext, admin: Principal, current_time: datetime, *, is_rejected: bool
) -> None:
    db_session, operator = demo.db_session, await demo.get_operator()
    withdrawal = await request_withdrawal(
        db_session,
        demo.settings,
        admin,
        amount_minor=35_000,
        destination=DESTINATION,
        current_time=current_time,
    )
    if is_rejected:
        reason = "This number has reached its monthly limit. Please try again in a few days."
        await payouts.reject_withdrawal(db_session, operator, withdrawal.id, reason, current_time)
    else:
        reference = f"MM{demo.random.randrange(10**7, 10**8)}"
        await payouts.approve_withdrawal(db_session, operator, withdrawal.id, current_time)
        await payouts.mark_withdrawal_paid(
            db_session, operator, withdrawal.id, reference, current_time
        )
