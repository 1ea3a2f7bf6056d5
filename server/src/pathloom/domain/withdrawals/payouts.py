"""The operator's payout queue."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, Page, PageRequest, fetch_page
from pathloom.core.settings import Settings
from pathloom.domain.access.errors import InstitutionSuspendedError
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.ledger.models import LedgerEntryType
from pathloom.domain.ledger.service import Posting, post_entries
from pathloom.domain.withdrawals.announcements import announce_status
from pathloom.domain.withdrawals.destinations import decrypt_destination
from pathloom.domain.withdrawals.errors import WithdrawalStatusError
from pathloom.domain.withdrawals.models import PENDING_STATUSES, Withdrawal, WithdrawalStatus
from pathloom.domain.withdrawals.schemas import PayoutView, WithdrawalView

ALLOWED_TRANSITIONS = {
    (WithdrawalStatus.REQUESTED, WithdrawalStatus.APPROVED),
    (WithdrawalStatus.REQUESTED, WithdrawalStatus.REJECTED),
    (WithdrawalStatus.APPROVED, WithdrawalStatus.PAID),
    (WithdrawalStatus.APPROVED, WithdrawalStatus.REJECTED),
}


async def list_payouts_across_tenants(
    db_session: AsyncSession, settings: Settings, page_request: PageRequest, *, is_resolved: bool
) -> Page[PayoutView]:
    """List the queue oldest first, or with `is_resolved` its history newest first."""

    def build_payout_view(row: AnyRow) -> PayoutView:
        ciphertext = row.Withdrawal.encrypted_destination
        return PayoutView(
            **dict(WithdrawalView.model_validate(row.Withdrawal)),
            institution_name=row.name,
            destination=decrypt_destination(settings, ciphertext) if ciphertext else None,
        )

    is_pending = Withdrawal.status.in_(PENDING_STATUSES)
    return await fetch_page(
        db_session,
        select(Withdrawal, Institution.name)
        .join(Institution)
        .where(~is_pending if is_resolved else is_pending),
        page_request,
        sort_columns=[Withdrawal.created_at, Withdrawal.id],
        is_descending=is_resolved,
        build_item=build_payout_view,
    )


async def approve_withdrawal(
    db_session: AsyncSession, operator: UserPrincipal, withdrawal_id: UUID, current_time: datetime
) -> None:
    withdrawal = await _change_status(db_session, withdrawal_id, WithdrawalStatus.APPROVED)
    await announce_status(db_session, withdrawal, operator.user_id, current_time)


async def mark_withdrawal_paid(
    db_session: AsyncSession,
    operator: UserPrincipal,
    withdrawal_id: UUID,
    transfer_reference: str,
    current_time: datetime,
) -> None:
    withdrawal = await _change_status(db_session, withdrawal_id, WithdrawalStatus.PAID)
    withdrawal.transfer_reference = transfer_reference
    withdrawal.resolved_at = current_time
    await announce_status(db_session, withdrawal, operator.user_id, current_time)


async def reject_withdrawal(
    db_session: AsyncSession,
    operator: UserPrincipal,
    withdrawal_id: UUID,
    reason: str,
    current_time: datetime,
) -> None:
    withdrawal = await _change_status(db_session, withdrawal_id, WithdrawalStatus.REJECTED)
    withdrawal.reason = reason
    withdrawal.resolved_at = current_time
    credit = Posting(
        withdrawal.institution_id,
        LedgerEntryType.WITHDRAWAL,
        withdrawal.amount,
        withdrawal_id=withdrawal.id,
    )
    await post_entries(db_session, [credit], current_time)
    await announce_status(db_session, withdrawal, operator.user_id, current_time)


async def _change_status(
    db_session: AsyncSession, withdrawal_id: UUID, status: WithdrawalStatus
) -> Withdrawal:
    withdrawal = await db_session.get(Withdrawal, withdrawal_id)
    if withdrawal is None:
        raise NotFoundError(f"withdrawal {withdrawal_id} does not exist")
    institution = await lock_institution(db_session, withdrawal.institution_id)
    # Another operator may have changed it while this request waited for the lock.
    await db_session.refresh(withdrawal)
    if (withdrawal.status, status) not in ALLOWED_TRANSITIONS:
        raise WithdrawalStatusError(
            f"withdrawal {withdrawal_id} cannot go from {withdrawal.status} to {status}"
        )
    is_suspended = institution.status is InstitutionStatus.SUSPENDED
    if is_suspended and status is not WithdrawalStatus.REJECTED:
        raise InstitutionSuspendedError(f"institution {institution.id} is suspended")
    withdrawal.status = status
    if status not in PENDING_STATUSES:
        withdrawal.encrypted_destination = None
    return withdrawal
