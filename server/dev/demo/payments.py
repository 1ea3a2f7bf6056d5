from datetime import datetime

from dev.demo.context import DemoContext
from pathloom.domain.payments.models import Payment
from pathloom.domain.payments.operations import confirm_payment
from pathloom.domain.payments.schemas import TransferInput


async def receive_transfer(
    demo: DemoContext, payment: Payment, current_time: datetime, amount_minor: int | None = None
) -> None:
    """Have the operator record money for `payment`, by default in the right amount."""
    transfer = TransferInput(
        external_ref=f"TX{demo.random.randrange(10**9, 10**10)}", amount=amount_minor
    )
    operator = await demo.get_operator()
    await confirm_payment(demo.db_session, operator, payment.id, transfer, current_time)
