from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError
from pathloom.core.money import get_currency_exponent
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.core.settings import Settings
from pathloom.domain.access.principal import Principal, require_active_institution
from pathloom.domain.auth.mfa import check_totp_code
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.ledger.models import LedgerEntryType
from pathloom.domain.ledger.service import Posting, get_balance, post_entries
from pathloom.domain.withdrawals.announcements import announce_status
from pathloom.domain.withdrawals.destinations import (
    encrypt_destination,
    get_last_four,
    refuse_card_number,
)
from pathloom.domain.withdrawals.errors import (
    InsufficientBalanceError,
    WithdrawalBelowMinimumError,
    WithdrawalPendingError,
)
from pathloom.domain.withdrawals.models import (
    PENDING_STATUSES,
    PayoutMethod,
    Withdrawal,
    WithdrawalStatus,
)
from pathloom.domain.withdrawals.schemas import PayoutDestination, WithdrawalCreate, WithdrawalView

MINIMUM_MAJOR_UNITS = 10


def get_minimum_withdrawal(currency: str) -> int:
    return MINIMUM_MAJOR_UNITS * int(10 ** get_currency_exponent(currency))


async def authorize_withdrawal(
    db_session: AsyncSession,
    settings: Settings,
    principal: Principal,
    request: WithdrawalCreate,
    current_time: datetime,
) -> Withdrawal | DomainError:
    """Return a wrong code as a failure. Any other refusal rolls back, so the code stays unused."""
    await lock_institution(db_session, principal.institution_id)
    failure = await check_totp_code(
        db_session, settings, principal.user_id, request.code, current_time
    )
    return failure or await request_withdrawal(
        db_session,
        settings,
        principal,
        amount_minor=request.amount,
        destination=request.destination,
        current_time=current_time,
    )


async def request_withdrawal(
    db_session: AsyncSession,
    settings: Settings,
    principal: Principal,
    *,
    amount_minor: int,
    destination: PayoutDestination,
    current_time: datetime,
) -> Withdrawal:
    require_active_institution(principal)
    refuse_card_number(destination)
    await lock_institution(db_session, principal.institution_id)
    await _validate_amount(db_session, principal, amount_minor)
    withdrawal = Withdrawal(
        institution_id=principal.institution_id,
        amount=amount_minor,
        currency=principal.currency,
        method=PayoutMethod(destination.method),
        encrypted_destination=encrypt_destination(settings, destination),
        destination_last_four=get_last_four(destination),
        status=WithdrawalStatus.REQUESTED,
        created_at=current_time,
    )
    db_session.add(withdrawal)
    await db_session.flush()
    debit = Posting(
        principal.institution_id,
        LedgerEntryType.WITHDRAWAL,
        -amount_minor,
        withdrawal_id=withdrawal.id,
    )
    await post_entries(db_session, [debit], current_time)
    await announce_status(db_session, withdrawal, principal.user_id, current_time)
    return withdrawal


async def find_pending_withdrawal(
    db_session: AsyncSession, institution_id: UUID
) -> Withdrawal | None:
    return await db_session.scalar(
        select(Withdrawal).where(
            Withdrawal.institution_id == institution_id, Withdrawal.status.in_(PENDING_STATUSES)
        )
    )


async def list_withdrawals(
    db_session: AsyncSession, principal: Principal, page_request: PageRequest
) -> Page[WithdrawalView]:
    return await fetch_page(
        db_session,
        select(Withdrawal).where(Withdrawal.institution_id == principal.institution_id),
        page_request,
        sort_columns=[Withdrawal.created_at, Withdrawal.id],
        is_descending=True,
        build_item=lambda row: WithdrawalView.model_validate(row.Withdrawal),
    )


async def _validate_amount(
    db_session: AsyncSession, principal: Principal, amount_minor: int
) -> None:
    minimum = get_minimum_withdrawal(principal.currency)
    if amount_minor < minimum:
        raise WithdrawalBelowMinimumError(
            f"amount {amount_minor} is below the minimum {minimum}", minimum=minimum
        )
    if pending := await find_pending_withdrawal(db_session, principal.institution_id):
        raise WithdrawalPendingError(f"withdrawal {pending.id} has status {pending.status}")
    balance = await get_balance(db_session, principal.institution_id)
    if amount_minor > balance:
        raise InsufficientBalanceError(
            f"amount {amount_minor} exceeds the balance {balance}", balance=balance
        )
