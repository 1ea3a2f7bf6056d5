from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.query_plans import force_custom_plans
from pathloom.domain.finance.schemas import OperatorQueues
from pathloom.domain.payments.models import IncomingTransfer, TransferStatus
from pathloom.domain.payments.queries import select_payable
from pathloom.domain.withdrawals.models import PENDING_STATUSES, Withdrawal


async def count_queues_across_tenants(
    db_session: AsyncSession, current_time: datetime
) -> OperatorQueues:
    """Count what waits for the operator."""
    counts = {
        "pending_payment_count": select_payable(func.count(), current_time),
        "return_count": select(func.count()).where(
            IncomingTransfer.status == TransferStatus.TO_RETURN
        ),
        "payout_count": select(func.count()).where(Withdrawal.status.in_(PENDING_STATUSES)),
    }
    await force_custom_plans(db_session)
    result = await db_session.execute(
        select(*(count.scalar_subquery().label(name) for name, count in counts.items()))
    )
    return OperatorQueues.model_validate(result.one())
