from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.ledger.models import LedgerEntryType
from pathloom.domain.ledger.service import Posting, post_entries
from pathloom.domain.payments.entitlements import grant_entitlements
from pathloom.domain.payments.models import Payment, PaymentPurpose, PaymentStatus
from pathloom.domain.payments.notices import RECEIVED_NOTICE, notify_payers


async def settle_payments(
    db_session: AsyncSession, payments: Sequence[Payment], current_time: datetime
) -> None:
    """Mark `payments` succeeded, deliver what they bought and post their entries, all together."""
    for payment in payments:
        payment.status = PaymentStatus.SUCCEEDED
        payment.paid_at = current_time
    await grant_entitlements(db_session, payments, current_time)
    postings = [posting for payment in payments for posting in _build_postings(payment)]
    await post_entries(db_session, postings, current_time)
    await notify_payers(db_session, payments, RECEIVED_NOTICE, current_time)


def _build_postings(payment: Payment) -> list[Posting]:
    if payment.purpose is not PaymentPurpose.ATTEMPT:
        return []
    amounts = {
        LedgerEntryType.SALE: payment.amount - payment.wholesale_amount,
        LedgerEntryType.PLATFORM_FEE: -payment.platform_fee,
    }
    return [
        Posting(payment.institution_id, entry_type, amount, payment_id=payment.id)
        for entry_type, amount in amounts.items()
    ]
