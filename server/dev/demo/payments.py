from datetime import datetime

from sqlalchemy import select

from dev.demo.context import DemoContext
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.payments.models import Payment, PaymentMethod
from pathloom.domain.payments.operations import confirm_payment
from pathloom.domain.payments.schemas import PaymentCreate, TransferInput
from pathloom.domain.payments.service import create_payment

METHOD_WEIGHTS = {
    PaymentMethod.MOBILE_MONEY: 6,
    PaymentMethod.CARD: 2,
    PaymentMethod.BANK_TRANSFER: 1,
}


async def list_unpaid_attempts(demo: DemoContext, admin: Principal) -> dict[str, Attempt]:
    """Map the email of each candidate who has joined and still owes to their attempt."""
    rows = await demo.db_session.execute(
        select(Membership.email, Attempt)
        .join(Attempt)
        .where(
            Attempt.institution_id == admin.institution_id,
            Attempt.state == AttemptState.INVITED,
            Attempt.retail_price.is_not(None),
            Membership.status == MembershipStatus.ACTIVE,
        )
        .order_by(Membership.email)
    )
    return {row.email: row.Attempt for row in rows}


async def start_payment(demo: DemoContext, attempt: Attempt, current_time: datetime) -> Payment:
    [method] = demo.random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))
    candidate = await demo.get_member_principal(attempt.candidate_id)
    request = PaymentCreate(attempt_id=attempt.id, method=method)
    return await create_payment(demo.db_session, candidate, request, current_time)


async def receive_transfer(
    demo: DemoContext, payment: Payment, current_time: datetime, amount_minor: int | None = None
) -> None:
    """Have the operator record money for `payment`, by default in the right amount."""
    transfer = TransferInput(
        external_ref=f"TX{demo.random.randrange(10**9, 10**10)}", amount=amount_minor
    )
    operator = await demo.get_operator()
    await confirm_payment(demo.db_session, operator, payment.id, transfer, current_time)
