"""Money that could not fund its payment, and that the operator must send back."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ConflictError, NotFoundError
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.memberships.models import Membership
from pathloom.domain.payments.models import IncomingTransfer, Payment, TransferStatus
from pathloom.domain.payments.schemas import ReturnView

RESOLVED_STATUSES = (TransferStatus.RETURNED, TransferStatus.DISMISSED)


async def list_returns_across_tenants(
    db_session: AsyncSession, page_request: PageRequest, *, is_resolved: bool
) -> Page[ReturnView]:
    statuses = RESOLVED_STATUSES if is_resolved else (TransferStatus.TO_RETURN,)
    statement = (
        select(
            *IncomingTransfer.__table__.columns,
            Payment.reference.label("payment_reference"),
            Membership.full_name.label("payer_name"),
        )
        .join(Payment, Payment.id == IncomingTransfer.payment_id)
        .outerjoin(Membership, Membership.id == Payment.payer_id)
        .where(IncomingTransfer.status.in_(statuses))
    )
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[IncomingTransfer.created_at, IncomingTransfer.id],
        is_descending=is_resolved,
        build_item=ReturnView.model_validate,
    )


async def resolve_return(
    db_session: AsyncSession,
    transfer_id: UUID,
    status: TransferStatus,
    *,
    return_reference: str | None = None,
    current_time: datetime,
) -> None:
    transfer = await db_session.get(IncomingTransfer, transfer_id, with_for_update=True)
    if transfer is None:
        raise NotFoundError(f"transfer {transfer_id} does not exist")
    if transfer.status is not TransferStatus.TO_RETURN:
        raise ConflictError(f"transfer {transfer_id} has status {transfer.status}")
    transfer.status = status
    transfer.return_reference = return_reference
    transfer.resolved_at = current_time
