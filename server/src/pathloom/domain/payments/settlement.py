from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.ledger.models import LedgerEntryType
from pathloom.domain.ledger.service import post_entry
from pathloom.domain.payments.entitlements import grant_entitlement
from pathloom.domain.payments.models import Payment, PaymentPurpose, PaymentStatus
from pathloom.domain.payments.notices import notify_payment_received


async def settle_payment(
    db_session: AsyncSession, payment: Payment, current_time: datetime
) -> None:
    """Mark `payment` succeeded, deliver what it bought and post its entries, all together."""
    payment.status = PaymentStatus.SUCCEEDED
    payment.paid_at = current_time
    await grant_entitlement(db_session, payment, current_time)
    if payment.purpose is PaymentPurpose.ATTEMPT:
        amounts = {
            LedgerEntryType.SALE: payment.amount - payment.wholesale_amount,
            LedgerEntryType.PLATFORM_FEE: -payment.platform_fee,
        }
        for entry_type, amount_minor in amounts.items():
            await post_entry(
                db_session,
                payment.institution_id,
                entry_type,
                amount_minor,
                payment_id=payment.id,
                current_time=current_time,
            )
    await notify_payment_received(db_session, payment, current_time)
